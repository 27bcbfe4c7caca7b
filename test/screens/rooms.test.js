import { fireEvent, screen } from '@testing-library/react-native';
import { listRooms, saveRoom } from '../../repositories/rooms';
import { buildTestDesign, OPEN_ROOM, SQUARE_ROOM } from '../support/buildDesigns';
import { createTestServices } from '../support/createTestServices';
import { openDesignEditor } from '../support/designActions';
import { sendReading } from '../support/noteActions';
import { openProject, renderApp } from '../support/renderApp';
import { seedNote } from '../support/seedNote';
import { seedProject } from '../support/seedRecords';
import { fillField, pressButton, pressButtons, pressControl } from '../support/userActions';

const TWO_BASES = buildTestDesign(SQUARE_ROOM, [{}, {}]);

describe('the room bottom sheet', () => {
  test('takes a measured dimension', async () => {
    const seedDimension = ({ database, project }) =>
      seedNote(database, { projectId: project.id, dimensions: [{ valueMm: 2694 }] });
    const { readStoredDesign } = await openDesignEditor({ modules: [] }, seedDimension);

    await pressButtons('Room size', 'Width (back wall): use a measurement', /2694 mm/, 'Save');

    expect((await readStoredDesign()).room).toMatchObject({
      ...OPEN_ROOM,
      widthMm: 2694,
      widthDimensionId: expect.any(String),
    });
  });

  test('offers the new value of a dimension that was corrected', async () => {
    async function seedCorrectedDimension({ database, project }) {
      const note = await seedNote(database, {
        projectId: project.id,
        dimensions: [{ valueMm: 3050 }],
      });
      const [room] = await database.runQuery(listRooms, project.id);
      await database.runTransaction(saveRoom, { ...room, widthDimensionId: note.dimensions[0].id });
    }
    const { readStoredDesign } = await openDesignEditor(TWO_BASES, seedCorrectedDimension);

    await pressButton('Use 3050');

    expect((await readStoredDesign()).room.widthMm).toBe(3050);
  });

  test('flags the modules outside a smaller room, and moves nothing', async () => {
    const { readStoredDesign } = await openDesignEditor(TWO_BASES);
    await pressButton('Room size');

    await fillField('Width (back wall)', '1000');
    await pressButton('Save');
    await pressButton('2 warnings');

    expect(screen.getByText(/It reaches outside the room/)).toBeOnTheScreen();
    expect((await readStoredDesign()).modules).toEqual(TWO_BASES.modules);
  });
});

describe('the project screen', () => {
  test('invites the joiner to start an empty design', async () => {
    await openDesignEditor({ modules: [] });

    await pressButton('Back');

    expect(await screen.findByText(/No furniture yet/)).toBeOnTheScreen();
  });

  test('shows the wall with the most modules', async () => {
    await openDesignEditor(buildTestDesign(SQUARE_ROOM, [{}, { wall: 'left' }, { wall: 'left' }]));

    await pressButton('Back');

    expect(await screen.findByRole('img', { name: 'Left wall' })).toBeOnTheScreen();
  });
});

test('fills a wall around its obstacles in one undo step', async () => {
  await openDesignEditor({ room: { widthMm: 3120, depthMm: 1850, heightMm: 2620 } });

  await pressButtons('Obstacle', 'Window', 'Add', 'Column', 'Fill wall', 'Add these');
  expect(screen.getByText('0 mm free')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^\d+ warnings?$/ })).toBeNull();

  await pressButton('Undo');
  expect(screen.getByText('2920 mm free')).toBeOnTheScreen();
});

test('copies a module to a new room as an undo step, and lists both rooms', async () => {
  const services = await createTestServices();
  await seedProject(services.database);
  await renderApp(services);
  await openProject();
  await pressButton('Add room');
  await pressControl('radio', 'Laundry');
  await pressButton('Save');
  await fillField('Width (back wall)', '1500');
  await pressButtons('Save', 'Add module', 'Base cabinet');

  await pressButtons('More', 'Copy to another room', 'Kitchen');
  expect(await screen.findByRole('heading', { name: '2 Base cabinet' })).toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.queryByRole('heading', { name: '2 Base cabinet' })).toBeNull();

  await pressButtons('Redo', 'Back');
  expect(screen.getByRole('button', { name: 'Kitchen' })).toHaveTextContent(/1 module/);
  expect(screen.getByRole('button', { name: 'Laundry' })).toHaveTextContent(/1 module/);
});

test('pairs the laser in the editor, and takes the size of a window from it', async () => {
  const { services } = await openDesignEditor({ modules: [] });
  await pressButtons('Obstacle', 'Window', 'Use a measurement', 'Connect the laser', 'DISTO D2');
  await screen.findByText(/^The laser is connected/);

  await sendReading(services.meter, 1499.5);
  await screen.findByRole('radio', { name: 'Width 1500' });
  await pressButton('Close');
  fireEvent(screen.getByLabelText('Height'), 'focus');
  await sendReading(services.meter, 600.2);

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('1500');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('600');
});
