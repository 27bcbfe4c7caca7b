import { ROOM_PHOTO_URI } from '../../dev/fakes/roomPhoto';
import { loadSampleWorkshop } from '../../dev/sample/loadSampleWorkshop';
import { listModuleWarnings } from '../../lib/furniture/warnings';
import { listPlacementWarnings } from '../../lib/placement/warnings';
import { calculateCosts } from '../../lib/pricing/calculateCosts';
import { listClients } from '../../repositories/clients';
import { getDesign } from '../../repositories/designs';
import { listProjects } from '../../repositories/projects';
import { listRooms } from '../../repositories/rooms';
import { getSettings, updateSettings } from '../../repositories/settings';
import { buildCutPlan } from '../support/buildCutPlan';
import { createTestServices } from '../support/createTestServices';

const IMAGE_URIS = { logo: ROOM_PHOTO_URI, kitchen: ROOM_PHOTO_URI };

describe('after two simultaneous loads', () => {
  let database;
  let settings;
  let projects;
  let designs;

  beforeAll(async () => {
    const services = await createTestServices();
    await Promise.all([
      loadSampleWorkshop(services, IMAGE_URIS),
      loadSampleWorkshop(services, IMAGE_URIS),
    ]);
    database = services.database;
    settings = await database.runQuery(getSettings);
    projects = await database.runQuery(listProjects);
    const rooms = await Promise.all(projects.map(({ id }) => database.runQuery(listRooms, id)));
    designs = await Promise.all(
      rooms.flat().map(({ projectId, id }) => database.runQuery(getDesign, projectId, id)),
    );
  });

  test('each client exists once', async () => {
    const clients = await database.runQuery(listClients);

    expect(clients.map(({ name }) => name)).toEqual([
      'Casa Ipê',
      'Edifício Aurora 42',
      'Padaria Central',
      'Pousada Jatobá',
      'Residencial Araucária 82',
    ]);
  });

  test('the jobs are at three different stages', () => {
    expect(Object.fromEntries(projects.map(({ name, status }) => [name, status]))).toEqual({
      Kitchen: 'designed',
      'Apartment 82': 'designed',
      'TV lounge': 'quoted',
      'Main bedroom': 'approved',
    });
  });

  test('no design has a warning', () => {
    const warnings = designs.flatMap((design) => [
      ...listPlacementWarnings(design),
      ...design.modules.flatMap((module) => listModuleWarnings(module, settings)),
    ]);

    expect(warnings.map(({ messageKey }) => messageKey)).toEqual([]);
  });

  test('every material has a price', async () => {
    const modules = designs.flatMap((design) => design.modules);

    const { materialLines } = calculateCosts(await buildCutPlan(modules, settings), settings);

    expect(materialLines.filter(({ priceCents }) => priceCents === null)).toEqual([]);
  });
});

test('a workshop that has a name keeps its settings', async () => {
  const services = await createTestServices();
  await services.database.runTransaction(updateSettings, { workshopName: 'Oficina Norte' });

  await loadSampleWorkshop(services, IMAGE_URIS);

  expect(await services.database.runQuery(getSettings)).toMatchObject({
    workshopName: 'Oficina Norte',
    logoPath: null,
  });
});
