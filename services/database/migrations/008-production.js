/** Adds the cut list's choice of rooms, the sheets that are being cut, and the stock of offcuts. */
export default function addProduction(connection) {
  return connection.execAsync(`
CREATE TABLE cutListRooms (
  roomId TEXT PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
  isIncluded INTEGER NOT NULL
) STRICT;

CREATE TABLE offcuts (
  id TEXT PRIMARY KEY,
  thicknessMm INTEGER NOT NULL,
  finish TEXT NOT NULL,
  decorId TEXT REFERENCES decors,
  lengthMm INTEGER NOT NULL,
  widthMm INTEGER NOT NULL,
  projectId TEXT REFERENCES projects ON DELETE SET NULL,
  sourceSheetId TEXT,
  isUsed INTEGER NOT NULL
) STRICT;
CREATE INDEX offcutsByProjectId ON offcuts (projectId);

CREATE TABLE pinnedSheets (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  materialKey TEXT NOT NULL,
  offcutId TEXT UNIQUE REFERENCES offcuts,
  lengthMm INTEGER NOT NULL,
  widthMm INTEGER NOT NULL,
  kerfMm INTEGER NOT NULL,
  trimMm INTEGER NOT NULL,
  roomIdsJson TEXT NOT NULL,
  placementsJson TEXT NOT NULL,
  cutNumber INTEGER NOT NULL,
  isFinished INTEGER NOT NULL,
  cutAt TEXT
) STRICT;
CREATE INDEX pinnedSheetsByProjectId ON pinnedSheets (projectId);
`);
}
