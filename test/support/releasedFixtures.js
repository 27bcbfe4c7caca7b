// Opens the fixtures of released versions, and describes records in the notation of
// version-1-catalogue.json.
import { readFileSync } from 'node:fs';
import { listBandedEdges } from '../../lib/cutList/partOrientation';
import { getPartName } from '../../lib/furniture/labels';
import { createI18n } from '../../locales';
import { createDatabase } from '../../services/database/createDatabase';
import { restoreBackupFile } from './backupActions';
import { createStorageServices } from './createStorageServices';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { openSqliteConnection } from './openSqliteConnection';

const { t } = createI18n('en');

/** What version 1 read and calculated for each project of the catalogue fixture. */
export const CATALOGUE_PROJECTS = JSON.parse(
  readFileSync('test/fixtures/version-1-catalogue.json', 'utf8'),
);

/** Resolves to a connection to test/fixtures/<fixtureName>.sql, before any migration. */
export async function openFixtureConnection(fixtureName) {
  const connection = openSqliteConnection();
  await connection.execAsync(readFileSync(`test/fixtures/${fixtureName}.sql`, 'utf8'));
  return connection;
}

/** Resolves to the storage services of a phone that was updated with that database on it. */
export async function openDatabaseFixture(fixtureName) {
  const database = createDatabase(() => openFixtureConnection(fixtureName));
  await database.openConnection();
  return { ...(await createStorageServices(createTemporaryDirectory())), database };
}

/** Resolves to the storage services of a new install that has restored that backup. */
export async function restoreBackupFixture(fixtureName, serviceOverrides) {
  const services = {
    ...(await createStorageServices(createTemporaryDirectory())),
    ...serviceOverrides,
  };
  await restoreBackupFile(services, `test/fixtures/${fixtureName}.esquadro`);
  return services;
}

export function describeHardwareItem({ type, lengthMm = '', qty }) {
  return `${qty}x${type}${lengthMm}`;
}

/** Returns what the saw operator reads about part. */
export function describeBoard(part) {
  return [
    getPartName(t, part),
    `${part.widthMm}x${part.heightMm}x${part.thicknessMm}`,
    part.finish,
    `band:${listBandedEdges(part.bandEdges)}`,
    `grain:${part.grainAxis}${part.grainLocked ? ',locked' : ''}`,
    `groove:${part.grooveEdge ?? ''}`,
  ].join(' ');
}

/** Returns every physical property of part. Its key and its order are left out. */
export function describePart(part) {
  const { type, edge, axis, travelMm } = part.motion ?? {};
  return [
    describeBoard(part),
    part.role,
    part.plane,
    `at:${part.xMm},${part.yMm},${part.zMm}`,
    `qty:${part.qty}`,
    `motion:${[type, edge, axis, travelMm].filter((value) => value !== undefined)}`,
    `hardware:${part.hardwareItems.map(describeHardwareItem)}`,
  ].join(' ');
}
