const APOSTROPHES = ["'", '‘', '’', 'ʼ', '`', '´'];

/** Adds changeTimes and the index of overdue appointments, and drops apostrophes from searchText. */
export default async function addChangeTimes(connection) {
  await connection.execAsync(`
CREATE TABLE changeTimes (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  firstChangedAt TEXT,
  lastChangedAt TEXT
) STRICT;
INSERT INTO changeTimes SELECT 1, min(changedAt), max(changedAt) FROM (
  SELECT createdAt AS changedAt FROM clients
  UNION ALL SELECT updatedAt FROM projects
  UNION ALL SELECT coalesce(frozenAt, createdAt) FROM quotes);

CREATE INDEX pendingAppointmentsByStartsAt ON appointments (startsAt) WHERE NOT done;
`);
  for (const table of ['clients', 'projects']) {
    for (const apostrophe of APOSTROPHES) {
      await connection.runAsync(
        `UPDATE ${table} SET searchText = replace(searchText, ?1, '') WHERE instr(searchText, ?1)`,
        [apostrophe],
      );
    }
  }
}
