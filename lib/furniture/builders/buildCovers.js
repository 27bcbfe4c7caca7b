import { getFrontThicknessMm } from './partSpecs';

/** Returns the { minX, maxX } of widthMm that starts offsetMm outside one side of the carcass. */
function getOuterSpan(module, side, offsetMm, widthMm) {
  const minX = side === 'left' ? -offsetMm - widthMm : module.widthMm + offsetMm;
  return { minX, maxX: minX + widthMm };
}

function buildCover(module, side) {
  const { frontThicknessMm, support, supportHeightMm } = module.constructionOptions;
  const key = `${side}Cover`;
  const box = {
    ...getOuterSpan(module, side, 0, getFrontThicknessMm(module, key)),
    minY: support === 'none' ? 0 : -supportHeightMm,
    maxY: module.heightMm,
    minZ: 0,
    maxZ: module.depthMm + frontThicknessMm,
  };
  const bandedEdges = ['right', 'top', 'bottom'];
  return { key, type: 'cover', plane: 'side', material: 'front', box, bandedEdges };
}

function buildFiller(module, side) {
  const options = module.constructionOptions;
  const key = `${side}Filler`;
  const coverMm = module[`${side}Cover`] ? getFrontThicknessMm(module, `${side}Cover`) : 0;
  const box = {
    ...getOuterSpan(module, side, coverMm, options[`${side}FillerMm`]),
    minY: options.support === 'plinth' ? -options.supportHeightMm : 0,
    maxY: module.heightMm,
    minZ: module.depthMm,
    maxZ: module.depthMm + getFrontThicknessMm(module, key),
  };
  // The outer edge stays bare, to be scribed to the wall.
  const bandedEdges = [side === 'left' ? 'right' : 'left', 'top', 'bottom'];
  return { key, type: 'filler', plane: 'front', material: 'front', box, bandedEdges };
}

/** Returns the covers and, outside them, the fillers. */
export function buildCovers(module) {
  return ['left', 'right'].flatMap((side) => [
    ...(module[`${side}Cover`] ? [buildCover(module, side)] : []),
    ...(module.constructionOptions[`${side}FillerMm`] > 0 ? [buildFiller(module, side)] : []),
  ]);
}
