import { splitAtSheetSize } from '../../../lib/materials/splitAtSheetSize';
import { listProjectDesigns, saveDesign } from '../../../repositories/designs';
import { getSettings } from '../../../repositories/settings';

/** Splits the boards of the modules moduleIds again, for today's sheet sizes and trim. */
export function splitModuleBoards({ database }, { projectId, moduleIds }) {
  return database.runTransaction(async (connection) => {
    const settings = await getSettings(connection);
    for (const storedDesign of await listProjectDesigns(connection, projectId)) {
      const modules = storedDesign.modules.map((module) =>
        moduleIds.includes(module.id) ? splitAtSheetSize(module, settings) : module,
      );
      await saveDesign(connection, { storedDesign, design: { ...storedDesign, modules } });
    }
  });
}
