import sumBy from 'lodash/sumBy';
import { getPreset } from '../../../../lib/furniture/traits';
import { buildTestModule } from '../../../support/seedRecords';

/** Returns a built module with constructionOptions, and with properties as its other fields. */
export function buildWithOptions(kind, constructionOptions, properties) {
  return buildTestModule(kind, { ...properties, constructionOptions });
}

/** Returns a built module of a palette entry. properties override any field. */
export function buildPreset(presetKey, properties = {}) {
  const { kind, variant } = getPreset(presetKey);
  return buildWithOptions(kind, { variant, ...properties.constructionOptions }, properties);
}

export function findPart(module, key) {
  return module.parts.find((part) => part.key === key);
}

export function listRoleParts(module, role) {
  return module.parts.filter((part) => part.role === role);
}

/** Returns [widthMm, heightMm]. */
export function getSize(module, key) {
  const { widthMm, heightMm } = findPart(module, key);
  return [widthMm, heightMm];
}

export function listSizes(module, role) {
  return listRoleParts(module, role).map((part) => getSize(module, part.key));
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
