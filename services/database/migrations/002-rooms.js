/** Each project becomes a project of one room, which takes its name, size and modules. */
export default function addRooms(connection) {
  return connection.execAsync(`
CREATE TABLE rooms (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  name TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  widthMm INTEGER,
  depthMm INTEGER,
  heightMm INTEGER,
  -- Not foreign keys: a dimension that is deleted and then restored by undo keeps its link.
  widthDimensionId TEXT,
  depthDimensionId TEXT,
  heightDimensionId TEXT
) STRICT;
CREATE INDEX roomsByProject ON rooms (projectId, sortIndex);
INSERT INTO rooms (id, projectId, name, sortIndex, widthMm, depthMm, heightMm)
  SELECT 'room-' || id, id, name, 0, roomWidthMm, roomDepthMm, roomHeightMm FROM projects;

ALTER TABLE projects DROP COLUMN roomWidthMm;
ALTER TABLE projects DROP COLUMN roomDepthMm;
ALTER TABLE projects DROP COLUMN roomHeightMm;

-- ADD COLUMN requires a default with NOT NULL. No room has that id, so an insert must name one.
ALTER TABLE modules ADD COLUMN roomId TEXT NOT NULL DEFAULT '' REFERENCES rooms ON DELETE CASCADE;
UPDATE modules SET roomId = 'room-' || projectId;
CREATE INDEX modulesByRoom ON modules (roomId);

ALTER TABLE measurementNotes ADD COLUMN roomId TEXT REFERENCES rooms ON DELETE SET NULL;
CREATE INDEX notesByRoom ON measurementNotes (roomId);

CREATE TABLE obstacles (
  id TEXT PRIMARY KEY,
  roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('window', 'door', 'column', 'beam', 'socket', 'water', 'drain',
    'gas', 'fridge', 'stove', 'hood', 'washer', 'dishwasher', 'bed', 'tv')),
  xMm INTEGER NOT NULL,
  yMm INTEGER NOT NULL,
  zMm INTEGER NOT NULL,
  rotationDeg INTEGER NOT NULL CHECK (rotationDeg IN (0, 90, 180, 270)),
  widthMm INTEGER NOT NULL,
  heightMm INTEGER NOT NULL,
  depthMm INTEGER NOT NULL,
  hingeSide TEXT CHECK (hingeSide IN ('left', 'right'))
) STRICT;
CREATE INDEX obstaclesByRoom ON obstacles (roomId);
`);
}
