import { Asset } from 'expo-asset';
import noop from 'lodash/noop';
import times from 'lodash/times';
import { FILE_TYPES } from '../../constants/storage';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { createModule } from '../../lib/furniture/createModule';
import { insertClient } from '../../repositories/clients';
import { saveDesign } from '../../repositories/designs';
import { insertProject } from '../../repositories/projects';
import { createDatabase } from '../../services/database/createDatabase';
import { html } from '../../utils/html';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';

const MODULE_WIDTH_MM = 600;

const getScratchPath = (path) => `deviceChecks/${path}`;

/** The files service, with every path inside a directory that the app does not use. */
function createScratchFiles(files) {
  return {
    getUri: (path) => files.getUri(getScratchPath(path)),
    hasFile: (path) => files.hasFile(getScratchPath(path)),
    getFileSize: (path) => files.getFileSize(getScratchPath(path)),
    readBase64: (path) => files.readBase64(getScratchPath(path)),
    readBytes: (path) => files.readBytes(getScratchPath(path)),
    writeBytes: (path, bytes) => files.writeBytes(getScratchPath(path), bytes),
    deleteFile: (path) => files.deleteFile(getScratchPath(path)),
    listPaths: (directory) =>
      files
        .listPaths(getScratchPath(directory))
        .map((path) => path.replace(getScratchPath(''), '')),
    async importFile(sourceUri, { directory, extension }) {
      const fileType = { directory: getScratchPath(directory), extension };
      return (await files.importFile(sourceUri, fileType)).replace(getScratchPath(''), '');
    },
    getFreeBytes: files.getFreeBytes,
    writeTemporaryFile: files.writeTemporaryFile,
    // The scratch database is itself a temporary file.
    deleteTemporaryFiles: noop,
  };
}

/** Resolves to task(scratchServices), whose storage starts empty and is deleted afterwards. */
export async function withScratchServices(services, task) {
  const databaseFile = await services.backupFiles.createFile();
  const database = createDatabase(() => databaseFile.connection);
  const files = createScratchFiles(services.files);
  try {
    await database.openConnection();
    return await task({
      ...services,
      database,
      files,
      preferences: createFakeKeyValueStore(),
      secureStore: createFakeKeyValueStore(),
    });
  } finally {
    await databaseFile.discardFile();
    const paths = Object.values(FILE_TYPES).flatMap(({ directory }) => files.listPaths(directory));
    await Promise.all(paths.map(files.deleteFile));
  }
}

/** Stores a client and a project with a run of base cabinets. Resolves to their ids. */
export async function saveScratchProject({ createId, database }, moduleCount) {
  const clientId = createId();
  const projectId = createId();
  const room = {
    id: createId(),
    projectId,
    name: 'Cozinha',
    widthMm: (moduleCount + 1) * MODULE_WIDTH_MM,
    depthMm: 4000,
    heightMm: 2600,
  };
  const modules = times(moduleCount, (index) => {
    const position = { number: index + 1, xMm: index * MODULE_WIDTH_MM };
    return rebuildModule(
      createModule('base', { id: createId(), widthMm: MODULE_WIDTH_MM, ...position }),
    );
  });
  await database.runTransaction(async (connection) => {
    await insertClient(connection, { id: clientId, name: 'João d’Aliança' });
    await insertProject(connection, { id: projectId, clientId, name: 'Cozinha' });
    await saveDesign(connection, { storedDesign: null, design: { room, modules, obstacles: [] } });
  });
  return { clientId, projectId };
}

/** Resolves to the URI of an 800 × 600 JPEG. Its EXIF orientation makes it a portrait of an up arrow. */
export async function loadRotatedPhoto() {
  const [asset] = await Asset.loadAsync(require('./rotatedPhoto.jpg'));
  return asset.localUri;
}

/** Returns an HTML document in which a frame spans the printable width of each page. */
export function buildScratchDocument(pageCount) {
  const pages = times(
    pageCount,
    (index) => html`<section>Orçamento, página ${index + 1} de ${pageCount}</section>`,
  );
  return String(
    html`<!DOCTYPE html>
      <html>
        <head>
          <meta charset="utf-8" />
          <style>
            body {
              margin: 0;
              font: 24pt sans-serif;
            }
            section {
              padding: 200pt 24pt;
              border: 1pt solid;
            }
            section + section {
              page-break-before: always;
            }
          </style>
        </head>
        <body>
          ${pages}
        </body>
      </html>`,
  );
}
