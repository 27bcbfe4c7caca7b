// Texts that the screens and the documents share. t is the i18next translation function.
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import without from 'lodash/without';
import { splitByVariant } from './variants';

// Where the faces -1 and 1 of a part point in the assembled module, and its edges if not as named.
const DIRECTIONS_BY_PLANE = {
  front: { faces: ['rear', 'front'], edges: {} },
  side: { faces: ['left', 'right'], edges: { left: 'rear', right: 'front' } },
  horizontal: { faces: ['bottom', 'top'], edges: { bottom: 'rear', top: 'front' } },
};

function getFaceKey({ role, plane, motion }, face) {
  if (role === 'side') return face > 0 ? 'leftSide' : 'rightSide';
  if (role === 'door') return `hinged.${motion.edge}`;
  if (role === 'drawerBox') return 'inner';
  return DIRECTIONS_BY_PLANE[plane].faces[face > 0 ? 1 : 0];
}

function formatOperation(t, part, { type, face, edge, positionsMm, ...sizes }) {
  const direction = DIRECTIONS_BY_PLANE[part.plane].edges[edge] ?? edge;
  const name = t(`cutting.machining.operations.${sizes.setbackMm ? 'setBackSlide' : type}`, {
    ...sizes,
    edge: edge && t(`cutting.machining.edges.${direction}`),
  });
  return positionsMm ? `${name} ${positionsMm.join(' / ')}` : name;
}

/** Returns a line for each machined face of a variant: "Left side, inner face: groove …; shelves 353". */
export function listMachiningLines(t, { part, operations }) {
  const operationsByFace = groupBy(operations, ({ face }) => getFaceKey(part, face));
  return Object.entries(operationsByFace).map(([faceKey, faceOperations]) => {
    const texts = faceOperations.map((operation) => formatOperation(t, part, operation));
    return `${t(`cutting.machining.faces.${faceKey}`)}: ${texts.join('; ')}`;
  });
}

/** Returns the machining of each variant of row in full, or "" if it has none. */
export function formatRowMachining(t, row) {
  const variantRows = splitByVariant(row);
  const formatVariant = ({ variant }) => listMachiningLines(t, variant).join('. ');
  if (variantRows.length === 1) return formatVariant(variantRows[0]);
  return variantRows
    .map((variantRow) => {
      const text = formatVariant(variantRow) || t('cutting.machining.none');
      return `${variantRow.variant.label} ×${variantRow.qty}: ${text}`;
    })
    .join(' | ');
}

/**
 * Returns the grooves and cups of row, with how many of its parts have them if not all do, and the
 * first and last of its variants: "Groove 6.7 × 8, 15 from the rear edge (4 of 6) · kinds 1A…1F".
 */
export function summarizeRowMachining(t, row) {
  const variantRows = splitByVariant(row);
  const entries = variantRows.flatMap(({ variant: { part, operations }, qty }) => {
    const texts = operations.flatMap((operation) => {
      if (operation.type === 'groove') return formatOperation(t, part, operation);
      return operation.type === 'cup' ? t('cutting.machining.cups') : [];
    });
    return uniq(texts).map((text) => ({ text, qty }));
  });
  // The qty of a row on one sheet counts only the parts there, and its variants all of them.
  const rowQty = sumBy(variantRows, 'qty');
  const summaries = Object.entries(groupBy(entries, 'text')).map(([text, group]) => {
    const qty = sumBy(group, 'qty');
    return qty === rowQty ? text : t('cutting.machining.share', { text, qty, rowQty });
  });
  const labels = without(
    variantRows.map(({ variant }) => variant.label),
    String(row.number),
  );
  const labelText = labels.length > 2 ? `${labels[0]}…${labels.at(-1)}` : labels.join(', ');
  if (labelText) summaries.push(t('cutting.machining.variants', { labels: labelText }));
  return upperFirst(summaries.join(' · '));
}
