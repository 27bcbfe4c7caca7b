export default function addPictures(connection) {
  return connection.execAsync(`
CREATE TABLE presentations (
  roomId TEXT PRIMARY KEY NOT NULL REFERENCES rooms ON DELETE CASCADE,
  wall TEXT,
  floor TEXT,
  worktop TEXT,
  hasProps INTEGER NOT NULL DEFAULT 1,
  picturePath TEXT,
  pictureChecksum TEXT
) STRICT;

CREATE TABLE quotePictures (
  quoteId TEXT NOT NULL REFERENCES quotes ON DELETE CASCADE,
  roomId TEXT NOT NULL,
  picturePath TEXT NOT NULL,
  PRIMARY KEY (quoteId, roomId)
) STRICT;
`);
}
