import { splitAtSheetSize } from '../../../lib/materials/splitAtSheetSize';
import { listProjectDesigns, saveDesign } from '../../../repositories/designs';
import { getSettings } from '../../../repositories/settings';

/**
 * Splits the boards of the modules moduleIds again, for today's sheet sizes and trim. Resolves to
 * the changes that undoBoardSplit takes.
 */
export function splitModuleBoards({ database }, { projectId, moduleIds }) {
  return database.runTransaction(async (connection) => {
    const settings = await getSettings(connection);
    const changes = (await listProjectDesigns(connection, projectId)).map((storedDesign) => {
      const modules = storedDesign.modules.map((module) =>
        moduleIds.includes(module.id) ? splitAtSheetSize(module, settings) : module,
      );
      return { storedDesign, design: { ...storedDesign, modules } };
    });
    for (const change of changes) await saveDesign(connection, change);
    return changes;
  });
}

/** Reverts the changes of splitModuleBoards. The designs must not have been edited since. */
export function undoBoardSplit({ database }, changes) {
  return database.runTransaction(async (connection) => {
    for (const { storedDesign, design } of changes) {
      await saveDesign(connection, { storedDesign: design, design: storedDesign });
    }
  });
}
