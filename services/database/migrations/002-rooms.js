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
  heightMm INTEGER
) STRICT;
CREATE INDEX roomsByProject ON rooms (projectId, sortIndex);
INSERT INTO rooms
  SELECT 'room-' || id, id, name, 0, roomWidthMm, roomDepthMm, roomHeightMm FROM projects;

ALTER TABLE projects DROP COLUMN roomWidthMm;
ALTER TABLE projects DROP COLUMN roomDepthMm;
ALTER TABLE projects DROP COLUMN roomHeightMm;

-- ADD COLUMN requires a default with NOT NULL. No room has that id, so an insert must name one.
ALTER TABLE modules ADD COLUMN roomId TEXT NOT NULL DEFAULT '' REFERENCES rooms ON DELETE CASCADE;
UPDATE modules SET roomId = 'room-' || projectId;
CREATE INDEX modulesByRoom ON modules (roomId);
`);
}
