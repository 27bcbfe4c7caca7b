import { constructionOptionsSchema, VARIANTS_BY_KIND } from './schemas';

const ON_FEET = { heightMm: 720, depthMm: 550, yMm: 150, options: { support: 'feet' } };
const COVERED = { leftCover: true, rightCover: true };

const KIND_DEFAULTS = {
  base: { ...ON_FEET, widthMm: 600 },
  drawerBank: { ...ON_FEET, widthMm: 500 },
  spiceRack: { ...ON_FEET, widthMm: 200, railClearanceMm: 15 },
  wall: {
    widthMm: 800,
    heightMm: 700,
    depthMm: 350,
    yMm: 1500,
    options: { adjoiningDepthMm: 350 },
  },
  tower: {
    ...COVERED,
    widthMm: 700,
    heightMm: 2050,
    depthMm: 600,
    yMm: 150,
    options: { support: 'feet', drawerCount: 2 },
  },
  wardrobe: {
    ...COVERED,
    widthMm: 1800,
    heightMm: 2400,
    depthMm: 580,
    yMm: 100,
    options: { support: 'plinth', supportHeightMm: 100 },
  },
  fridge: { widthMm: 900, heightMm: 2200, depthMm: 650, yMm: 0 },
  panel: { widthMm: 1800, heightMm: 1400, depthMm: 18, yMm: 600 },
};

const BASE_VARIANT_DEFAULTS = {
  sink: { widthMm: 1200 },
  cooktop: { widthMm: 800 },
  blindCorner: { widthMm: 1000 },
  low: { widthMm: 1800, heightMm: 350, depthMm: 400, yMm: 250, options: { support: 'none' } },
};

/** Returns a module, without parts, with the defaults of kind. properties override any field. */
export function createModule(kind, properties = {}) {
  const variant = properties.constructionOptions?.variant ?? VARIANTS_BY_KIND[kind][0];
  const { options, ...defaults } = {
    ...KIND_DEFAULTS[kind],
    ...(kind === 'base' && BASE_VARIANT_DEFAULTS[variant]),
  };
  const constructionOptions = constructionOptionsSchema.parse({
    ...options,
    ...properties.constructionOptions,
    variant,
  });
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
    ...defaults,
    ...(kind === 'panel' && { depthMm: constructionOptions.frontThicknessMm }),
    ...properties,
    constructionOptions,
  };
}
