import { openDesignEditor, selectModule } from './designActions';
import { pressButton } from './userActions';

/**
 * Opens the editor on modules, selects the one named moduleName and presses the tool toolLabel.
 * Returns the services, and a function that reads the stored modules.
 */
export async function openModuleTool({ modules, room, moduleName, toolLabel }) {
  const { services, readStoredDesign } = await openDesignEditor({ modules, room });
  await selectModule(moduleName);
  await pressButton(toolLabel);
  return { services, readStoredModules: async () => (await readStoredDesign()).modules };
}
