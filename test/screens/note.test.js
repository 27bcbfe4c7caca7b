import { act, screen } from '@testing-library/react-native';
import { ROOM_PHOTO_URI } from '../../dev/fakes/roomPhoto';
import { listRooms, saveRoom } from '../../repositories/rooms';
import { updateRow } from '../../repositories/sql';
import { UserError } from '../../utils/UserError';
import { changeAppState, commitChange, runEvent, runSql } from '../support/appEvents';
import { layOutCanvas } from '../support/canvasActions';
import { openNote } from '../support/noteActions';
import { seedAppointment } from '../support/seedAppointment';
import {
  fillField,
  pressButton,
  pressButtons,
  pressToastUndo,
  typeWithoutBlur,
} from '../support/userActions';

async function openEmptyDimension() {
  const services = await openNote({ dimensions: [{}, {}] });
  await pressButton('Next dimension');
  return services;
}

describe('the project screen', () => {
  async function startSecondNote() {
    await openNote();
    await pressButton('Back');
    await pressButton('Measure');
  }

  test('lists a new note with its counts', async () => {
    await startSecondNote();

    await pressButton('Add dimension');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Note 2' })).toHaveTextContent(
      /1 dimension · 1 empty/,
    );
  });

  test('lists no note that was left untouched', async () => {
    await startSecondNote();

    await pressButton('Back');

    expect(await screen.findByText('1 note')).toBeOnTheScreen();
  });

  test('shows Measured after the first value', async () => {
    await openEmptyDimension();

    await fillField('Value', '2450');
    await pressButton('Back');

    expect(await screen.findByText('Measured')).toBeOnTheScreen();
  });
});

describe('dimensions', () => {
  test('are listed with their label, value and source', async () => {
    await openEmptyDimension();
    await fillField('Label', 'Sill height');
    await fillField('Value', '1,18 m');

    await pressButton('List');

    expect(screen.getByRole('button', { name: 'Sill height' })).toHaveTextContent(
      /1180 mm.*Manual/,
    );
  });

  test('take the value that is being typed when Next dimension is pressed', async () => {
    const { getStoredNote } = await openEmptyDimension();
    await typeWithoutBlur('Value', '2450');

    await pressButton('Next dimension');

    expect((await getStoredNote()).dimensions).toMatchObject([
      { valueMm: 2450 },
      { valueMm: null },
    ]);
  });

  test('do not advance from an ambiguous value', async () => {
    await openEmptyDimension();
    await typeWithoutBlur('Value', '2,45');

    await pressButton('Next dimension');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('2,45');
    expect(screen.getByRole('alert', { name: /whole millimetres/ })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const { getStoredNote } = await openEmptyDimension();

    await pressButton('Delete');

    expect((await getStoredNote()).dimensions).toMatchObject([{ number: 2 }]);
  });

  test('offer Undo for a deletion only until the next change', async () => {
    await openEmptyDimension();
    await pressButton('Delete');

    await pressButton('Add dimension');

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('return with their value when the deletion is undone', async () => {
    const { getStoredNote } = await openEmptyDimension();
    await fillField('Value', '2450');
    const expectedNote = await getStoredNote();
    await pressButton('Delete');

    await pressToastUndo('“Dimension 1” was deleted.');

    expect(await getStoredNote()).toEqual(expectedNote);
  });
});

describe('the title', () => {
  async function renameNote(title) {
    await pressButton('Note menu');
    await pressButton('Rename note');
    await fillField('Title', title);
    await pressButton('Save');
  }

  test('is stored when it is changed', async () => {
    const { getStoredNote } = await openNote();

    await renameNote('Window wall');

    expect((await getStoredNote()).title).toBe('Window wall');
  });

  test('is restored by Undo', async () => {
    const { getStoredNote } = await openNote();
    await renameNote('Window wall');

    await pressButton('Undo');

    expect((await getStoredNote()).title).toBe('Sink wall');
  });
});

test('shares a picture that lists every dimension', async () => {
  const { images, sharing } = await openNote({ dimensions: [{ label: 'Sill', valueMm: 900 }, {}] });
  images.captureView = async () => ROOM_PHOTO_URI;
  await pressButtons('Note menu', 'Share as an image');
  await layOutCanvas('Picture of the note');
  expect(screen.getByLabelText('Picture of the note')).toHaveTextContent(
    /^Sink wallKitchen · Casa Ipê.*Sill900 mmDimension 2/,
  );

  await pressButton('Share');

  expect(sharing.sharedFiles).toMatchObject([
    { fileName: 'Kitchen-Sink-wall.jpg', mimeType: 'image/jpeg' },
  ]);
});

test('offers a choice of room once the project has several', async () => {
  const { database, getStoredNote } = await openNote();
  await pressButton('Note menu');
  expect(screen.queryByText('Room')).toBeNull();
  const [room] = await database.runQuery(listRooms, (await getStoredNote()).projectId);
  await commitChange(database, saveRoom, { ...room, id: 'pantry', name: 'Pantry' });

  await pressButtons('Room', 'Pantry', 'Back');

  expect(await screen.findByRole('button', { name: 'Sink wall' })).toHaveTextContent(/Pantry · /);
});

describe('a note under a tapped reminder', () => {
  async function returnToNoteAfter(sql) {
    const { database, notifications } = await openNote({ dimensions: [{ valueMm: 2450 }] });
    const { id: appointmentId } = await act(() => seedAppointment(database));
    await runEvent(() => notifications.tapReminder({ appointmentId }));
    await runSql(database, sql);
    await pressButton('Back');
  }

  test('shows a value that was changed meanwhile', async () => {
    await returnToNoteAfter('UPDATE dimensions SET valueMm = 2600');

    expect(await screen.findByText('2600 mm')).toBeOnTheScreen();
  });

  test('says so if its project was deleted meanwhile', async () => {
    await returnToNoteAfter('DELETE FROM projects');

    expect(await screen.findByText('This was deleted')).toBeOnTheScreen();
  });
});

test('shows the values of a note whose sketch is damaged', async () => {
  const { database, getStoredNote } = await openNote({ dimensions: [{ valueMm: 2450 }] });
  const { id } = await getStoredNote();
  await commitChange(database, updateRow, 'measurementNotes', id, { sketchJson: '{' });

  await pressButton('Back');
  await pressButton('Sink wall');

  expect(await screen.findByRole('alert', { name: /drawing is damaged/ })).toBeOnTheScreen();
  expect(screen.getByText('2450 mm')).toBeOnTheScreen();
});

describe('a failed write', () => {
  async function typeValueOnFullDisk() {
    const services = await openEmptyDimension();
    jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('ENOSPC'));
    await fillField('Value', '2450');
    return services;
  }

  test('names its cause and keeps the value on screen', async () => {
    await typeValueOnFullDisk();

    expect(screen.getByRole('alert', { name: /not saved.*storage is full/ })).toBeOnTheScreen();
    expect(screen.getByText('2450 mm')).toBeOnTheScreen();
  });

  test('is reported when it happens as the screen closes', async () => {
    const { database } = await openEmptyDimension();
    jest
      .spyOn(database, 'runTransaction')
      .mockRejectedValueOnce(new UserError('common.errors.diskFull'));
    await typeWithoutBlur('Value', '2450');

    await pressButton('Back');

    expect(await screen.findByRole('alert', { name: /storage is full/ })).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const { getStoredNote } = await typeValueOnFullDisk();

    await pressButton('Try again');

    expect((await getStoredNote()).dimensions[0].valueMm).toBe(2450);
  });

  test('lets the user leave only after discarding it', async () => {
    await typeValueOnFullDisk();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('2 dimensions · 2 empty')).toBeOnTheScreen();
  });
});

test('stores a value that is still being typed when the app goes to the background', async () => {
  const { getStoredNote } = await openNote();
  await pressButton('Add dimension');
  await typeWithoutBlur('Value', '2450');

  await changeAppState('background');

  expect((await getStoredNote()).dimensions).toMatchObject([{ valueMm: 2450 }]);
});
