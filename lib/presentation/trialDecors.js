// A trial decor is shown to the client, and never stored. trialSurfaces is { lower?, upper? }: the
// { finish, decor } on trial for each level of modules.
import { catchUserError } from '../../utils/UserError';
import { changeOptions } from '../furniture/changeOptions';
import { isFrontPart } from '../furniture/drawnParts';
import { getModuleTraits } from '../furniture/traits';
import { getSurfaceKey } from '../materials/surfaces';

/** Returns whether the carcass is what the client sees, or is made to match the fronts. */
function hasVisibleCarcass({ parts, constructionOptions: options }) {
  const front = { finish: options.frontFinish, decor: options.frontDecor };
  const carcass = { finish: options.carcassFinish, decor: options.carcassDecor };
  const isMatched = carcass.finish !== 'white' && getSurfaceKey(carcass) === getSurfaceKey(front);
  return isMatched || !parts.some(isFrontPart);
}

function applyTrialSurface(module, { finish, decor }) {
  const options = {
    frontFinish: finish,
    frontDecor: decor,
    ...(hasVisibleCarcass(module) && { carcassFinish: finish, carcassDecor: decor }),
  };
  // A module that refuses the decor, as a damaged one does, stays as designed.
  return catchUserError(
    () => changeOptions(module, options),
    () => module,
  );
}

/** Returns design as it would look in trialSurfaces, or design itself if that changes nothing. */
export function applyTrialSurfaces(design, trialSurfaces) {
  const modules = design.modules.map((module) => {
    const surface = trialSurfaces[getModuleTraits(module).level];
    return surface ? applyTrialSurface(module, surface) : module;
  });
  const isUnchanged = modules.every((module, index) => module === design.modules[index]);
  return isUnchanged ? design : { ...design, modules };
}
