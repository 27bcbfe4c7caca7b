import { screen } from '@testing-library/react-native';
import { addSecondProject } from '../support/addSecondProject';

test('offers no trial when the store reports trialUsed', async () => {
  await addSecondProject({ trialUsed: true });

  expect(await screen.findByText('R$ 49,90 a month')).toBeOnTheScreen();
  expect(screen.queryByText(/trial/i)).toBeNull();
});

test('offers no trial when only the cache remembers trialUsed', async () => {
  await addSecondProject({
    cachedEntitlement: { active: false, trialUsed: true, expiresAt: null },
  });

  expect(await screen.findByText('R$ 49,90 a month')).toBeOnTheScreen();
  expect(screen.queryByText(/trial/i)).toBeNull();
});

test('offers the 3-day trial to someone who never subscribed', async () => {
  await addSecondProject();

  expect(await screen.findByText(/3-day free trial, then R\$ 49,90 a month/)).toBeOnTheScreen();
});
