/*
 * Cortecloud's import file with machining. Seen from its inner face "i", a part has these edges and
 * corners. A hole's x and y run inwards from its corner, and a groove can run only along C2.
 *
 *   1 ── C1 ── 0
 *   L1        L2
 *   2 ── C2 ── 3
 */
import { CORTECLOUD_EDGES, listRecords } from './suppliers';

const CORNERS = { top: { left: 1, right: 0 }, bottom: { left: 2, right: 3 } };

/** Returns hole measured from the nearest corner of panel. */
function buildDrill({ lengthMm, widthMm }, { xMm, yMm, diameterMm, depthMm }) {
  const isLeft = xMm <= lengthMm / 2;
  const isBottom = yMm <= widthMm / 2;
  return {
    face: 'i',
    corner: CORNERS[isBottom ? 'bottom' : 'top'][isLeft ? 'left' : 'right'],
    bolthole: false,
    x: isLeft ? xMm : lengthMm - xMm,
    y: isBottom ? yMm : widthMm - yMm,
    depth: depthMm,
    diameter: diameterMm,
  };
}

function buildFurrow({ isOnUpperFace, depthMm, widthMm, distanceMm }) {
  return { face: isOnUpperFace ? 'i' : 'e', depth: depthMm, width: widthMm, distance: distanceMm };
}

function buildMachining({ panel, thicknessMm }) {
  const [furrow = null, secondFurrow = null] = panel.edges.bottom.grooves.map(buildFurrow);
  if (!furrow && panel.holes.length === 0) return undefined;
  return {
    x: panel.lengthMm,
    y: panel.widthMm,
    z: thicknessMm,
    startSide: 0,
    horizontalDrills: [],
    verticalDrills: panel.holes.map((hole) => buildDrill(panel, hole)),
    furrowMachining: furrow,
    furrowMachiningPair: secondFurrow,
  };
}

/** Returns the text of the file. options are { t, projectName }. */
export function buildCortecloudJson(cutList, options) {
  const records = listRecords(cutList, options, {
    edgeNames: CORTECLOUD_EDGES,
    operationTypes: ['groove', 'cup'],
  });
  const parts = records.map((record) => ({
    quantity: record.qty,
    c: record.lengthMm,
    l: record.widthMm,
    function: record.name,
    complement: record.moduleNames,
    c1: record.topBand || null,
    c2: record.bottomBand || null,
    l1: record.leftBand || null,
    l2: record.rightBand || null,
    material: record.materialName,
    machining: buildMachining(record),
  }));
  return JSON.stringify({ parts });
}
