import { createDoors, createShelves, createZone } from '../../lib/furniture/zones/zoneTree';
import { SAMPLE_DECORS } from './workshop';

const LOWER_MATERIALS = {
  frontFinish: 'coloured',
  frontDecor: SAMPLE_DECORS.sage,
  handleStyle: 'groove',
};
const UPPER_MATERIALS = { frontFinish: 'woodgrain', frontDecor: SAMPLE_DECORS.freijo };

const DISH_RACK_ZONE = createZone({
  front: createDoors('bottom'),
  contents: { ...createShelves(1), style: 'steelDishRack' },
});

const MODULES = [
  { presetKey: 'cornerBase', options: { ...LOWER_MATERIALS, support: 'plinth' } },
  { presetKey: 'sinkBase' },
  { presetKey: 'drawerBank', size: { widthMm: 482 } },
  { presetKey: 'tower', size: { widthMm: 650 }, options: { rightFillerMm: 50 } },
  { presetKey: 'spiceRack', wall: 'left' },
  { presetKey: 'cooktopBase', wall: 'left', options: { drawerCount: 1 } },
  {
    presetKey: 'fridge',
    wall: 'left',
    size: { widthMm: 914 },
    options: { rightCover: true, leftFillerMm: 50 },
  },
  { presetKey: 'cornerWall', size: { widthMm: 1000 }, options: UPPER_MATERIALS },
  { presetKey: 'wall', size: { widthMm: 1200 }, options: { doorCount: 3 } },
  { presetKey: 'wall', rootZone: DISH_RACK_ZONE },
  {
    presetKey: 'wall',
    wall: 'left',
    size: { widthMm: 382, heightMm: 700 },
    options: { leftCover: true },
    position: { aboveFloorMm: 1500 },
  },
  {
    presetKey: 'flapWall',
    wall: 'left',
    size: { heightMm: 450 },
    position: { aboveFloorMm: 1750 },
  },
];

// The walls, the doorway and the swing of the door.
const PLAN_STROKES = [
  'M1290 330L1305 -300 1296 -905 400 -892 -500 -910 -1295 -898 -1310 -100 -1292 600 -1302 1095 -300 1108 600 1090 1300 1102',
  'M1295 1040L600 1030 630 820 730 620 880 470 1080 365 1290 330',
];

export function describeKitchen({ kitchen: texts, labels }) {
  return {
    client: {
      id: '5a3c1e00-0000-4000-8000-000000000001',
      name: 'Casa Ipê',
      phone: '(19) 90000-0101',
      address: 'Alameda dos Ipês, 85',
      city: 'Campinas',
      notes: texts.clientNotes,
    },
    projectName: texts.name,
    notes: [
      {
        title: texts.wallNote,
        imageName: 'kitchen',
        dimensions: [
          { label: labels.width, valueMm: 3400, line: [-1550, -1000, 1550, -1000] },
          { label: labels.ceiling, valueMm: 2600, line: [1000, -1220, 1000, 1150] },
          { label: labels.waterOffset, valueMm: 1600, line: [-1550, 605, -90, 605] },
          { label: labels.waterHeight, valueMm: 600, line: [-90, 605, -90, 1150] },
        ],
      },
      {
        title: texts.planNote,
        strokePaths: PLAN_STROKES,
        dimensions: [
          { label: labels.width, valueMm: 3400, line: [-1300, -1150, 1300, -1150] },
          { label: labels.depth, valueMm: 2600, line: [-800, -900, -800, 1100] },
          { label: labels.doorway, valueMm: 820, line: [1550, 330, 1550, 1040] },
        ],
      },
    ],
    rooms: [{ size: { widthMm: 3400, depthMm: 2600, heightMm: 2600 }, modules: MODULES }],
    quotes: [
      {
        labourCentsByRoom: [620000],
        items: [
          {
            description: texts.ledStrip,
            quantity: 3,
            unit: 'metre',
            unitCostCents: 6500,
            hasMargin: true,
          },
        ],
        status: 'draft',
      },
    ],
    schedule: { startInDays: 14, deliveryInDays: 35 },
    appointments: [
      { type: 'measuring', inDays: -2, hour: 9, leadMin: 60 },
      { type: 'visit', inDays: 1, hour: 10, leadMin: 60 },
    ],
  };
}
