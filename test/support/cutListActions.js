import { createTestServices } from './createTestServices';
import { buildModuleWithParts } from './cutListFixtures';
import { openProject, renderApp } from './renderApp';
import { seedProject } from './seedRecords';
import { pressButton } from './userActions';

export const SHELVES = {
  widthMm: 2000,
  heightMm: 900,
  qty: 2,
  bandedEdges: ['top'],
  hardwareItems: [{ type: 'shelfPin', qty: 8 }],
};

export const RAIL = { name: 'Rail', widthMm: 470, heightMm: 40 };

/** Opens the cut list of a new project with modules. Returns the services and the project. */
export async function openModulesCutList(modules, serviceOverrides) {
  const services = await createTestServices(serviceOverrides);
  const project = await seedProject(services.database, { modules });
  await renderApp(services);
  await openProject();
  await pressButton('Cut list');
  return { ...services, project };
}

/** openModulesCutList for the one module of buildModuleWithParts(partFields). */
export function openCutList(partFields, serviceOverrides) {
  return openModulesCutList([buildModuleWithParts(partFields)], serviceOverrides);
}

export async function selectExport(label) {
  await pressButton('Export');
  await pressButton(label);
}
