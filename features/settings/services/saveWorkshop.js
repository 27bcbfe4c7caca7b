import { FILE_TYPES } from '../../../constants/storage';
import { getSettings, updateSettings } from '../../../repositories/settings';
import { discardFiles, discardFilesOnFailure } from '../../../utils/discardFiles';

/** logo is { path } for the stored logo, { pickedUri } for a new one, or null for none. */
export async function saveWorkshop({ database, files }, { logo, ...fields }) {
  const { logoPath: previousPath } = await database.runQuery(getSettings);
  const importedPath = logo?.pickedUri && (await files.importFile(logo.pickedUri, FILE_TYPES.logo));
  const logoPath = importedPath ?? logo?.path ?? null;
  await discardFilesOnFailure(files, [importedPath], () =>
    database.runTransaction(updateSettings, { ...fields, logoPath }),
  );
  if (logoPath !== previousPath) await discardFiles(files, [previousPath]);
}
