import * as fc from 'fast-check';
import uniq from 'lodash/uniq';
import { MODULE_PRESETS } from '../../lib/furniture/presets';
import { listProjectModules } from '../../repositories/modules';
import {
  createModuleArbitrary,
  zonedCabinetArbitrary,
} from '../lib/furniture/support/moduleArbitraries';
import { openDatabaseFixture } from './releasedFixtures';

/** Resolves to every module of the version 1 catalogue, as this version reads it. */
export async function listCatalogueModules() {
  const { database } = await openDatabaseFixture('version-1-catalogue');
  const projects = await database.runQuery((connection) =>
    connection.getAllAsync('SELECT id FROM projects'),
  );
  const moduleLists = projects.map(({ id }) => database.runQuery(listProjectModules, id));
  return (await Promise.all(moduleLists)).flat();
}

/** Returns random presets, countPerKind of each kind, and as many random zone trees as can be built. */
export function listRandomModules(countPerKind) {
  const kinds = uniq(MODULE_PRESETS.map(({ kind }) => kind));
  return [
    ...kinds.flatMap((kind) => fc.sample(createModuleArbitrary(kind), countPerKind)),
    ...fc.sample(zonedCabinetArbitrary, 2 * kinds.length * countPerKind).filter(Boolean),
  ];
}
