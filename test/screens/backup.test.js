import { act, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import { listClients } from '../../repositories/clients';
import { advanceTime, runEvent } from '../support/appEvents';
import { buildPickedDocument, writeBackupFile } from '../support/backupActions';
import { copySeededWorkshop } from '../support/copySeededWorkshop';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { seedAppointment } from '../support/seedAppointment';
import { seedSettings } from '../support/seedQuoteRecords';
import { seedWorkshop } from '../support/seedWorkshop';
import { pressButton, pressButtons, pressTab } from '../support/userActions';

let services;

// No test has a subscription, since backup and restore are never gated.
beforeEach(async () => {
  services = await createTestServices({
    ...(await createStorageServices(createTemporaryDirectory())),
    billing: createFakeBilling({ active: false }),
    documentPicker: { pickDocument: jest.fn() },
    notifications: createFakeNotifications({ status: 'granted' }),
  });
});

async function openBackupScreen() {
  await renderApp(services);
  await pressTab('Settings');
  await pressButton('Backup');
}

/** Suspends the second call of files[methodName]. Returns the function that resumes it. */
function suspendSecondCall(methodName) {
  const method = services.files[methodName];
  let resumeCall;
  const resumed = new Promise((resolve) => {
    resumeCall = resolve;
  });
  jest
    .spyOn(services.files, methodName)
    .mockImplementationOnce(method)
    .mockImplementationOnce((...parameters) => resumed.then(() => method(...parameters)));
  return () => runEvent(resumeCall);
}

describe('backing up', () => {
  let note;

  beforeEach(async () => {
    const { storage, records } = await copySeededWorkshop();
    Object.assign(services, storage);
    note = records.note;
    await openBackupScreen();
  });

  test('opens the share sheet on a dated file', async () => {
    await pressButton('Back up now');

    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'Esquadro-2027-01-11.esquadro' },
    ]);
  });

  test.each([
    ['Yes, saved', 'Last backup on 01/11/2027'],
    ['No', 'No backup yet'],
  ])('after the answer "%s", Settings shows "%s"', async (answer, expectedText) => {
    await pressButtons('Back up now', answer, 'Back');

    expect(await screen.findByRole('button', { name: expectedText })).toBeOnTheScreen();
  });

  test('ends the reminder on the Projects tab', async () => {
    jest.setSystemTime(new Date('2027-01-25T08:00'));
    await pressButton('Back');
    await pressTab('Projects');

    await pressButtons('Back up', 'Back up now', 'Yes, saved', 'Back');

    await screen.findByText('Kitchen');
    expect(screen.queryByText(/days without a backup/)).toBeNull();
  });

  test('says that a missing photo is not in the backup', async () => {
    await services.files.deleteFile(note.photoPath);

    await pressButton('Back up now');

    expect(await screen.findByText(/^1 photo, logo or PDF is missing/)).toBeOnTheScreen();
  });

  test('shows the share of files copied', async () => {
    suspendSecondCall('readBytes');

    await pressButton('Back up now');

    // One of the seeded workshop's seven files.
    expect(
      screen.getByRole('progressbar', { name: 'Copying photos and PDFs…' }),
    ).toHaveAccessibilityValue({ now: 14 });
  });

  test('shares nothing after Cancel', async () => {
    const resumeBackup = suspendSecondCall('readBytes');
    await pressButton('Back up now');

    await pressButton('Cancel');
    await resumeBackup();

    expect(await screen.findByText('Cancelled. Nothing was changed.')).toBeOnTheScreen();
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('says how much space to free', async () => {
    services.files.getFreeBytes = () => 10e6;

    await pressButton('Back up now');

    expect(await screen.findByText(/Free 41 MB/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  let backupPath;

  beforeAll(async () => {
    const source = await createStorageServices(createTemporaryDirectory());
    await seedWorkshop(source);
    backupPath = await writeBackupFile(source);
  });

  beforeEach(async () => {
    await seedAppointment(services.database, {
      clientName: 'Padaria Central',
      startsAt: '2027-01-20T15:00',
    });

    services.documentPicker.pickDocument.mockResolvedValue(buildPickedDocument(backupPath));
    await openBackupScreen();
  });

  async function expectUnchangedClients() {
    expect(await services.database.runQuery(listClients)).toMatchObject([
      { name: 'Padaria Central' },
    ]);
  }

  test("shows the backup's date, and its counts beside the phone's", async () => {
    await pressButton('Restore');

    expect(await screen.findByText(/^The backup of 01\/11\/2027 at 08:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quotes: Phone 0, Backup 2')).toBeOnTheScreen();
    expect(screen.queryByText(/newer than the backup/)).not.toBeOnTheScreen();
  });

  test('warns when the phone has newer work', async () => {
    await advanceTime(1000);
    await act(() => seedSettings(services.database, { bandPriceCentsPerM: 250 }));

    await pressButton('Restore');

    expect(await screen.findByText(/newer than the backup/)).toBeOnTheScreen();
  });

  test('can back up the phone first', async () => {
    await pressButtons('Restore', 'Back up first');

    expect(services.sharing.sharedFiles).toHaveLength(1);
    await expectUnchangedClients();
  });

  test('asks for permission to show the restored reminders', async () => {
    services.notifications.status = 'undetermined';

    await pressButtons('Restore', 'Replace all');

    expect(services.notifications.listPendingReminders()).toMatchObject([
      { date: new Date('2027-01-12T09:00') },
    ]);
  });

  test('lists only the restored clients afterwards', async () => {
    await pressButtons('Restore', 'Replace all', 'Back');
    await pressTab('Clients');

    expect(await screen.findByText('Casa Ipê')).toBeOnTheScreen();
    expect(screen.queryByText('Padaria Central')).not.toBeOnTheScreen();
  });

  test("replaces the phone's reminders with the backup's", async () => {
    await pressButtons('Restore', 'Replace all');

    expect(services.notifications.listPendingReminders()).toMatchObject([
      { date: new Date('2027-01-12T09:00') },
    ]);
  });

  test('changes nothing when the question is cancelled', async () => {
    await pressButtons('Restore', 'Cancel');

    await expectUnchangedClients();
  });

  test('changes nothing when a tapped reminder opens another screen meanwhile', async () => {
    const { notifications } = services;
    const resumeRestore = suspendSecondCall('writeBytes');
    await pressButtons('Restore', 'Replace all');

    await act(async () => notifications.tapReminder(notifications.listPendingReminders()[0]));
    await resumeRestore();

    await expectUnchangedClients();
  });

  test('shows no error when the picker is cancelled', async () => {
    services.documentPicker.pickDocument.mockResolvedValue(null);

    await pressButton('Restore');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('names the cause of a refusal', async () => {
    services.documentPicker.pickDocument.mockResolvedValue(buildPickedDocument('assets/icon.png'));

    await pressButton('Restore');

    expect(await screen.findByText(/not an Esquadro backup/)).toBeOnTheScreen();
  });

  test('names a disk that fills meanwhile', async () => {
    jest.spyOn(services.files, 'writeBytes').mockRejectedValue(new Error('write failed: ENOSPC'));

    await pressButtons('Restore', 'Replace all');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});
