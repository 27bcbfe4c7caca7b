/** Returns the path of every file that a record names. */
export async function listFilePaths(connection) {
  const rows = await connection.getAllAsync(
    `SELECT path FROM (
       SELECT photoPath AS path FROM measurementNotes
       UNION SELECT pdfPath FROM quotes
       UNION SELECT logoPath FROM quotes
       UNION SELECT logoPath FROM settings)
     WHERE path IS NOT NULL`,
  );
  return rows.map((row) => row.path);
}

/** Returns the paths of the files that belong to the project, or to every project of the client. */
export async function listOwnedFilePaths(connection, { projectId = null, clientId = null }) {
  const rows = await connection.getAllAsync(
    `WITH owned AS (SELECT id FROM projects WHERE id = ? OR clientId = ?)
     SELECT path FROM (
       SELECT photoPath AS path FROM measurementNotes WHERE projectId IN owned
       UNION SELECT pdfPath FROM quotes WHERE projectId IN owned
       UNION SELECT logoPath FROM quotes WHERE projectId IN owned)
     WHERE path IS NOT NULL`,
    [projectId, clientId],
  );
  return rows.map((row) => row.path);
}
