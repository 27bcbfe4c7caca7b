import { changeOptions } from '../../lib/furniture/changeOptions';
import { editPart } from '../../lib/furniture/partEdits';
import { moveDivider } from '../../lib/furniture/zones/zoneEdits';
import { createShelves, createSplit, createZone } from '../../lib/furniture/zones/zoneTree';
import { fillWall, getDefaultFillOptions } from '../../lib/placement/fillWall';
import { addSuggestedCovers } from '../../lib/placement/fixes';
import { replaceModules } from '../../lib/placement/replaceItem';
import { listPlacementWarnings } from '../../lib/placement/warnings';
import { SAMPLE_DECORS } from './workshop';

const CEILING_MM = 2620;
const OAK_FRONTS = { frontFinish: 'woodgrain', frontDecor: SAMPLE_DECORS.oak };
const ALL_OAK = {
  ...OAK_FRONTS,
  carcassFinish: 'woodgrain',
  carcassDecor: SAMPLE_DECORS.oak,
  carcassThicknessMm: 18,
};

/** Gives a wardrobe a mirror on its first door, and the shelf of its last bay 1750 from the floor. */
function editWardrobeInterior(wardrobe) {
  const door = wardrobe.parts.find(({ role }) => role === 'door');
  const [shelf] = wardrobe.interior.rootZone.split.childZones.at(-1).split.dividers;
  return moveDivider(
    editPart(wardrobe, door.key, { hasMirror: true }),
    shelf.id,
    1750 - wardrobe.yMm,
  );
}

/** Fills the wall, in oak, with glass doors over the window. */
function furnishKitchen(emptyDesign, services) {
  const options = {
    ...getDefaultFillOptions(emptyDesign, 'back'),
    hasMicrowave: true,
    hasOverheadBoxes: true,
  };
  const whiteDesign = fillWall(emptyDesign, 'back', options, services);
  const glazedModule = whiteDesign.modules.find(({ presetKey }) => presetKey === 'wall');
  const design = replaceModules(
    whiteDesign,
    whiteDesign.modules.map((module) =>
      changeOptions(module, {
        ...OAK_FRONTS,
        frontStyle: module === glazedModule ? 'glass' : 'board',
      }),
    ),
  );
  return addSuggestedCovers(design, listPlacementWarnings(design));
}

const KITCHEN = {
  size: { widthMm: 3120, depthMm: 1850, heightMm: CEILING_MM },
  obstacles: [
    { type: 'column', heightMm: CEILING_MM },
    { type: 'window', xMm: 960, widthMm: 900, heightMm: 600 },
    { type: 'gas', xMm: 2270 },
    { type: 'stove', xMm: 1920 },
  ],
  furnishRoom: furnishKitchen,
};

const BATHROOM = {
  size: { widthMm: 1500, depthMm: 2200, heightMm: CEILING_MM },
  obstacles: [{ type: 'drain', xMm: 720 }],
  modules: [{ presetKey: 'vanity', options: ALL_OAK }, { presetKey: 'mirrorCabinet' }],
};

const BEDROOM = {
  size: { widthMm: 4000, depthMm: 3400, heightMm: CEILING_MM },
  obstacles: [{ type: 'bed', xMm: 2790, zMm: 3400, rotationDeg: 180 }],
  modules: [
    { presetKey: 'cornerWardrobe', size: { widthMm: 2400 }, options: OAK_FRONTS },
    {
      presetKey: 'wardrobe',
      wall: 'left',
      size: { widthMm: 1600 },
      editModule: editWardrobeInterior,
    },
    { presetKey: 'headboard', wall: 'front' },
    { presetKey: 'floatingNightstand', wall: 'front', options: ALL_OAK },
    { presetKey: 'floatingNightstand', wall: 'front' },
  ],
};

const BOOKCASE_ZONE = createZone({
  split: createSplit('x', [
    createZone({ sizeMm: 280, contents: createShelves(5) }),
    createZone({ contents: createShelves(4) }),
  ]),
});

const OFFICE = {
  size: { widthMm: 2800, depthMm: 2400, heightMm: CEILING_MM },
  modules: [
    { presetKey: 'desk', size: { widthMm: 1600 }, options: ALL_OAK },
    { presetKey: 'pedestal' },
    { presetKey: 'floatingShelf' },
    { presetKey: 'floatingShelf' },
    { presetKey: 'bookcase', rootZone: BOOKCASE_ZONE },
  ],
};

export function describeApartment({ apartment: texts, kitchen: { ledStrip } }) {
  return {
    client: {
      id: '5a3c1e00-0000-4000-8000-000000000005',
      name: 'Residencial Araucária 82',
      phone: '(19) 90000-0105',
      address: 'Rua das Araucárias, 410',
      city: 'Campinas',
    },
    projectName: texts.name,
    notes: [],
    rooms: [
      { ...KITCHEN, name: texts.kitchen },
      { ...BATHROOM, name: texts.bathroom },
      { ...BEDROOM, name: texts.bedroom },
      { ...OFFICE, name: texts.office },
    ],
    // A draft needs no sheet layout until it is opened, which keeps loading quick.
    quotes: [
      {
        labourCentsByRoom: [450000, 90000, 420000, 160000],
        items: [
          { description: texts.granite, quantity: 2.96, unitCostCents: 65000 },
          { description: ledStrip, quantity: 3, unitCostCents: 6500 },
        ].map((item) => ({ ...item, unit: 'metre', hasMargin: true })),
        status: 'draft',
      },
    ],
    schedule: { startInDays: 21, deliveryInDays: 60 },
    appointments: [],
  };
}
