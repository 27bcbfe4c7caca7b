import sortBy from 'lodash/sortBy';

function listOrientations({ lengthMm, widthMm, grainLocked }, sheet) {
  const orientations = [{ lengthMm, widthMm }];
  if (!grainLocked) orientations.push({ lengthMm: widthMm, widthMm: lengthMm });
  return sortBy(orientations, 'widthMm').filter(
    (size) => size.lengthMm <= sheet.lengthMm && size.widthMm <= sheet.widthMm,
  );
}

/** Puts the piece in the first strip of layout that has room, or in a new strip. */
function insertPiece(layout, { partIndex, orientations }, { sheet, kerfMm }) {
  for (const size of orientations) {
    let strip = layout.strips.find(
      ({ widthMm, nextXMm }) =>
        size.widthMm <= widthMm && nextXMm + size.lengthMm <= sheet.lengthMm,
    );
    if (!strip && layout.nextYMm + size.widthMm <= sheet.widthMm) {
      strip = { yMm: layout.nextYMm, widthMm: size.widthMm, nextXMm: 0 };
      layout.strips.push(strip);
      layout.nextYMm += size.widthMm + kerfMm;
    }
    if (strip) {
      layout.placements.push({ partIndex, xMm: strip.nextXMm, yMm: strip.yMm, ...size });
      strip.nextXMm += size.lengthMm + kerfMm;
      return true;
    }
  }
  return false;
}

/** Lays job.parts out on sheets by guillotine first-fit decreasing. */
export async function layoutSheets(job) {
  const types = job.parts.map((part, partIndex) => ({
    partIndex,
    qty: part.qty,
    orientations: listOrientations(part, job.sheet),
  }));
  const pieces = types
    .filter((type) => type.orientations.length > 0)
    .flatMap((type) => Array(type.qty).fill(type));
  const layouts = [];
  for (const piece of sortBy(pieces, [
    ({ orientations }) => -orientations[0].widthMm,
    ({ orientations }) => -orientations[0].lengthMm,
  ])) {
    if (layouts.some((layout) => insertPiece(layout, piece, job))) continue;
    layouts.push({ strips: [], placements: [], nextYMm: 0 });
    insertPiece(layouts.at(-1), piece, job);
  }
  return {
    sheets: layouts.map(({ placements }) => ({ placements })),
    oversizePartIndexes: types
      .filter((type) => type.orientations.length === 0)
      .map((type) => type.partIndex),
  };
}
