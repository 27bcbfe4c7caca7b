import { paymentPlanSchema } from '../lib/records/payment';
import { quoteSnapshotSchema, termsSchema } from '../lib/records/quote';
import { foldText } from '../utils/text';
import { UserError } from '../utils/UserError';
import { getClient } from './clients';
import { getProject } from './projects';
import { trackOwnerStatus } from './projectStatus';
import {
  buildColumns,
  buildSearchCondition,
  deleteRow,
  insertRow,
  parseJsonColumn,
  updateRow,
  upsertRow,
} from './sql';

// Each field is stored in the column `${field}Json`.
const JSON_FIELDS = ['terms', 'paymentPlan', 'snapshot'];
const ITEM_COLUMNS = 'id, roomId, description, quantity, unit, unitCostCents, hasMargin';

/** Null terms read back as hasDamagedTerms. */
export function insertQuote(connection, quote) {
  const createdAt = new Date().toISOString();
  return insertRow(connection, 'quotes', { ...buildColumns(quote, JSON_FIELDS), createdAt });
}

export function updateQuote(connection, quoteId, changes) {
  return trackOwnerStatus(connection, 'quotes', quoteId, () =>
    updateRow(connection, 'quotes', quoteId, buildColumns(changes, JSON_FIELDS)),
  );
}

/** A form or an export may outlive the draft that it started from. */
async function requireDraft(connection, quoteId) {
  const draft = await connection.getFirstAsync(
    'SELECT id FROM quotes WHERE id = ? AND frozenAt IS NULL',
    [quoteId],
  );
  if (!draft) throw new UserError('quotes.errors.noLongerDraft');
}

export async function updateDraft(connection, quoteId, changes) {
  await requireDraft(connection, quoteId);
  await updateQuote(connection, quoteId, changes);
}

/** room has a roomId. A field that it omits keeps its value. */
export async function saveDraftRoom(connection, quoteId, room) {
  await requireDraft(connection, quoteId);
  await upsertRow(connection, 'quoteRooms', { ...room, quoteId });
}

export async function saveDraftItem(connection, quoteId, item) {
  await requireDraft(connection, quoteId);
  await upsertRow(connection, 'quoteItems', { ...item, quoteId });
}

export async function deleteDraftItem(connection, quoteId, itemId) {
  await requireDraft(connection, quoteId);
  await connection.runAsync('DELETE FROM quoteItems WHERE quoteId = ? AND id = ?', [
    quoteId,
    itemId,
  ]);
}

export async function copyRoomsAndItems(connection, sourceId, quoteId) {
  const columnsByTable = {
    quoteRooms: 'roomId, isIncluded, labourCents, hardwareOverrideCents, typedHardwareQty',
    quoteItems: ITEM_COLUMNS,
  };
  for (const [table, columns] of Object.entries(columnsByTable)) {
    await connection.runAsync(
      `INSERT INTO ${table} (quoteId, ${columns})
       SELECT ?, ${columns} FROM ${table} WHERE quoteId = ? ORDER BY rowid`,
      [quoteId, sourceId],
    );
  }
}

/** Keeps item for later quotes. It replaces one of the same description, and becomes the newest. */
export function rememberItem(connection, { description, unit, unitCostCents, hasMargin }) {
  return connection.runAsync('INSERT OR REPLACE INTO rememberedItems VALUES (?, ?, ?, ?, ?)', [
    foldText(description),
    description,
    unit,
    unitCostCents,
    Number(hasMargin),
  ]);
}

function parseItemRow(row) {
  return { ...row, hasMargin: row.hasMargin === 1 };
}

/** Returns the remembered items whose description matches query, the last used first. */
export async function listRememberedItems(connection, { query, limit }) {
  const search = buildSearchCondition('searchText', query);
  const rows = await connection.getAllAsync(
    `SELECT * FROM rememberedItems WHERE ${search.sql} ORDER BY rowid DESC LIMIT ?`,
    [...search.parameters, limit],
  );
  return rows.map(parseItemRow);
}

export function deleteQuote(connection, quoteId) {
  return trackOwnerStatus(connection, 'quotes', quoteId, () =>
    deleteRow(connection, 'quotes', quoteId),
  );
}

/** Freezing stores a row for every room, so a frozen quote excludes any room without one. */
async function listQuoteRooms(connection, { id, projectId, frozenAt }) {
  const rows = await connection.getAllAsync(
    `SELECT rooms.id AS roomId, name, coalesce(isIncluded, ?) AS isIncluded,
       coalesce(labourCents, 0) AS labourCents, hardwareOverrideCents, typedHardwareQty
     FROM rooms LEFT JOIN quoteRooms ON roomId = rooms.id AND quoteId = ?
     WHERE projectId = ? ORDER BY sortIndex`,
    [frozenAt ? 0 : 1, id, projectId],
  );
  return rows.map((row) => ({ ...row, isIncluded: row.isIncluded === 1 }));
}

async function listQuoteItems(connection, quoteId) {
  const rows = await connection.getAllAsync(
    `SELECT ${ITEM_COLUMNS} FROM quoteItems WHERE quoteId = ? ORDER BY rowid`,
    [quoteId],
  );
  return rows.map(parseItemRow);
}

/** Returns the quote, or null. */
export async function getQuote(connection, quoteId) {
  const row = await connection.getFirstAsync('SELECT * FROM quotes WHERE id = ?', [quoteId]);
  if (!row) return null;
  const { termsJson, paymentPlanJson, snapshotJson, ...columns } = row;
  const terms = parseJsonColumn(termsSchema, termsJson);
  return {
    ...columns,
    rooms: await listQuoteRooms(connection, row),
    items: await listQuoteItems(connection, quoteId),
    terms: terms ?? termsSchema.parse({}),
    hasDamagedTerms: !terms,
    paymentPlan: parseJsonColumn(paymentPlanSchema, paymentPlanJson) ?? null,
    snapshot: parseJsonColumn(quoteSnapshotSchema, snapshotJson) ?? null,
  };
}

/** Returns { quote, project, client }, or null if the quote does not exist. */
export async function getQuoteDetails(connection, quoteId) {
  const quote = await getQuote(connection, quoteId);
  if (!quote) return null;
  const project = await getProject(connection, quote.projectId);
  return { quote, project, client: await getClient(connection, project.clientId) };
}

/** Returns a summary of each of the project's quotes, newest first. */
export function listProjectQuotes(connection, projectId) {
  return connection.getAllAsync(
    `SELECT id, number, status, createdAt, frozenAt, totalCents, currency
     FROM quotes WHERE projectId = ? ORDER BY number DESC`,
    [projectId],
  );
}

/** Returns a summary of the accepted quote, or null. Version 1 stored several; the newest counts. */
export function getAcceptedQuote(connection, projectId) {
  return connection.getFirstAsync(
    `SELECT id, projectId, number, frozenAt, acceptedAt, totalCents, currency
     FROM quotes WHERE projectId = ? AND status = 'accepted' ORDER BY number DESC`,
    [projectId],
  );
}

/** Returns the ids of the accepted quote's rooms that still exist, or null if none is accepted. */
export async function getAcceptedRoomIds(connection, projectId) {
  const quote = await getAcceptedQuote(connection, projectId);
  if (!quote) return null;
  const rooms = await listQuoteRooms(connection, quote);
  return rooms.filter((room) => room.isIncluded).map((room) => room.roomId);
}

/**
 * Returns a text that counts the parts, bands and hardware of the rooms that the quote does not leave
 * out. Names, positions and the price list are no part of it. Frozen quotes store it, so a change of
 * its format needs a migration.
 */
export async function summarizeDesign(connection, { id, projectId }) {
  const { summary } = await connection.getFirstAsync(
    `WITH quotedModules AS MATERIALIZED (
       SELECT id AS moduleId, iif(json_valid(constructionOptionsJson), printf('%d%d',
         constructionOptionsJson ->> 'isSoftClose',
         constructionOptionsJson ->> 'hasFrontBandOnCarcass'), '00') AS pricedOptions
       FROM modules WHERE projectId = ?1
         AND roomId NOT IN (SELECT roomId FROM quoteRooms WHERE quoteId = ?2 AND NOT isIncluded)),
     partCounts AS (
       SELECT printf('%dx%dx%d %s %s %d%d%d%d %d%d%d %s %s %s %s', widthMm, heightMm, thicknessMm,
         finish, decorId, bandTop, bandRight, bandBottom, bandLeft, hasMirror, isDoubled, grainLocked,
         grainAxis, grooveEdge, hardwareItemsJson, pricedOptions) AS description, sum(qty) AS qty
       FROM quotedModules JOIN parts USING (moduleId) GROUP BY description)
     SELECT printf('%.2f %.2f %s', frontBandThicknessMm, otherBandThicknessMm,
       (SELECT group_concat(qty || ' ' || description, ';' ORDER BY description) FROM partCounts))
       AS summary
     FROM projects WHERE id = ?1`,
    [projectId, id],
  );
  return summary;
}

/**
 * Returns the result of getAcceptedQuote if the design has changed since that quote, or else null.
 * Furniture in a room that was added later counts as a change.
 */
export async function findOutdatedQuote(connection, projectId) {
  const quote = await getAcceptedQuote(connection, projectId);
  if (!quote) return null;
  const { designSummary } = await connection.getFirstAsync(
    'SELECT designSummary FROM quotes WHERE id = ?',
    [quote.id],
  );
  return designSummary === (await summarizeDesign(connection, quote)) ? null : quote;
}

/** Makes the rooms that the quote has no row for part of it. */
export function includeNewRooms(connection, { id, projectId }) {
  return connection.runAsync(
    'INSERT OR IGNORE INTO quoteRooms (quoteId, roomId) SELECT ?, id FROM rooms WHERE projectId = ?',
    [id, projectId],
  );
}
