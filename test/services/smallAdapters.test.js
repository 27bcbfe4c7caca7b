import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { EMPTY_ENTITLEMENT } from '../../lib/subscription/entitlement';
import { readCachedEntitlement, writeCachedEntitlement } from '../../repositories/entitlementCache';
import { copyText } from '../../services/clipboard';
import { playTick } from '../../services/haptics';
import { openSystemSettings, openUrl } from '../../services/linking';
import { listLocales } from '../../services/localization';
import { yieldControl } from '../../services/scheduler';
import * as secureStore from '../../services/secureStore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

test('copyText writes to the clipboard', async () => {
  await copyText('2\t720');

  expect(setStringAsync).toHaveBeenCalledWith('2\t720');
});

test('playTick plays a light impact', () => {
  impactAsync.mockResolvedValue();

  playTick();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('openUrl rejects when no app handles the URL', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(openUrl('tel:19999990000')).rejects.toThrow('Unable to open URL');
});

test("openSystemSettings opens the app's settings page", async () => {
  await openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('listLocales returns the language tags in order of preference', () => {
  getLocales.mockReturnValue([{ languageTag: 'pt-BR' }, { languageTag: 'en-GB' }]);

  expect(listLocales()).toEqual(['pt-BR', 'en-GB']);
});

test('yieldControl waits for an idle callback with a timeout', async () => {
  globalThis.requestIdleCallback = jest.fn((callback) => callback());

  await yieldControl();

  expect(globalThis.requestIdleCallback).toHaveBeenCalledWith(expect.any(Function), {
    timeout: 50,
  });
});

test('the entitlement is stored under a key that expo-secure-store accepts', async () => {
  await writeCachedEntitlement(secureStore, EMPTY_ENTITLEMENT);

  expect(setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    JSON.stringify(EMPTY_ENTITLEMENT),
  );
});

test('an invalid cached entitlement reads as empty', async () => {
  getItemAsync.mockResolvedValue('{"active":"yes"}');

  expect(await readCachedEntitlement(secureStore)).toEqual(EMPTY_ENTITLEMENT);
});
