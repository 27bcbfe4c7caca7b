import { quoteSnapshotSchema } from '../lib/pricing/schemas';
import { insertRow, parseJsonColumn, updateRow } from './sql';

export function insertQuote(connection, quote) {
  return insertRow(connection, 'quotes', { ...quote, createdAt: new Date().toISOString() });
}

export function updateQuote(connection, quoteId, { snapshot, ...changes }) {
  return updateRow(connection, 'quotes', quoteId, {
    ...changes,
    ...(snapshot && { snapshotJson: JSON.stringify(snapshot) }),
  });
}

export async function getQuote(connection, quoteId) {
  const { snapshotJson, ...quote } = await connection.getFirstAsync(
    'SELECT * FROM quotes WHERE id = ?',
    [quoteId],
  );
  return { ...quote, snapshot: snapshotJson && parseJsonColumn(quoteSnapshotSchema, snapshotJson) };
}

export function getLatestQuote(connection, projectId) {
  return connection.getFirstAsync(
    'SELECT id, number FROM quotes WHERE projectId = ? ORDER BY number DESC',
    [projectId],
  );
}
