import { SAMPLE_DECORS } from './workshop';

const EMPTY_BAY = { hangerCount: 0, shelfCount: 0, drawerCount: 0, shoeShelfCount: 0 };
const SHIRT_BAY = { ...EMPTY_BAY, hangerCount: 2, shelfCount: 1 };
const DRAWER_BAY = { ...EMPTY_BAY, hangerCount: 1, shelfCount: 1, drawerCount: 3 };
const SHOE_BAY = { ...EMPTY_BAY, shelfCount: 3, shoeShelfCount: 4 };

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
    room: { widthMm: 2694, depthMm: null, heightMm: 2700 },
    modules: [
      {
        presetKey: 'slidingWardrobe',
        fillsGap: true,
        size: { heightMm: 2550 },
        options: {
          bays: [SHIRT_BAY, DRAWER_BAY, SHOE_BAY],
          frontFinish: 'woodgrain',
          frontDecor: SAMPLE_DECORS.oak,
        },
      },
    ],
    quotes: [
      { labourCents: 260000, status: 'sent' },
      {
        labourCents: 280000,
        status: 'accepted',
        changedOptions: { bays: [SHIRT_BAY, { ...DRAWER_BAY, drawerCount: 5 }, SHOE_BAY] },
      },
    ],
    schedule: { startInDays: 0, deliveryInDays: 4 },
    appointments: [{ type: 'delivery', inDays: 4, hour: 8, leadMin: 1440 }],
  };
}
