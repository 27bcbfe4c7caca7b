export default function addSheetLayouts(connection) {
  return connection.execAsync(`
CREATE TABLE sheetLayouts (
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  jobHash TEXT NOT NULL,
  layoutJson TEXT NOT NULL,
  PRIMARY KEY (projectId, jobHash)
) STRICT;
`);
}
