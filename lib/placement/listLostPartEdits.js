import { listRemovedEditedParts } from '../furniture/partEdits';
import { indexModules } from './designModules';

/** Returns the edited parts of design that nextDesign no longer has, deleted modules included. */
export function listLostPartEdits(design, nextDesign) {
  const nextModulesById = indexModules(nextDesign.modules);
  return design.modules.flatMap((module) => {
    const nextModule = nextModulesById.get(module.id) ?? { parts: [], partOverrides: {} };
    return nextModule.parts === module.parts ? [] : listRemovedEditedParts(module, nextModule);
  });
}
