import {
  createDrawers,
  createShelves,
  createSplit,
  createZone,
} from '../../lib/furniture/zones/zoneTree';
import { SAMPLE_DECORS } from './workshop';

function stackZones(...zoneFields) {
  return createZone({ split: createSplit('y', zoneFields.map(createZone), { styles: ['plain'] }) });
}

const BAYS = [
  stackZones({ sizeMm: 400 }, { contents: { type: 'hanger', count: 2 } }),
  stackZones(
    { sizeMm: 400 },
    { contents: { type: 'hanger', count: 1 } },
    { sizeMm: 540, contents: createDrawers(3, { isInset: true }) },
  ),
  stackZones(
    { contents: createShelves(3) },
    { sizeMm: 885, contents: { ...createShelves(3), style: 'shoe' } },
  ),
];
const ROOT_ZONE = createZone({
  front: { type: 'sliding', count: null },
  split: createSplit('x', BAYS),
});

export function describeWardrobe({ wardrobe: texts, labels }) {
  return {
    client: {
      id: '5a3c1e00-0000-4000-8000-000000000002',
      name: 'Edifício Aurora 42',
      phone: '(11) 90000-0102',
      address: 'Rua da Aurora, 900',
      city: 'São Paulo',
      notes: texts.clientNotes,
    },
    projectName: texts.name,
    notes: [
      {
        title: texts.wallNote,
        imageName: 'recess',
        dimensions: [
          { label: labels.width, valueMm: 2694, line: [-1175, -800, 1175, -800] },
          { label: labels.ceiling, valueMm: 2700, line: [-700, -1205, -700, 1150] },
          { label: labels.depth, valueMm: 650, line: [1175, 600, 1425, 740] },
        ],
      },
    ],
    rooms: [
      {
        size: { widthMm: 2694, depthMm: null, heightMm: 2700 },
        modules: [
          {
            presetKey: 'slidingWardrobe',
            fillsGap: true,
            size: { heightMm: 2550 },
            rootZone: ROOT_ZONE,
            options: {
              frontFinish: 'woodgrain',
              frontDecor: SAMPLE_DECORS.oak,
            },
          },
        ],
      },
    ],
    quotes: [
      { labourCentsByRoom: [260000], status: 'sent' },
      {
        labourCentsByRoom: [280000],
        status: 'accepted',
        changedOptions: { drawerCount: 5 },
      },
    ],
    schedule: { startInDays: 0, deliveryInDays: 4 },
    appointments: [{ type: 'delivery', inDays: 4, hour: 8, leadMin: 1440 }],
  };
}
