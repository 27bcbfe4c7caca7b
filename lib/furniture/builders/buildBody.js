import { fitBays } from '../zones/automaticCounts';
import { buildCabinet } from './buildCabinet';
import { buildPanel, buildSingleBoard } from './buildPanel';
import { SpaceError } from './partSpecs';

const BUILDERS_BY_BODY = { cabinet: buildCabinet, panel: buildPanel, board: buildSingleBoard };

/** Returns the size of a module that is the thickness of its board, or null for a cabinet. */
export function getThicknessField({ body, boardPlane }) {
  if (body === 'board') return boardPlane === 'side' ? 'widthMm' : 'heightMm';
  return body === 'panel' ? 'depthMm' : null;
}

/** Returns the module size, if any, that follows the front thickness in options. */
export function getBoardSize(options) {
  const field = getThicknessField(options);
  return field && !options.hasBrackets ? { [field]: options.frontThicknessMm } : {};
}

/** Returns { module, specs }, with the module's automatic bays fitted, or else { spaceError }. */
export function buildBody(unfitted) {
  const module = unfitted.interior ? fitBays(unfitted) : unfitted;
  try {
    return { module, specs: BUILDERS_BY_BODY[module.constructionOptions.body](module) };
  } catch (error) {
    if (error instanceof SpaceError) return { spaceError: error };
    throw error;
  }
}

export function canBuild(module) {
  return !buildBody(module).spaceError;
}
