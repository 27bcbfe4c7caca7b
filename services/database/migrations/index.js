import initialSchemaSql from './001-initial-schema';
import addRooms from './002-rooms';
import addSheetLayouts from './003-sheet-layouts';
import addMaterials from './004-materials';
import addChangeTimes from './005-change-times';
import addPictures from './006-pictures';
import addZones from './007-zones';
import addProduction from './008-production';
import addPayments from './009-payments';

/**
 * MIGRATIONS[n](connection) upgrades user_version n to n + 1, with foreign keys off. A released
 * migration is never edited. docs/storage.md has the rules for a new one.
 */
export const MIGRATIONS = [
  (connection) => connection.execAsync(initialSchemaSql),
  addRooms,
  addSheetLayouts,
  addMaterials,
  addChangeTimes,
  addPictures,
  addZones,
  addProduction,
  addPayments,
];
