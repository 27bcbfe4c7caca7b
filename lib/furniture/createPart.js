import clamp from 'lodash/clamp';
import { DOUBLED_THICKNESSES_MM } from '../../constants/materials';
import { getDecorOfFinish } from '../materials/decors';
import { isBoard, isGlazing } from '../materials/surfaces';
import { ROLES_BY_TYPE } from '../records/part';
import { getMaxYMm, getResizeDirection, PLANE_AXES } from './partGeometry';

const NO_BAND_EDGES = { top: false, right: false, bottom: false, left: false };

function createBandEdges(edges) {
  if (!edges) return NO_BAND_EDGES;
  return {
    top: edges.includes('top'),
    right: edges.includes('right'),
    bottom: edges.includes('bottom'),
    left: edges.includes('left'),
  };
}

/** Returns the { finish, decor } that the module's options give spec. */
function getSurface(options, { material }, role) {
  if (material === 'metal') return { finish: 'metal', decor: null };
  if (role === 'door' && options.frontStyle === 'glass') return { finish: 'glass', decor: null };
  return material === 'front'
    ? { finish: options.frontFinish, decor: options.frontDecor }
    : { finish: options.carcassFinish, decor: options.carcassDecor };
}

/** Returns the part that spec describes (see builders/partSpecs.js), before any override. */
export function createPart(module, spec) {
  const { box, plane } = spec;
  const role = ROLES_BY_TYPE[spec.type];
  const { finish, decor } = getSurface(module.constructionOptions, spec, role);
  const size = { x: box.maxX - box.minX, y: box.maxY - box.minY, z: box.maxZ - box.minZ };
  const axes = PLANE_AXES[plane];
  return {
    key: spec.key,
    label: spec.label ?? spec.key,
    type: spec.type,
    role,
    name: null,
    widthMm: size[axes.width],
    heightMm: size[axes.height],
    thicknessMm: size[axes.thickness],
    xMm: box.minX,
    yMm: box.minY,
    zMm: box.minZ,
    plane,
    finish,
    decor,
    hasMirror: role === 'door' && module.constructionOptions.frontStyle === 'mirror',
    isDoubled: spec.isDoubled ?? false,
    hingeCount: null,
    grainLocked: finish === 'woodgrain',
    grainAxis: spec.grainAxis ?? (plane === 'horizontal' ? 'width' : 'height'),
    bandEdges: createBandEdges(spec.bandedEdges),
    qty: 1,
    groupKey: spec.groupKey ?? null,
    motion: spec.motion ?? null,
    grooveEdge: spec.grooveEdge ?? null,
    hardwareItems: spec.hardwareItems ?? [],
  };
}

/** Returns the spec of an added part. Its override gives its size and, with a plane, its position. */
export function createCustomSpec(key, { plane } = {}) {
  const box = { minX: 0, maxX: 1, minY: 0, maxY: 1, minZ: 0, maxZ: 1 };
  return { key, type: plane ? 'positionedCustom' : 'custom', plane: plane ?? 'front', box };
}

/** Returns part with the fields that the joiner edited. */
export function applyOverride(module, part) {
  const override = module.partOverrides[part.key];
  if (!override) return part;
  const { isRemoved, ...fields } = override;
  // An edited decor keeps its own finish when the module's finish changes.
  const finish = fields.finish ?? fields.decor?.finish ?? part.finish;
  const editedPart = {
    ...part,
    ...(finish !== part.finish && { finish, grainLocked: finish === 'woodgrain' }),
    ...fields,
  };
  if (getResizeDirection(part, 'x') < 0) editedPart.xMm += part.widthMm - editedPart.widthMm;
  if (getResizeDirection(part, 'y') < 0) editedPart.yMm += part.heightMm - editedPart.heightMm;
  if ('yMm' in fields && part.role !== 'custom') {
    editedPart.yMm = clamp(fields.yMm, 0, getMaxYMm(module, editedPart));
  }
  return editedPart;
}

export function canBeDoubled(part) {
  return isBoard(part) && DOUBLED_THICKNESSES_MM.includes(part.thicknessMm);
}

/** Returns part without what its final finish and thickness rule out. */
export function applyMaterialRules(part) {
  const decor = getDecorOfFinish(part.decor, part.finish);
  const isDoubled = part.isDoubled && canBeDoubled(part);
  if (isGlazing(part)) {
    const clearedFields = { hasMirror: false, grainLocked: false, grooveEdge: null };
    return { ...part, ...clearedFields, decor, isDoubled, bandEdges: NO_BAND_EDGES };
  }
  return decor === part.decor && isDoubled === part.isDoubled
    ? part
    : { ...part, decor, isDoubled };
}

export function applyEdits(module, part) {
  return applyMaterialRules(applyOverride(module, part));
}
