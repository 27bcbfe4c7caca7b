// The first cut pins every sheet of the plan; see lib/records/pinnedSheet.js. These functions find
// today's parts on those sheets, so that only the others are laid out.
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getJobPart } from './partOrientation';

export function isSheetDone({ isFinished, cutAt }) {
  return isFinished || cutAt !== null;
}

export function isSheetStarted(sheet) {
  return sheet.cutNumber > 0 || isSheetDone(sheet);
}

function getPieceKey(materialKey, lengthMm, widthMm) {
  return `${materialKey} ${lengthMm} ${widthMm}`;
}

/** Returns the [{ row, freeUnits }] that a piece can become, by piece key. */
function indexRows({ materials }) {
  const entries = materials.flatMap(({ key, rows }) =>
    rows.flatMap((row) => {
      const { lengthMm, widthMm, grainLocked } = getJobPart(row);
      const entry = { row, freeUnits: [...row.units] };
      const alongGrain = { ...entry, pieceKey: getPieceKey(key, lengthMm, widthMm) };
      const acrossGrain = { ...entry, pieceKey: getPieceKey(key, widthMm, lengthMm) };
      return grainLocked ? [alongGrain] : [alongGrain, acrossGrain];
    }),
  );
  return groupBy(entries, 'pieceKey');
}

/** Removes a unit of roomIds from entries, and returns { row, unit, freeUnits } or null. */
function takeUnit(entries, { partNumber }, roomIds) {
  for (const { row, freeUnits } of sortBy(entries, ({ row }) => row.number !== partNumber)) {
    const unitIndex = freeUnits.findIndex(({ module }) => roomIds.includes(module.roomId));
    if (unitIndex >= 0) return { row, freeUnits, unit: freeUnits.splice(unitIndex, 1)[0] };
  }
  return null;
}

/**
 * Returns the pinnedSheets that still apply to partTable, in their order. Each gains the units that it
 * holds, and each placement its row, which is null if no part has that size any more. A started
 * sheet always applies. Another applies once its rooms have a started sheet, while all its parts are
 * needed.
 */
export function matchPinnedSheets(partTable, pinnedSheets) {
  if (pinnedSheets.length === 0) return [];
  const entriesByPieceKey = indexRows(partTable);
  const startedRoomIds = new Set(
    pinnedSheets.filter(isSheetStarted).flatMap((sheet) => sheet.roomIds),
  );

  function matchSheet(sheet) {
    const matches = sheet.placements.map((placement) => {
      const pieceKey = getPieceKey(sheet.materialKey, placement.lengthMm, placement.widthMm);
      return takeUnit(entriesByPieceKey[pieceKey], placement, sheet.roomIds);
    });
    const foundMatches = matches.filter(Boolean);
    const isCutting = sheet.roomIds.some((roomId) => startedRoomIds.has(roomId));
    if (!isSheetStarted(sheet) && (!isCutting || foundMatches.length < matches.length)) {
      for (const { unit, freeUnits } of foundMatches) freeUnits.push(unit);
      return null;
    }
    return {
      ...sheet,
      units: foundMatches.map(({ unit }) => unit),
      placements: sheet.placements.map(({ partNumber, ...piece }, index) => ({
        ...piece,
        row: matches[index]?.row ?? null,
      })),
    };
  }

  const startedFirst = sortBy(pinnedSheets, (sheet) => !isSheetStarted(sheet));
  const matchesBySheet = new Map(startedFirst.map((sheet) => [sheet, matchSheet(sheet)]));
  return pinnedSheets.map((sheet) => matchesBySheet.get(sheet)).filter(Boolean);
}

/**
 * Returns cutList with those of matchedSheets that concern its parts, and with jobs for the other
 * parts. It gains the pinnedSheets of the whole project.
 */
export function addPinnedSheets(cutList, matchedSheets) {
  const units = cutList.materials.flatMap(({ rows }) => rows.flatMap((row) => row.units));
  const listedUnits = new Set(units);
  const listedRoomIds = new Set(units.map(({ module }) => module.roomId));
  const pinnedUnits = new Set(matchedSheets.flatMap((sheet) => sheet.units));
  const isUnpinned = (unit) => !pinnedUnits.has(unit);
  const listedSheets = matchedSheets.filter((sheet) =>
    sheet.units.length > 0
      ? sheet.units.some((unit) => listedUnits.has(unit))
      : sheet.roomIds.some((roomId) => listedRoomIds.has(roomId)),
  );

  return {
    ...cutList,
    materials: cutList.materials.map((material) => {
      const parts = material.job.parts.map((part, rowIndex) => ({
        ...part,
        qty: material.rows[rowIndex].units.filter(isUnpinned).length,
      }));
      const pinnedSheets = listedSheets.filter(({ materialKey }) => materialKey === material.key);
      return { ...material, job: { ...material.job, parts }, pinnedSheets };
    }),
    pinnedSheets: matchedSheets,
  };
}

/** Returns whether the parts of a room in cutPlan differ from those that its sheets were pinned for. */
export function hasChangedSincePinning({ materials, pinnedSheets = [] }) {
  const pinnedUnits = new Set(pinnedSheets.flatMap((sheet) => sheet.units));
  const pinnedRoomIds = new Set(pinnedSheets.flatMap((sheet) => sheet.roomIds));
  const isAdded = (unit) => !pinnedUnits.has(unit) && pinnedRoomIds.has(unit.module.roomId);
  return materials.some(
    (material) =>
      material.pinnedSheets.some(({ units, placements }) => units.length < placements.length) ||
      difference(material.rows, material.oversizeRows).some(({ units }) => units.some(isAdded)),
  );
}
