// A cabinet's interior is a tree of zones. Each zone, divider, front and contents has an id, which
// starts the keys of its parts, so the parts keep their edits wherever it moves in the tree.
import { z } from 'zod';

export const COUNT_RANGES = {
  bays: { min: 1, max: 6 },
  slidingDoors: { min: 2, max: 6 },
  shelves: { min: 0, max: 25 },
  drawers: { min: 1, max: 8 },
  hanger: { min: 1, max: 2 },
  rack: { min: 2, max: 3 },
};
export const APPLIANCE_TYPES = ['oven', 'microwave', 'fridge'];
export const SHELF_STYLES = ['plain', 'shoe', 'steelDishRack', 'boardDishRack'];
export const DIVIDER_STYLES = ['fixed', 'plain', 'shoe', 'none'];

const idSchema = z.int().positive();
const optionalLengthSchema = z.int().positive().nullable();

function defineCount(name) {
  return z.int().min(COUNT_RANGES[name].min).max(COUNT_RANGES[name].max);
}

function defineNode(type, shape = {}) {
  return z.object({ id: idSchema, type: z.literal(type), ...shape });
}

// A null count follows the size of the zone.
const frontSchema = z.discriminatedUnion('type', [
  defineNode('doors', {
    count: z.literal([1, 2]).nullable(),
    // Of a single door.
    hingeSide: z.enum(['left', 'right']),
    // Where a handle groove goes. null is the edge opposite the hinges.
    grooveEdge: z.enum(['top', 'bottom']).nullable(),
  }),
  defineNode('flap', { hingeEdge: z.enum(['top', 'bottom']) }),
  defineNode('sliding', { count: defineCount('slidingDoors').nullable() }),
  defineNode('fixed'),
]);

const contentsSchema = z.discriminatedUnion('type', [
  defineNode('shelves', { count: defineCount('shelves').nullable(), style: z.enum(SHELF_STYLES) }),
  defineNode('drawers', {
    // One for each drawer, from the top, its gap included. null shares what the others leave.
    heightsMm: z
      .array(optionalLengthSchema)
      .max(COUNT_RANGES.drawers.max)
      .refine((heightsMm) => heightsMm.includes(null)),
    // Whether the fronts stand inside the carcass even when no door covers them.
    isInset: z.boolean(),
  }),
  defineNode('hanger', { count: defineCount('hanger') }),
  // A pull-out spice rack of count trays.
  defineNode('rack', { count: defineCount('rack') }),
  defineNode('kneeSpace'),
  // widthMm is that of the opening, between fillers. null is the whole zone.
  defineNode(APPLIANCE_TYPES, { widthMm: optionalLengthSchema }),
]);

const splitSchema = z
  .object({
    axis: z.enum(['x', 'y']),
    // What the children's sizeMm measures, and so what is equal among those without one.
    distribution: z.enum(['openings', 'fronts']),
    // While it is set, the number of children follows the module's width.
    maxBayWidthMm: optionalLengthSchema,
    // What stands between each two children. An upright one is always fixed.
    dividers: z.array(z.object({ id: idSchema, style: z.enum(DIVIDER_STYLES) })),
    // From the left, or from the top.
    childZones: z.array(z.lazy(() => zoneSchema)),
  })
  .refine(({ dividers, childZones }) => childZones.length === dividers.length + 1);

const zoneSchema = z.object({
  id: idSchema,
  // Along the parent's split. null shares what the sized siblings leave.
  sizeMm: optionalLengthSchema,
  // A child of the root is left out while its siblings leave it less of the module's height.
  omittedBelowMm: z.int().positive().optional(),
  // Covers this whole zone. No zone inside it has a front of its own.
  front: frontSchema.nullable(),
  split: splitSchema.nullable(),
  // null if the zone is split or empty.
  contents: contentsSchema.nullable(),
});

export const interiorSchema = z.object({
  rootZone: zoneSchema,
  // Ids are never reused.
  nextId: idSchema,
});
