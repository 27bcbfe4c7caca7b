import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { duplicateProject } from '../../../features/projects/services/duplicateProject';
import {
  addRoom,
  copyModuleToRoom,
  duplicateRoom,
  moveRoom,
  removeRoom,
} from '../../../features/rooms/services/roomActions';
import { listProjectDesigns } from '../../../repositories/designs';
import { listProjectDimensions } from '../../../repositories/dimensions';
import { listNotes } from '../../../repositories/notes';
import { getProject, updateProject } from '../../../repositories/projects';
import { listRooms, saveRoom } from '../../../repositories/rooms';
import { buildTestDesign, matchUserError, SQUARE_ROOM } from '../../support/buildDesigns';
import { createTestDatabase } from '../../support/createTestDatabase';
import { seedNote } from '../../support/seedNote';
import { seedProject } from '../../support/seedRecords';

const ROOM_NAMES = ['Kitchen', 'Bedroom'];
const KITCHEN = buildTestDesign(SQUARE_ROOM, [{ type: 'window' }, {}, {}]);

let services;
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  services = { database, createId: randomUUID };
});

/** Stores a furnished kitchen and an empty bedroom in one project. */
async function seedTwoRooms() {
  const project = await seedProject(database, KITCHEN);
  await addRoom(services, project, 'Bedroom', ROOM_NAMES);
  const [kitchen, bedroom] = await database.runQuery(listRooms, project.id);
  return { project, kitchen, bedroom };
}

async function listRoomNames(project) {
  return (await database.runQuery(listRooms, project.id)).map(({ name }) => name);
}

async function listModuleNumbers(project) {
  const designs = await database.runQuery(listProjectDesigns, project.id);
  return designs.map(({ modules }) => modules.map(({ number }) => number));
}

describe('addRoom', () => {
  test.each([
    ['Apartment 82', ['Bedroom']],
    ['Kitchen', ['Kitchen', 'Bedroom']],
    ['Bedroom', ['Bedroom', 'Bedroom 2']],
  ])('gives an empty project named %s the rooms %j', async (name, expectedNames) => {
    const project = await seedProject(database, { name });

    await addRoom(services, project, 'Bedroom', ROOM_NAMES);

    expect(await listRoomNames(project)).toEqual(expectedNames);
  });

  test('keeps a furnished room that has the name of its project', async () => {
    const project = await seedProject(database, { ...KITCHEN, name: 'Apartment 82' });

    await addRoom(services, project, 'Bedroom', ROOM_NAMES);

    expect(await listRoomNames(project)).toEqual(['Apartment 82', 'Bedroom']);
  });

  test('refuses the room after the 20th', async () => {
    const project = await seedProject(database);
    const addBedroom = () => addRoom(services, project, 'Bedroom', ROOM_NAMES);
    await Promise.all(times(19, addBedroom));

    await expect(addBedroom()).rejects.toEqual(matchUserError('rooms.errors.roomLimit'));
  });
});

test('renaming a project of one room renames that room', async () => {
  const project = await seedProject(database);

  await database.runTransaction(updateProject, project.id, { name: 'Pantry' });

  expect(await listRoomNames(project)).toEqual(['Pantry']);
});

test('moveRoom changes the order', async () => {
  const { project, bedroom } = await seedTwoRooms();

  await moveRoom(services, bedroom, -1);

  expect(await listRoomNames(project)).toEqual(['Bedroom', 'Kitchen']);
});

describe('duplicateRoom', () => {
  test('gives the copies the next module numbers', async () => {
    const { project, kitchen } = await seedTwoRooms();

    await duplicateRoom(services, kitchen);

    expect(await listModuleNumbers(project)).toEqual([[1, 2], [], [3, 4]]);
  });

  test('copies the size and the obstacles', async () => {
    const { project, kitchen } = await seedTwoRooms();

    await duplicateRoom(services, kitchen);

    expect((await database.runQuery(listProjectDesigns, project.id))[2]).toMatchObject({
      room: { ...SQUARE_ROOM, name: 'Kitchen 2' },
      obstacles: [{ type: 'window' }],
    });
  });
});

describe('copyModuleToRoom', () => {
  test('gives the copy the next number of the project', async () => {
    const { project, bedroom } = await seedTwoRooms();

    await copyModuleToRoom(services, KITCHEN.modules[0], bedroom);

    expect(await listModuleNumbers(project)).toEqual([[1, 2], [3]]);
  });

  test('refuses a room that is too small', async () => {
    const { bedroom } = await seedTwoRooms();
    await database.runTransaction(saveRoom, { ...bedroom, widthMm: 500, depthMm: 500 });

    await expect(copyModuleToRoom(services, KITCHEN.modules[0], bedroom)).rejects.toEqual(
      matchUserError('design.errors.noDepth'),
    );
  });
});

describe('removeRoom', () => {
  test('keeps the notes of the room in the project', async () => {
    const { project, kitchen } = await seedTwoRooms();
    await seedNote(database, { projectId: project.id, roomId: kitchen.id });

    await removeRoom(services, kitchen);

    expect(await database.runQuery(listNotes, project.id)).toMatchObject([{ roomId: null }]);
  });

  test('returns a project that loses its last module to draft', async () => {
    const { project, kitchen } = await seedTwoRooms();

    await removeRoom(services, kitchen);

    expect((await database.runQuery(getProject, project.id)).status).toBe('draft');
  });

  test('refuses the last room', async () => {
    const { kitchen, bedroom } = await seedTwoRooms();
    await removeRoom(services, bedroom);

    await expect(removeRoom(services, kitchen)).rejects.toEqual(
      matchUserError('rooms.errors.lastRoom'),
    );
  });
});

test('a duplicated project links its own rooms, notes and dimensions', async () => {
  const { project, bedroom } = await seedTwoRooms();
  const note = await seedNote(database, {
    projectId: project.id,
    roomId: bedroom.id,
    dimensions: [{ valueMm: 2450 }],
  });
  await database.runTransaction(saveRoom, {
    ...bedroom,
    widthMm: 2450,
    widthDimensionId: note.dimensions[0].id,
  });

  const copyId = await duplicateProject(
    services,
    await database.runQuery(getProject, project.id),
    'Copy',
  );

  const [, { id, widthDimensionId }] = await database.runQuery(listRooms, copyId);
  expect(await database.runQuery(listProjectDimensions, copyId)).toMatchObject([
    { id: widthDimensionId, roomId: id },
  ]);
});
