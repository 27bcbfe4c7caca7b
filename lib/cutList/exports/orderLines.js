/*
 * What a cutting service is asked to make. A panel is a part as it lies on the machine, with its
 * machined face up and its length running left to right: { lengthMm, widthMm, edges, holes }.
 * Each of the four edges is { isBanded, isHinged, hasHandleGroove, grooves }, and a groove has
 * isOnUpperFace. A hole is { xMm, yMm, diameterMm, depthMm }, from the bottom left corner.
 */
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { EDGES } from '../../furniture/partGeometry';
import { listCupCenters } from '../../machining/hinges';
import { setRowUnits } from '../partTable';

/** Some services refuse a narrower part. */
export const MIN_SERVICE_WIDTH_MM = 65;

// The face that is seen when a part's width runs to the right and its height upwards.
const UPPER_FACES_BY_PLANE = { front: 1, side: -1, horizontal: -1 };

function flipPanel({ lengthMm, widthMm, edges, holes }) {
  return {
    lengthMm,
    widthMm,
    edges: { top: edges.top, right: edges.left, bottom: edges.bottom, left: edges.right },
    holes: holes.map((hole) => ({ ...hole, xMm: lengthMm - hole.xMm })),
  };
}

/** Returns panel after a clockwise quarter turn. */
function rotatePanel({ lengthMm, widthMm, edges, holes }) {
  return {
    lengthMm: widthMm,
    widthMm: lengthMm,
    edges: { top: edges.left, right: edges.top, bottom: edges.right, left: edges.bottom },
    holes: holes.map((hole) => ({ ...hole, xMm: hole.yMm, yMm: lengthMm - hole.xMm })),
  };
}

function createFaceUpPanel(part, operations) {
  const upperFace = operations[0]?.face ?? UPPER_FACES_BY_PLANE[part.plane];
  const [grooves, cups] = partition(operations, { type: 'groove' });
  const describeEdge = (edge) => ({
    isBanded: Boolean(part.bandEdges[edge]),
    isHinged: cups.some((cup) => cup.edge === edge),
    hasHandleGroove: part.grooveEdge === edge,
    grooves: grooves
      .filter((groove) => groove.edge === edge)
      .map(({ face, distanceMm, widthMm, depthMm }) => ({
        isOnUpperFace: face === upperFace,
        distanceMm,
        widthMm,
        depthMm,
      })),
  });
  const panel = {
    lengthMm: part.widthMm,
    widthMm: part.heightMm,
    edges: Object.fromEntries(EDGES.map((edge) => [edge, describeEdge(edge)])),
    holes: cups.flatMap((cup) =>
      listCupCenters(part, cup).map((center) => ({
        ...center,
        diameterMm: cup.diameterMm,
        depthMm: cup.depthMm,
      })),
    ),
  };
  return upperFace === UPPER_FACES_BY_PLANE[part.plane] ? panel : flipPanel(panel);
}

/**
 * Returns the panel of part, with its length along the grain and its machined edge at the bottom. Only
 * a locked grain that runs across that edge leaves it at one end.
 */
function buildPanel(part, operations) {
  const faceUpPanel = createFaceUpPanel(part, operations);
  const panel = part.grainAxis === 'width' ? faceUpPanel : rotatePanel(faceUpPanel);
  const halfTurnPanel = rotatePanel(rotatePanel(panel));
  const quarterTurnPanels = part.grainLocked ? [] : [panel, halfTurnPanel].map(rotatePanel);
  const orientedPanel =
    [panel, halfTurnPanel, ...quarterTurnPanels].find(
      ({ edges: { bottom } }) => bottom.isHinged || bottom.grooves.length > 0,
    ) ?? panel;
  return { ...orientedPanel, holes: sortBy(orientedPanel.holes, ['xMm', 'yMm']) };
}

function listRowLines(material, row, operationTypes) {
  // A doubled part is banded and machined after gluing, so its blanks are ordered bare and to size.
  const getPanel = memoize(({ part, operations }) =>
    part.isDoubled
      ? buildPanel({ ...part, ...row.cutSize, bandEdges: {}, grooveEdge: null }, [])
      : buildPanel(
          part,
          operations.filter(({ type }) => operationTypes.includes(type)),
        ),
  );
  const getPanelKey = memoize((variant) => JSON.stringify(getPanel(variant)));

  const unitGroups = groupBy(
    row.units,
    ({ module, variant }) => `${module.roomId} ${getPanelKey(variant)}`,
  );
  return Object.values(unitGroups).map((units) => ({
    ...setRowUnits(row, units),
    material,
    panel: getPanel(units[0].variant),
    label: uniqBy(units, 'variant').length === 1 ? units[0].variant.label : String(row.number),
  }));
}

/**
 * Returns the board rows of cutList, divided by room and wherever the service's work differs. Each
 * gains its material, its panel with the operations of operationTypes, and its label in the part table.
 */
export function listOrderLines(cutList, operationTypes) {
  return cutList.materials.flatMap((material) =>
    material.rows.flatMap((row) => listRowLines(material, row, operationTypes)),
  );
}

export function listNarrowRows(cutList) {
  return cutList.materials.flatMap(({ rows }) =>
    rows.filter(
      ({ cutSize }) => Math.min(cutSize.widthMm, cutSize.heightMm) < MIN_SERVICE_WIDTH_MM,
    ),
  );
}
