import clamp from 'lodash/clamp';
import { getMaxYMm, getResizeDirection, PLANE_AXES } from './partGeometry';

// A custom part has no position in the module, and its override gives its size.
export const CUSTOM_DRAFT = {
  role: 'custom',
  plane: 'front',
  box: { minX: 0, maxX: 1, minY: 0, maxY: 1, minZ: 0, maxZ: 1 },
};

function getSurface(options, material) {
  if (material === 'metal') return { finish: 'metal', decorName: null };
  return material === 'front'
    ? { finish: options.frontFinish, decorName: options.frontDecorName }
    : { finish: options.carcassFinish, decorName: options.carcassDecorName };
}

/** Returns the part that draft describes (see builders/drafts.js), before any override. */
export function createPart(module, draft) {
  const { box, plane, bandedEdges = [] } = draft;
  const { finish, decorName } = getSurface(module.constructionOptions, draft.material);
  const size = { x: box.maxX - box.minX, y: box.maxY - box.minY, z: box.maxZ - box.minZ };
  const axes = PLANE_AXES[plane];
  return {
    key: draft.key,
    role: draft.role,
    name: null,
    widthMm: size[axes.width],
    heightMm: size[axes.height],
    thicknessMm: size[axes.thickness],
    xMm: box.minX,
    yMm: box.minY,
    zMm: box.minZ,
    plane,
    finish,
    decorName,
    grainLocked: finish === 'woodgrain',
    grainAxis: draft.grainAxis ?? (plane === 'horizontal' ? 'width' : 'height'),
    bandEdges: {
      top: bandedEdges.includes('top'),
      right: bandedEdges.includes('right'),
      bottom: bandedEdges.includes('bottom'),
      left: bandedEdges.includes('left'),
    },
    qty: 1,
    groupKey: draft.groupKey ?? null,
    motion: draft.motion ?? null,
    grooveEdge: draft.grooveEdge ?? null,
    hardwareItems: draft.hardwareItems ?? [],
  };
}

/** Returns part with the fields that the joiner edited. */
export function applyOverride(module, part) {
  const override = module.partOverrides[part.key];
  if (!override) return part;
  const { isRemoved, ...fields } = override;
  const hasOtherFinish = fields.finish !== undefined && fields.finish !== part.finish;
  const editedPart = {
    ...part,
    ...(hasOtherFinish && { decorName: null, grainLocked: fields.finish === 'woodgrain' }),
    ...fields,
  };
  if (getResizeDirection(part, 'x') < 0) editedPart.xMm += part.widthMm - editedPart.widthMm;
  if (getResizeDirection(part, 'y') < 0) editedPart.yMm += part.heightMm - editedPart.heightMm;
  if ('yMm' in fields) editedPart.yMm = clamp(fields.yMm, 0, getMaxYMm(module, editedPart));
  return editedPart;
}
