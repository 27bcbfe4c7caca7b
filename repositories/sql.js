// Table and column names come from the code. Values are always bound as parameters.
import { foldText } from '../utils/text';

function buildInsertSql(table, columns) {
  return `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`;
}

export async function insertRow(connection, table, row) {
  await connection.runAsync(buildInsertSql(table, Object.keys(row)), Object.values(row));
}

/** Returns the statement that inserts its one parameter, a JSON array of arrays of values. */
export function buildBatchInsertSql(table, columns) {
  // Without MATERIALIZED, SQLite would print and parse each row again for each of its columns.
  // Without WHERE, it would read a following ON CONFLICT as a join condition.
  return `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM batch WHERE true`;
}

// Unlike INSERT OR REPLACE, this keeps the child rows of an existing row.
function buildUpsertClause(columns) {
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`;
}

/** Inserts rows, which all have the same keys in the same order, with one statement. */
export async function insertRows(connection, table, rows, { isUpsert = false } = {}) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  await connection.runAsync(
    `${buildBatchInsertSql(table, columns)} ${isUpsert ? buildUpsertClause(columns) : ''}`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

export async function upsertRow(connection, table, row) {
  const columns = Object.keys(row);
  await connection.runAsync(
    `${buildInsertSql(table, columns)} ${buildUpsertClause(columns)}`,
    Object.values(row),
  );
}

export async function updateRow(connection, table, id, changes) {
  const assignments = Object.keys(changes)
    .map((column) => `${column} = ?`)
    .join(', ');
  await connection.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

export async function deleteRow(connection, table, id) {
  await connection.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

/** Returns a condition that holds when the SQL expression contains every folded word of query. */
export function buildSearchCondition(expression, query) {
  const words = foldText(query).split(' ');
  return { sql: words.map(() => `instr(${expression}, ?) > 0`).join(' AND '), parameters: words };
}

/** Returns the columns of fields. Each of jsonFields is stored as JSON, in `${field}Json`. */
export function buildColumns(fields, jsonFields) {
  const columns = Object.entries(fields).map(([field, value]) =>
    jsonFields.includes(field) ? [`${field}Json`, JSON.stringify(value)] : [field, value],
  );
  return Object.fromEntries(columns);
}

/** Returns the validated value of a JSON column, or undefined if json is malformed or invalid. */
export function parseJsonColumn(schema, json, reviver) {
  try {
    return schema.parse(JSON.parse(json, reviver));
  } catch {
    return undefined;
  }
}
