import { quoteSnapshotSchema, termsSchema } from '../lib/records/quote';
import { getClient } from './clients';
import { getProject } from './projects';
import { trackOwnerStatus } from './projectStatus';
import { deleteRow, insertRow, parseJsonColumn, updateRow } from './sql';

function buildColumns({ terms, snapshot, ...columns }) {
  return {
    ...columns,
    ...(terms !== undefined && { termsJson: JSON.stringify(terms) }),
    ...(snapshot && { snapshotJson: JSON.stringify(snapshot) }),
  };
}

/** Null terms read back as hasDamagedTerms. */
export function insertQuote(connection, quote) {
  const createdAt = new Date().toISOString();
  return insertRow(connection, 'quotes', { ...buildColumns(quote), createdAt });
}

export function updateQuote(connection, quoteId, changes) {
  return trackOwnerStatus(connection, 'quotes', quoteId, () =>
    updateRow(connection, 'quotes', quoteId, buildColumns(changes)),
  );
}

/** Writes changes unless the quote is frozen or deleted. Returns whether it wrote them. */
export async function updateDraft(connection, quoteId, changes) {
  const draft = await connection.getFirstAsync(
    'SELECT id FROM quotes WHERE id = ? AND frozenAt IS NULL',
    [quoteId],
  );
  if (draft) await updateQuote(connection, quoteId, changes);
  return draft !== null;
}

export function deleteQuote(connection, quoteId) {
  return trackOwnerStatus(connection, 'quotes', quoteId, () =>
    deleteRow(connection, 'quotes', quoteId),
  );
}

/** Returns the quote, or null. */
export async function getQuote(connection, quoteId) {
  const row = await connection.getFirstAsync('SELECT * FROM quotes WHERE id = ?', [quoteId]);
  if (!row) return null;
  const { termsJson, snapshotJson, ...columns } = row;
  const terms = parseJsonColumn(termsSchema, termsJson);
  return {
    ...columns,
    terms: terms ?? termsSchema.parse({}),
    hasDamagedTerms: !terms,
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

/** Returns the project's quotes without their JSON columns, newest first. */
export function listProjectQuotes(connection, projectId) {
  return connection.getAllAsync(
    `SELECT id, number, status, createdAt, frozenAt,
       labourCents, hardwareOverrideCents, marginPct, totalCents,
       iif(json_valid(snapshotJson), snapshotJson ->> 'currency', NULL) AS frozenCurrency
     FROM quotes WHERE projectId = ? ORDER BY number DESC`,
    [projectId],
  );
}

/** Returns { id, number } of each, newest first. Only version 1 stored several; the newest counts. */
export function listAcceptedQuotes(connection, projectId) {
  return connection.getAllAsync(
    "SELECT id, number FROM quotes WHERE projectId = ? AND status = 'accepted' ORDER BY number DESC",
    [projectId],
  );
}
