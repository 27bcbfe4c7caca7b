export const FILE_COLUMNS = [
  { table: 'measurementNotes', column: 'photoPath' },
  { table: 'payments', column: 'receiptPath' },
  { table: 'presentations', column: 'picturePath' },
  { table: 'quotePictures', column: 'picturePath' },
  { table: 'quotes', column: 'logoPath' },
  { table: 'quotes', column: 'pdfPath' },
  { table: 'settings', column: 'logoPath' },
];

/** Returns the path of every file that a record names. */
export async function listFilePaths(connection) {
  const queries = FILE_COLUMNS.map(
    ({ table, column }) => `SELECT ${column} AS path FROM ${table} WHERE ${column} IS NOT NULL`,
  );
  const rows = await connection.getAllAsync(queries.join(' UNION '));
  return rows.map((row) => row.path);
}

/** Makes every record that names oldPath name newPath. */
export async function replaceFilePath(connection, oldPath, newPath) {
  for (const { table, column } of FILE_COLUMNS) {
    await connection.runAsync(`UPDATE ${table} SET ${column} = ? WHERE ${column} = ?`, [
      newPath,
      oldPath,
    ]);
  }
}

/** Returns the paths of the files that belong to the project, or to every project of the client. */
export async function listOwnedFilePaths(connection, { projectId = null, clientId = null }) {
  const rows = await connection.getAllAsync(
    `WITH owned AS (SELECT id FROM projects WHERE id = ? OR clientId = ?)
     SELECT path FROM (
       SELECT photoPath AS path FROM measurementNotes WHERE projectId IN owned
       UNION SELECT picturePath FROM presentations JOIN rooms ON id = roomId WHERE projectId IN owned
       UNION SELECT picturePath FROM quotePictures JOIN quotes ON id = quoteId WHERE projectId IN owned
       UNION SELECT receiptPath FROM payments WHERE projectId IN owned
       UNION SELECT pdfPath FROM quotes WHERE projectId IN owned
       UNION SELECT logoPath FROM quotes WHERE projectId IN owned)
     WHERE path IS NOT NULL`,
    [projectId, clientId],
  );
  return rows.map((row) => row.path);
}
