import { foldSearchQuery, foldSearchText } from '../utils/text';
import { buildSearchCondition, deleteRow, insertRow, updateRow } from './sql';

const SELECT_PROJECTS = `SELECT projects.*, clients.name AS clientName
  FROM projects JOIN clients ON clients.id = clientId`;

// Adds the totalCents and currency of the accepted quote or else the newest open one, or nulls.
const SELECT_LISTED_PROJECTS = `SELECT projects.*, clients.name AS clientName,
    ${selectCurrentQuote('totalCents')}, ${selectCurrentQuote('currency')}
  FROM projects JOIN clients ON clients.id = clientId`;

/** Only a frozen quote has a currency. Unlike frozenAt, that is in the index quotesByProject. */
function selectCurrentQuote(column) {
  return `(SELECT ${column} FROM quotes
    WHERE projectId = projects.id AND currency IS NOT NULL AND status != 'rejected'
    ORDER BY status = 'accepted' DESC, number DESC) AS ${column}`;
}

/** The project takes the band thicknesses of the settings, unless it has its own. */
export async function insertProject(connection, project) {
  const bandThicknesses = await connection.getFirstAsync(
    'SELECT frontBandThicknessMm, otherBandThicknessMm FROM settings',
  );
  const now = new Date().toISOString();
  return insertRow(connection, 'projects', {
    ...bandThicknesses,
    ...project,
    searchText: foldSearchText(project.name),
    createdAt: now,
    updatedAt: now,
  });
}

// See isImplicitRoom in lib/records/room.js.
function renameImplicitRoom(connection, projectId, name) {
  return connection.runAsync(
    `UPDATE rooms SET name = ?2
     WHERE projectId = ?1 AND name = (SELECT name FROM projects WHERE id = ?1)
       AND (SELECT count(*) FROM rooms WHERE projectId = ?1) = 1`,
    [projectId, name],
  );
}

/** Writes changes, which may be empty, and sets updatedAt. */
export async function updateProject(connection, projectId, changes = {}) {
  if (changes.name) await renameImplicitRoom(connection, projectId, changes.name);
  await updateRow(connection, 'projects', projectId, {
    ...changes,
    ...(changes.name && { searchText: foldSearchText(changes.name) }),
    updatedAt: new Date().toISOString(),
  });
}

/** Gives the project, with its appointments, to another client. */
export async function moveProject(connection, projectId, clientId) {
  await updateProject(connection, projectId, { clientId });
  await connection.runAsync('UPDATE appointments SET clientId = ? WHERE projectId = ?', [
    clientId,
    projectId,
  ]);
}

export function deleteProject(connection, projectId) {
  return deleteRow(connection, 'projects', projectId);
}

export function getProject(connection, projectId) {
  return connection.getFirstAsync(`${SELECT_PROJECTS} WHERE projects.id = ?`, [projectId]);
}

/** buildSearchCondition for a query that joins projects and clients. */
export function buildProjectSearch(query) {
  return buildSearchCondition(
    "projects.searchText || ' ' || clients.searchText",
    foldSearchQuery(query),
  );
}

/** Returns the projects whose name or client matches query, most recently changed first. */
export function listProjects(connection, { query = '', status = null, limit = -1 } = {}) {
  const search = buildProjectSearch(query);
  return connection.getAllAsync(
    `${SELECT_LISTED_PROJECTS} WHERE status = coalesce(?, status) AND ${search.sql}
     ORDER BY updatedAt DESC LIMIT ?`,
    [status, ...search.parameters, limit],
  );
}

export function listClientProjects(connection, clientId) {
  return connection.getAllAsync(
    `${SELECT_LISTED_PROJECTS} WHERE clientId = ? ORDER BY updatedAt DESC`,
    [clientId],
  );
}

export async function countProjects(connection) {
  const { projectCount } = await connection.getFirstAsync(
    'SELECT count(*) AS projectCount FROM projects',
  );
  return projectCount;
}

/** Counts the records that deleting the project also deletes. A single room counts as none. */
export function countProjectRecords(connection, projectId) {
  return connection.getFirstAsync(
    `SELECT (SELECT count(*) FROM measurementNotes WHERE projectId = ?1) AS noteCount,
       (SELECT iif(count(*) > 1, count(*), 0) FROM rooms WHERE projectId = ?1) AS roomCount,
       (SELECT count(*) FROM modules WHERE projectId = ?1) AS moduleCount,
       (SELECT count(*) FROM obstacles JOIN rooms ON rooms.id = roomId WHERE projectId = ?1)
         AS obstacleCount,
       (SELECT count(picturePath) FROM presentations JOIN rooms ON id = roomId WHERE projectId = ?1)
         AS pictureCount,
       (SELECT count(*) FROM quotes WHERE projectId = ?1) AS quoteCount,
       (SELECT count(*) FROM payments WHERE projectId = ?1) AS paymentCount`,
    [projectId],
  );
}
