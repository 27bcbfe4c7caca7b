import partition from 'lodash/partition';
import pick from 'lodash/pick';
import times from 'lodash/times';
import { MAX_ROOM_COUNT } from '../../../constants/limits';
import { addModuleCopy } from '../../../lib/placement/addModule';
import { isImplicitRoom, ROOM_SIZE_FIELDS } from '../../../lib/records/room';
import { copyDesign, getNextModuleNumber, requireProjectLimits } from '../../../lib/rooms/design';
import { getDesign, saveDesign } from '../../../repositories/designs';
import { getPresentation, savePresentation } from '../../../repositories/presentations';
import { updateProject } from '../../../repositories/projects';
import { trackProjectStatus } from '../../../repositories/projectStatus';
import { countRoomRecords, deleteRoom, listRooms, saveRoom } from '../../../repositories/rooms';
import { discardFiles } from '../../../utils/discardFiles';
import { foldText } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';

/** Returns the record of a new last room of the project, or throws a UserError at the limit. */
async function createRoom(connection, projectId, fields) {
  const rooms = await listRooms(connection, projectId);
  if (rooms.length >= MAX_ROOM_COUNT) {
    throw new UserError('rooms.errors.roomLimit', { maxCount: MAX_ROOM_COUNT });
  }
  return {
    ...fields,
    projectId,
    name: getUnusedName(rooms, fields.name),
    sortIndex: rooms.at(-1).sortIndex + 1,
  };
}

/** Returns name or, if one of rooms has it, name with a number. Lists and labels tell rooms apart by it. */
function getUnusedName(rooms, name) {
  const isUnused = (candidate) =>
    rooms.every((room) => foldText(room.name) !== foldText(candidate));
  const stem = name.replace(/ \d{1,2}$/, '');
  return [name, ...times(rooms.length, (index) => `${stem} ${index + 2}`)].find(isUnused);
}

/** Returns the room that project started with if that is still empty and alone, or null. */
async function findUnusedRoom(connection, project) {
  const rooms = await listRooms(connection, project.id);
  const [room] = rooms;
  const isMeasured = ROOM_SIZE_FIELDS.some((field) => room[field] !== null);
  const { moduleCount, obstacleCount } = await countRoomRecords(connection, room.id);
  return isImplicitRoom(rooms, project) && !isMeasured && moduleCount + obstacleCount === 0
    ? room
    : null;
}

/**
 * Adds a room and returns its id. A project starts with one room of its own name. If that name is
 * not one of roomNames, as "Apartment 82" is not, and the room is unused, it becomes the new room.
 */
export function addRoom({ createId, database }, project, name, roomNames) {
  return database.runTransaction(async (connection) => {
    const unusedRoom = await findUnusedRoom(connection, project);
    const isNamedAsRoom = roomNames.some((roomName) =>
      foldText(project.name).includes(foldText(roomName)),
    );
    const room =
      unusedRoom && !isNamedAsRoom
        ? { ...unusedRoom, name }
        : await createRoom(connection, project.id, { id: createId(), name });
    await saveRoom(connection, room);
    await updateProject(connection, project.id);
    return room.id;
  });
}

export function renameRoom({ database }, { id, projectId }, name) {
  return database.runTransaction(async (connection) => {
    const [[room], otherRooms] = partition(await listRooms(connection, projectId), { id });
    await saveRoom(connection, { ...room, name: getUnusedName(otherRooms, name) });
    await updateProject(connection, projectId);
  });
}

/** Moves a room one position down the list for step 1, or up for -1. */
export function moveRoom({ database }, { id, projectId }, step) {
  return database.runTransaction(async (connection) => {
    const rooms = await listRooms(connection, projectId);
    const index = rooms.findIndex((room) => room.id === id);
    const [room] = rooms.splice(index, 1);
    rooms.splice(Math.max(0, index + step), 0, room);
    for (const [sortIndex, sortedRoom] of rooms.entries()) {
      await saveRoom(connection, { ...sortedRoom, sortIndex });
    }
    await updateProject(connection, projectId);
  });
}

/** Adds a copy of a room with its obstacles and modules, which get the next numbers. */
export function duplicateRoom({ createId, database }, { id, projectId }) {
  return database.runTransaction(async (connection) => {
    const design = await getDesign(connection, projectId, id);
    const room = await createRoom(connection, projectId, {
      id: createId(),
      ...pick(design.room, 'name', ROOM_SIZE_FIELDS),
    });
    await saveRoom(connection, room);
    const emptyDesign = await getDesign(connection, projectId, room.id);
    const { modules, obstacles } = copyDesign(design, room, createId);
    const firstNumber = getNextModuleNumber(emptyDesign);
    const copy = {
      ...emptyDesign,
      modules: modules.map((module, index) => ({ ...module, number: firstNumber + index })),
      obstacles,
    };
    requireProjectLimits(emptyDesign, copy);
    await saveDesign(connection, { storedDesign: emptyDesign, design: copy });
    const presentation = await getPresentation(connection, id);
    await savePresentation(connection, room.id, { ...presentation, picturePath: null });
  });
}

/** Deletes a room with its modules, obstacles and picture. Its notes stay in the project. */
export async function removeRoom({ database, files }, { id, projectId }) {
  const picturePath = await database.runTransaction(async (connection) => {
    const rooms = await listRooms(connection, projectId);
    if (rooms.every((room) => room.id === id)) throw new UserError('rooms.errors.lastRoom');
    const presentation = await getPresentation(connection, id);
    await trackProjectStatus(connection, projectId, () => deleteRoom(connection, id));
    await updateProject(connection, projectId);
    return presentation?.picturePath;
  });
  await discardFiles(files, [picturePath]);
}

/** Puts a copy of module into another room, and returns { copyId, previousDesign } for that room. */
export function copyModuleToRoom({ createId, database }, module, { id, projectId }) {
  return database.runTransaction(async (connection) => {
    const copyId = createId();
    const storedDesign = await getDesign(connection, projectId, id);
    await saveDesign(connection, {
      storedDesign,
      design: addModuleCopy(storedDesign, module, copyId),
    });
    return { copyId, previousDesign: storedDesign };
  });
}
