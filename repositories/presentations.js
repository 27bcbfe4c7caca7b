import { presentationSchema } from '../lib/records/presentation';
import { insertRows, upsertRow } from './sql';

/** Returns the room's presentation, or null. */
export async function getPresentation(connection, roomId) {
  const row = await connection.getFirstAsync('SELECT * FROM presentations WHERE roomId = ?', [
    roomId,
  ]);
  return row && presentationSchema.parse(row);
}

/** Writes changes to the room's presentation, which it creates if there is none. */
export function savePresentation(connection, roomId, changes) {
  return upsertRow(connection, 'presentations', { ...changes, roomId });
}

/** picture is { picturePath, pictureChecksum }. Returns the path that it replaces, or null. */
export async function replaceRoomPicture(connection, roomId, picture) {
  const presentation = await getPresentation(connection, roomId);
  await savePresentation(connection, roomId, picture);
  return presentation?.picturePath ?? null;
}

/** pictures is [{ roomId, path }]. */
export function insertQuotePictures(connection, quoteId, pictures) {
  const rows = pictures.map(({ roomId, path }) => ({ quoteId, roomId, picturePath: path }));
  return insertRows(connection, 'quotePictures', rows);
}

export function listQuotePictures(connection, quoteId) {
  return connection.getAllAsync(
    'SELECT roomId, picturePath AS path FROM quotePictures WHERE quoteId = ? ORDER BY rowid',
    [quoteId],
  );
}
