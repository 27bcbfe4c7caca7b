/*
 * Machining is derived from the stored parts of a module, and never stored. An operation is
 * { type, face, ... }. face is 1 or -1: the face at the maximum or minimum of the thickness axis.
 *
 * groove: { edge, distanceMm, widthMm, depthMm }, end to end; distanceMm is from edge to its near side.
 * cup: { edge, distanceMm, diameterMm, depthMm, positionsMm }; distanceMm is from edge to the centres.
 * plate, notch, slide: { positionsMm } of their centres. A slide also has setbackMm from the front.
 * shelf, fixedShelf, rod, tray: { positionsMm } of their undersides.
 *
 * positionsMm count from the part's lower end or, for the hinges of a flap, its left end.
 * A "solid" is the { part, box } of a part that has a position.
 */
import { listDrawnParts } from '../furniture/drawnParts';
import { EDGES, getPartBox } from '../furniture/partGeometry';
import { listGrooves } from './grooves';
import { listHingeOperations } from './hinges';
import { listShelfSupports, listSlides, listTraySupports } from './supports';

const OPERATION_TYPES = [
  'groove',
  'cup',
  'plate',
  'notch',
  'slide',
  'shelf',
  'fixedShelf',
  'rod',
  'tray',
];
const SIZE_FIELDS = ['distanceMm', 'widthMm', 'depthMm', 'setbackMm'];

function compareOperations(a, b) {
  return (
    a.face - b.face ||
    OPERATION_TYPES.indexOf(a.type) - OPERATION_TYPES.indexOf(b.type) ||
    EDGES.indexOf(a.edge) - EDGES.indexOf(b.edge) ||
    SIZE_FIELDS.map((field) => (a[field] ?? 0) - (b[field] ?? 0)).find(Boolean) ||
    0
  );
}

/** Merges the steps of one part that differ only in positionMm. */
function mergeSteps(steps) {
  steps.sort((a, b) => compareOperations(a.operation, b.operation) || a.positionMm - b.positionMm);
  const operations = [];
  for (const { operation, positionMm } of steps) {
    const previous = operations.at(-1);
    if (!previous || compareOperations(previous, operation) !== 0) {
      operations.push(
        operation.type === 'groove' ? operation : { ...operation, positionsMm: [positionMm] },
      );
    } else if (previous.positionsMm?.at(-1) !== positionMm) {
      previous.positionsMm.push(positionMm);
    }
  }
  return operations;
}

/** Returns a Map from each machined part of module to its operations. */
export function deriveMachining(module) {
  // The rail clearance affects only drawings.
  const solids = listDrawnParts({ parts: module.parts, railClearanceMm: 0 }).map((part) => ({
    part,
    box: getPartBox(part),
  }));
  // Each step is { part, operation, positionMm? }.
  const steps = [
    ...listGrooves(module, solids),
    ...listHingeOperations(module, solids),
    ...listSlides(solids),
    ...listShelfSupports(solids),
    ...listTraySupports(solids),
  ];
  const stepsByPart = new Map(steps.map(({ part }) => [part, []]));
  for (const step of steps) stepsByPart.get(step.part).push(step);
  return new Map([...stepsByPart].map(([part, partSteps]) => [part, mergeSteps(partSteps)]));
}
