import { constructionOptionsSchema } from './schemas';

const KIND_DEFAULTS = {
  base: { widthMm: 600, heightMm: 720, depthMm: 550, yMm: 150 },
  wall: { widthMm: 800, heightMm: 700, depthMm: 350, yMm: 1500 },
  drawerBank: { widthMm: 500, heightMm: 720, depthMm: 550, yMm: 150 },
};

export const MODULE_KINDS = Object.keys(KIND_DEFAULTS);

/** Returns a module, without parts, with the defaults of kind. properties override any field. */
export function createModule(kind, properties = {}) {
  return {
    id: null,
    number: 1,
    kind,
    xMm: 0,
    zMm: 0,
    rotationDeg: 0,
    leftCover: false,
    rightCover: false,
    railClearanceMm: null,
    partOverrides: {},
    ...KIND_DEFAULTS[kind],
    ...properties,
    constructionOptions: constructionOptionsSchema.parse(properties.constructionOptions ?? {}),
  };
}
