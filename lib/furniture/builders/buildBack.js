import { getBackThicknessMm, getGrooveInsertMm } from './drafts';

const APPLIED_INSET_MM = 1;

function getGroovedFace({ left, right, bottom, top }) {
  return {
    minX: left.maxX - getGrooveInsertMm(left.maxX - left.minX),
    maxX: right.minX + getGrooveInsertMm(right.maxX - right.minX),
    minY: bottom.maxY - getGrooveInsertMm(bottom.maxY - bottom.minY),
    maxY: top.minY + getGrooveInsertMm(top.maxY - top.minY),
  };
}

function getAppliedFace({ left, right, bottom, top }) {
  return {
    minX: left.minX + APPLIED_INSET_MM,
    maxX: right.maxX - APPLIED_INSET_MM,
    minY: bottom.minY + APPLIED_INSET_MM,
    maxY: top.maxY - APPLIED_INSET_MM,
  };
}

/** Returns the back of carcass. A bottom or top box makes it end at that board instead. */
export function buildBack(module, carcass, { key = 'back', ...boards } = {}) {
  const frame = { ...carcass.frame, ...boards };
  const isApplied = module.constructionOptions.backStyle === 'applied';
  const maxZ = carcass.opening.minZ;
  return {
    key,
    role: 'back',
    plane: 'front',
    material: 'back',
    box: {
      ...(isApplied ? getAppliedFace(frame) : getGroovedFace(frame)),
      minZ: maxZ - getBackThicknessMm(module, key),
      maxZ,
    },
    jointsMm: carcass.jointsMm,
  };
}
