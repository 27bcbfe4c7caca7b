import { z } from 'zod';
import { BOARD_FINISHES, GLAZING_FINISHES } from '../../constants/materials';
import { EDGES, PLANE_AXES } from '../furniture/partGeometry';
import { partDecorSchema } from './decor';

export const motionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hinge'), edge: z.enum(EDGES) }),
  // travelMm is signed, along the module's axis.
  z.object({ type: z.literal('slide'), axis: z.enum(['x', 'z']), travelMm: z.int() }),
]);

export const HARDWARE_TYPES = [
  'hinge',
  'slide',
  'handle',
  'foot',
  'shelfPin',
  'shelfBracket',
  'flapStay',
  'rod',
  'rodSupport',
  'slidingKit',
  'slidingTrack',
  'straightener',
  'doorFrame',
  'dishRack',
];

export const hardwareItemsSchema = z.array(
  z.object({ type: z.enum(HARDWARE_TYPES), lengthMm: z.int().optional(), qty: z.int().positive() }),
);

// In the order of the part table: carcass, interior, fronts, then outer panels.
const TYPES_BY_ROLE = {
  side: ['side'],
  divider: ['divider', 'upright', 'spacer'],
  bottom: ['bottom'],
  top: ['top'],
  stretcher: ['stretcher', 'hangingRail', 'modestyPanel'],
  back: ['back'],
  shelf: ['shelf', 'fixedShelf', 'floatingShelf'],
  shoeShelf: ['shoeShelf'],
  dishShelf: ['dishShelf'],
  hanger: ['hanger'],
  drawerBox: ['drawerSide', 'drawerEnd', 'rackUpright'],
  drawerBottom: ['drawerBottom', 'tray'],
  rail: ['rail'],
  door: ['door', 'flapDoor', 'slidingDoor'],
  drawerFront: ['drawerFront'],
  cover: ['cover', 'panel', 'board'],
  filler: ['filler', 'blindPanel', 'fixedPanel', 'spacerStrip'],
  plinth: ['plinth', 'crossMember'],
  batten: ['batten'],
  slat: ['slat'],
  foot: ['foot'],
  // Added by the joiner. Only a positioned one is drawn.
  custom: ['custom', 'positionedCustom'],
};

export const PART_ROLES = Object.keys(TYPES_BY_ROLE);
export const ROLES_BY_TYPE = Object.fromEntries(
  PART_ROLES.flatMap((role) => TYPES_BY_ROLE[role].map((type) => [type, role])),
);

export const partSchema = z.object({
  // Unique in the module. It ties the part to its override through every rebuild.
  key: z.string(),
  // Its title in the module, as a path of names with optional numbers: bay2.drawer1.front.
  label: z.string(),
  // What a joiner calls it. Identical parts share a type.
  type: z.enum(Object.keys(ROLES_BY_TYPE)),
  role: z.enum(PART_ROLES),
  // The joiner's name for a custom part.
  name: z.string().nullable(),
  // Finished sizes, banding included.
  widthMm: z.int().positive(),
  heightMm: z.int().positive(),
  thicknessMm: z.int().positive(),
  // The minimum corner of the closed part, in module coordinates.
  xMm: z.int(),
  yMm: z.int(),
  zMm: z.int(),
  // PLANE_AXES gives the module axis along which each size runs.
  plane: z.enum(Object.keys(PLANE_AXES)),
  finish: z.enum([...BOARD_FINISHES, ...GLAZING_FINISHES, 'metal']),
  // Always of the part's finish.
  decor: partDecorSchema.nullable(),
  // A mirror of the same size is glued on the outer face. thicknessMm excludes it.
  hasMirror: z.boolean(),
  // Glued up from two blanks of half thicknessMm.
  isDoubled: z.boolean(),
  // The joiner's count for a hinged door. null follows its size.
  hingeCount: z.int().positive().nullable(),
  bandEdges: z.record(z.enum(EDGES), z.boolean()),
  // A locked part lies with grainAxis along the length of the sheet.
  grainLocked: z.boolean(),
  grainAxis: z.enum(['width', 'height']),
  qty: z.int().positive(),
  // Parts with the same groupKey open together, by the motion of their front.
  groupKey: z.string().nullable(),
  motion: motionSchema.nullable(),
  // The edge that has a handle groove.
  grooveEdge: z.enum(EDGES).nullable(),
  hardwareItems: hardwareItemsSchema,
});
