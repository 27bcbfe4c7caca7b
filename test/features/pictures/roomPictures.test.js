import { createMissingPictures } from '../../../features/pictures/services/roomPictures';
import { duplicateProject } from '../../../features/projects/services/duplicateProject';
import { removeProject } from '../../../features/projects/services/removeProject';
import { findOrCreateQuote, removeQuote } from '../../../features/quotes/services/quoteLifecycle';
import { createObstacle } from '../../../lib/rooms/obstacleTypes';
import { getDesign } from '../../../repositories/designs';
import { listFilePaths } from '../../../repositories/filePaths';
import { savePresentation } from '../../../repositories/presentations';
import { getProject } from '../../../repositories/projects';
import { getQuote } from '../../../repositories/quotes';
import { createStubGraphics } from '../../support/createStubGraphics';
import { createTestServices } from '../../support/createTestServices';
import { buildOnePartModule, exportTestQuote } from '../../support/seedQuoteRecords';
import { changeStoredDesign, seedProject } from '../../support/seedRecords';
import { seedRoomPicture } from '../../support/seedWorkshop';

const CHOSEN_BASE64 = btoa('chosen picture');

let services;
let projectId;
let quoteId;

beforeEach(async () => {
  services = await createTestServices({ graphics: createStubGraphics() });
  projectId = (await seedProject(services.database, { modules: [buildOnePartModule()] })).id;
  quoteId = await findOrCreateQuote(services, projectId);
  await seedRoomPicture(services, projectId, `data:image/jpeg;base64,${CHOSEN_BASE64}`);
});

function changeDesign(getChanges) {
  return services.database.runTransaction(changeStoredDesign, { projectId }, getChanges);
}

function moveModule() {
  return changeDesign(({ modules: [module] }) => ({ modules: [{ ...module, xMm: 1 }] }));
}

async function changeFloor() {
  const { room } = await services.database.runQuery(getDesign, projectId);
  await services.database.runTransaction(savePresentation, room.id, { floor: 'darkWood' });
}

async function printQuote() {
  await exportTestQuote(services, quoteId);
  return services.printing.printedDocuments.at(-1);
}

describe('a draft', () => {
  test('prints the kept picture, captioned as illustrative', async () => {
    expect(await printQuote()).toMatch(new RegExp(`${CHOSEN_BASE64}[^]*Illustrative picture`));
  });

  test.each([
    ['a module moves by 1 mm', moveModule],
    [
      'a part changes its finish',
      () =>
        changeDesign(({ modules: [module] }) => ({
          modules: [{ ...module, parts: [{ ...module.parts[0], finish: 'woodgrain' }] }],
        })),
    ],
    [
      'a window is added',
      () => changeDesign(() => ({ obstacles: [createObstacle('window', { id: 'window' })] })),
    ],
    [
      'the room is measured',
      () => changeDesign(({ room }) => ({ room: { ...room, widthMm: 3000 } })),
    ],
    ['another floor is chosen', changeFloor],
  ])('prints no picture after %s', async (_, makeChange) => {
    await makeChange();

    expect(await printQuote()).not.toContain('data:image/jpeg');
  });

  test('keeps the picture when the room is renamed', async () => {
    await changeDesign(({ room }) => ({ room: { ...room, name: 'Pantry' } }));

    expect(await printQuote()).toContain(CHOSEN_BASE64);
  });

  test('exports although the picture’s file is missing', async () => {
    await services.files.deleteFile(services.files.listPaths('pictures')[0]);

    expect(await printQuote()).not.toContain('data:image/jpeg');
  });
});

describe('a frozen quote', () => {
  beforeEach(printQuote);

  test('prints its own picture after the room’s has been replaced', async () => {
    await moveModule();
    await createMissingPictures(services, { projectId });

    expect(await printQuote()).toContain(CHOSEN_BASE64);
  });

  test('takes only its own picture with it when it is deleted', async () => {
    expect(services.files.listPaths('pictures')).toHaveLength(2);

    await removeQuote(services, await services.database.runQuery(getQuote, quoteId));

    expect(services.files.listPaths('pictures')).toEqual(
      await services.database.runQuery(listFilePaths),
    );
  });

  test('loses its picture, and the room’s, with the project', async () => {
    await removeProject(services, projectId);

    expect(services.files.listPaths('pictures')).toEqual([]);
  });
});

describe('createMissingPictures', () => {
  test('keeps a current picture', async () => {
    await createMissingPictures(services, { projectId });

    expect(services.graphics.counts.jpegCount).toBe(0);
  });

  test('replaces the file of an outdated picture', async () => {
    await moveModule();

    await createMissingPictures(services, { projectId });

    const contents = await Promise.all(
      services.files.listPaths('pictures').map(services.files.readBase64),
    );
    expect(contents).toEqual([btoa('picture 1')]);
  });

  test('skips a room that is not in roomIds', async () => {
    await moveModule();

    await createMissingPictures(services, { projectId, roomIds: [] });

    expect(services.graphics.counts.jpegCount).toBe(0);
  });

  test('skips a room with no module', async () => {
    await changeDesign(() => ({ modules: [] }));

    await createMissingPictures(services, { projectId });

    expect(services.graphics.counts.jpegCount).toBe(0);
  });
});

test('a duplicated project prints its own copy of the picture', async () => {
  const project = await services.database.runQuery(getProject, projectId);
  quoteId = await findOrCreateQuote(services, await duplicateProject(services, project, 'Copy'));

  await removeProject(services, projectId);

  expect(await printQuote()).toContain(CHOSEN_BASE64);
});
