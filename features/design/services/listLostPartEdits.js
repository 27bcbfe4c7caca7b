import keyBy from 'lodash/keyBy';
import { listRemovedEditedParts } from '../../../lib/furniture/partEdits';

/** Returns the edited parts of design that nextDesign no longer has, deleted modules included. */
export function listLostPartEdits(design, nextDesign) {
  const nextModulesById = keyBy(nextDesign.modules, 'id');
  return design.modules.flatMap((module) => {
    const nextModule = nextModulesById[module.id] ?? { parts: [], partOverrides: {} };
    return nextModule.parts === module.parts ? [] : listRemovedEditedParts(module, nextModule);
  });
}
