import sumBy from 'lodash/sumBy';
import { editPart, removePart } from '../../../../lib/furniture/partEdits';
import { getPreset } from '../../../../lib/furniture/traits';
import { createInterior, createZone, listZones } from '../../../../lib/furniture/zones/zoneTree';
import { buildTestModule } from '../../../support/seedRecords';

/** Returns a built module with constructionOptions, and with properties as its other fields. */
export function buildWithOptions(kind, constructionOptions, properties) {
  return buildTestModule(kind, { ...properties, constructionOptions });
}

/** Returns a built module of a palette entry. properties override any field. */
export function buildPreset(presetKey, properties) {
  return buildTestModule(getPreset(presetKey).kind, { ...properties, presetKey });
}

/** Returns a built module of kind whose interior is the zone of zoneFields. */
export function buildWithZone(kind, zoneFields, properties) {
  return buildTestModule(kind, { ...properties, interior: createInterior(createZone(zoneFields)) });
}

export function findPart(module, label) {
  return module.parts.find((part) => part.label === label);
}

export function editLabelledPart(module, label, changes) {
  return editPart(module, findPart(module, label).key, changes);
}

export function removeLabelledPart(module, label) {
  return removePart(module, findPart(module, label).key);
}

/** Returns the ids of the zones whose contents or front are of type. */
export function listZoneIds(module, type) {
  return listZones(module.interior.rootZone)
    .filter(({ contents, front }) => contents?.type === type || front?.type === type)
    .map(({ id }) => id);
}

export function listRoleParts(module, role) {
  return module.parts.filter((part) => part.role === role);
}

/** Returns [widthMm, heightMm]. */
export function getSize(module, label) {
  const { widthMm, heightMm } = findPart(module, label);
  return [widthMm, heightMm];
}

export function listSizes(module, role) {
  return listRoleParts(module, role).map((part) => getSize(module, part.label));
}

export function countHardwareType({ parts }, type) {
  const items = parts.flatMap((part) => part.hardwareItems).filter((item) => item.type === type);
  return sumBy(items, 'qty');
}

/** Returns a matcher for the error that names minimumMm as the minimum of field. */
export function matchMinimum(field, minimumMm) {
  return expect.objectContaining({
    messageKey: `furniture.errors.tooSmall.${field}`,
    messageValues: { minimumMm },
  });
}
