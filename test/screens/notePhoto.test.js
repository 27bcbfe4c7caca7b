import { screen } from '@testing-library/react-native';
import { createFakeCamera } from '../../dev/fakes/createFakeCamera';
import { ROOM_PHOTO_URI } from '../../dev/fakes/roomPhoto';
import { advanceTime, runEvent } from '../support/appEvents';
import { PICKED_IMAGE_URI } from '../support/createTestServices';
import { openNote } from '../support/noteActions';
import { fillField, pressButton, pressButtons } from '../support/userActions';

async function openNoteWithPhoto() {
  const services = await openNote();
  await pressButton('Photo');
  await pressButton('Take photo');
  return services;
}

async function closeNote() {
  await pressButton('Back');
  // The screen unmounts when its transition ends.
  await advanceTime(1000);
}

describe('the photo', () => {
  // A PNG may be transparent, which a JPEG would turn black.
  test.each([
    ['IMG_1.HEIC', 'jpeg', /^photos\/.+\.jpg$/],
    ['plan.png', 'png', /^photos\/.+\.png$/],
  ])('%s is resized and stored as a %s', async (fileName, format, expectedPath) => {
    const { images, getStoredNote } = await openNote();
    images.pickImage.mockResolvedValue(`file:///${fileName}`);
    images.normalizeImage.mockResolvedValue({ uri: PICKED_IMAGE_URI, width: 800, height: 600 });

    await pressButtons('Photo', 'Library');

    expect(images.normalizeImage).toHaveBeenCalledWith(`file:///${fileName}`, {
      maxSizePx: 2048,
      format,
    });
    expect((await getStoredNote()).photoPath).toMatch(expectedPath);
  });

  test('joins the edits of a note that was left and reopened during its import', async () => {
    const { images, getStoredNote } = await openNote();
    let finishImport;
    images.normalizeImage.mockReturnValue(new Promise((resolve) => (finishImport = resolve)));
    await pressButtons('Photo', 'Take photo', 'Close');
    await closeNote();
    await pressButtons('Sink wall', 'Add dimension');

    await runEvent(() => finishImport({ uri: ROOM_PHOTO_URI, width: 600, height: 800 }));
    await fillField('Value', '2450');

    expect(await getStoredNote()).toMatchObject({
      photoPath: expect.stringMatching(/^photos/),
      page: { width: 3000, height: 4000 },
      dimensions: [{ valueMm: 2450 }],
    });
  });

  test('leaves only the new file when the note closes', async () => {
    const { files, getStoredNote } = await openNoteWithPhoto();

    await pressButton('Photo');
    await pressButton('Library');
    await closeNote();

    const { photoPath } = await getStoredNote();
    expect([...files.urisByPath]).toEqual([[photoPath, PICKED_IMAGE_URI]]);
  });

  test('is the only file again when its replacement is undone', async () => {
    const { files, getStoredNote } = await openNoteWithPhoto();
    const { photoPath } = await getStoredNote();
    const expectedBase64 = await files.readBase64(photoPath);
    await pressButton('Photo');
    await pressButton('Library');

    await pressButton('Undo');
    await closeNote();

    expect(await files.readBase64((await getStoredNote()).photoPath)).toBe(expectedBase64);
    expect([...files.urisByPath.keys()]).toEqual([photoPath]);
  });

  test('is shown again when its deletion is undone', async () => {
    await openNoteWithPhoto();
    await pressButton('Note menu');
    await pressButton('Delete photo');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Photo of the room')).toBeOnTheScreen();
  });

  test('keeps its file when the replacement cannot be saved', async () => {
    const { database, files, getStoredNote } = await openNoteWithPhoto();
    jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Photo');
    await pressButton('Library');

    expect(files.getUri((await getStoredNote()).photoPath)).toBe(ROOM_PHOTO_URI);
  });

  test('loses its file on Delete note', async () => {
    const { files } = await openNoteWithPhoto();

    await pressButtons('Note menu', 'Delete note', 'Delete');

    expect(files.urisByPath.size).toBe(0);
  });

  test('loses its file when the note closes after Delete photo', async () => {
    const { files } = await openNoteWithPhoto();
    await pressButtons('Note menu', 'Delete photo', 'Delete');

    await closeNote();

    expect(files.urisByPath.size).toBe(0);
  });

  test('is reported when its file is missing', async () => {
    await openNote({ photoPath: 'photos/missing.jpg' });

    expect(screen.getByRole('alert', { name: /photo is missing/ })).toBeOnTheScreen();
  });
});

test('links to the system settings when camera permission is denied', async () => {
  const { linking } = await openNote({}, { camera: createFakeCamera({ isGranted: false }) });
  await pressButton('Photo');
  expect(screen.getByText('No access to the camera')).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(linking.openedUrls).toEqual(['app-settings:']);
});
