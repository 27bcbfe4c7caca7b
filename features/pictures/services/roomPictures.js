// A subject is the { design, style } that a picture shows. A room's picture is current while its
// checksum is that of the stored design and style.
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { FILE_TYPES } from '../../../constants/storage';
import { resolveStyle } from '../../../lib/presentation/styles';
import { ROOM_SIZE_FIELDS } from '../../../lib/records/room';
import { listProjectDesigns } from '../../../repositories/designs';
import {
  getPresentation,
  listQuotePictures,
  replaceRoomPicture,
} from '../../../repositories/presentations';
import { getSettings } from '../../../repositories/settings';
import { discardFiles } from '../../../utils/discardFiles';
import { buildFileName } from '../../../utils/text';
import { addLogo, renderPicture } from './renderPicture';

const UNDRAWN_FIELDS = ['id', 'number', 'name'];

function computeSubjectChecksum(
  { computeChecksum },
  { design: { room, modules, obstacles }, style },
) {
  const itemTexts = [...modules, ...obstacles].map((item) =>
    JSON.stringify(omit(item, UNDRAWN_FIELDS)),
  );
  const text = [JSON.stringify([pick(room, ROOM_SIZE_FIELDS), style]), ...itemTexts.sort()].join();
  return computeChecksum(new TextEncoder().encode(text));
}

/** Resolves to { design, style, path }. path is null unless the room has a current picture. */
async function findCurrentPicture(services, design) {
  const presentation = await services.database.runQuery(getPresentation, design.room.id);
  const subject = { design, style: resolveStyle(design, presentation) };
  const path = presentation?.picturePath;
  const isCurrent =
    path &&
    services.files.hasFile(path) &&
    presentation.pictureChecksum === (await computeSubjectChecksum(services, subject));
  return { ...subject, path: isCurrent ? path : null };
}

function findCurrentPictures(services, designs) {
  return Promise.all(designs.map((design) => findCurrentPicture(services, design)));
}

/** Stores the JPEG at uri, which shows subject, as the picture of its room. */
export async function storeRoomPicture(services, subject, uri) {
  const { database, files } = services;
  const pictureChecksum = await computeSubjectChecksum(services, subject);
  const picturePath = await files.importFile(uri, FILE_TYPES.picture);
  let unusedPath = picturePath;
  try {
    const picture = { picturePath, pictureChecksum };
    unusedPath = await database.runTransaction(replaceRoomPicture, subject.design.room.id, picture);
  } finally {
    await discardFiles(files, [unusedPath]);
  }
}

/**
 * Draws and keeps a picture from the default camera for each furnished room of the project that has
 * no current one. roomIds, if given, limits the rooms. onProgress receives { roomName, progress },
 * and is not called if none is missing.
 */
export async function createMissingPictures(
  services,
  { projectId, roomIds },
  { signal, onProgress } = {},
) {
  const designs = (await services.database.runQuery(listProjectDesigns, projectId)).filter(
    ({ room, modules }) => modules.length > 0 && (roomIds?.includes(room.id) ?? true),
  );
  const subjects = (await findCurrentPictures(services, designs)).filter(({ path }) => !path);
  for (const [index, subject] of subjects.entries()) {
    const reportProgress = (progress) =>
      onProgress?.({
        roomName: subject.design.room.name,
        progress: (index + progress) / subjects.length,
      });
    reportProgress(0);
    const uri = await renderPicture(services, subject, { signal, onProgress: reportProgress });
    await storeRoomPicture(services, subject, uri);
  }
}

/**
 * Resolves to the [{ roomId, path }] that a quote prints: its own if it is frozen, and otherwise the
 * current pictures of designs, which are those that it prices.
 */
export async function listPrintedPictures(services, { quote, designs }) {
  if (quote.frozenAt) {
    const ownPictures = await services.database.runQuery(listQuotePictures, quote.id);
    return ownPictures.filter(({ path }) => services.files.hasFile(path));
  }
  return (await findCurrentPictures(services, designs))
    .filter(({ path }) => path)
    .map(({ design, path }) => ({ roomId: design.room.id, path }));
}

/** Opens the share sheet on the JPEG at uri, with the workshop's logo if it has one. */
export async function sharePicture(services, uri, title) {
  const { database, files, sharing } = services;
  const { logoPath } = await database.runQuery(getSettings);
  const hasLogo = logoPath !== null && files.hasFile(logoPath);
  await sharing.shareFile({
    uri: hasLogo ? await addLogo(services, uri, files.getUri(logoPath)) : uri,
    fileName: buildFileName(title, FILE_TYPES.picture.extension),
    mimeType: 'image/jpeg',
  });
}
