/** Returns the project's filled dimensions, note by note. label is '' when none was typed. */
export function listProjectDimensions(connection, projectId) {
  return connection.getAllAsync(
    `SELECT dimensions.id, number, label, valueMm, title AS noteTitle
     FROM dimensions JOIN measurementNotes ON measurementNotes.id = noteId
     WHERE projectId = ? AND valueMm IS NOT NULL
     ORDER BY createdAt, measurementNotes.rowid, number`,
    [projectId],
  );
}
