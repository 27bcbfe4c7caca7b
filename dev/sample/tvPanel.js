import {
  createDrawers,
  createShelves,
  createSplit,
  createZone,
} from '../../lib/furniture/zones/zoneTree';
import { SAMPLE_DECORS } from './workshop';

const LOW_UNIT_ZONE = createZone({
  split: createSplit(
    'x',
    [createDrawers(1), createShelves(1), createDrawers(1)].map((contents) =>
      createZone({ contents }),
    ),
  ),
});
const LOW_UNIT_OPTIONS = {
  handleStyle: 'groove',
  frontFinish: 'coloured',
  frontDecor: SAMPLE_DECORS.graphite,
  carcassFinish: 'coloured',
  carcassDecor: SAMPLE_DECORS.graphite,
  carcassThicknessMm: 18,
};

export function describeTvPanel({ tvPanel: texts, labels }) {
  return {
    client: {
      id: '5a3c1e00-0000-4000-8000-000000000003',
      name: 'Pousada Jatobá',
      phone: '(15) 90000-0103',
      address: 'Estrada do Jatobá, km 4',
      city: 'Sorocaba',
    },
    projectName: texts.name,
    notes: [
      {
        title: texts.wallNote,
        imageName: 'tvWall',
        dimensions: [
          { label: labels.width, valueMm: 3200, line: [-1460, -900, 1460, -900] },
          { label: labels.ceiling, valueMm: 2600, line: [1000, -1220, 1000, 1150] },
          { label: labels.socketHeight, valueMm: 1200, line: [-200, 55, -200, 1150] },
        ],
      },
    ],
    rooms: [
      {
        size: { widthMm: 3200, depthMm: null, heightMm: 2600 },
        modules: [
          {
            presetKey: 'slattedPanel',
            size: { heightMm: 2400 },
            options: { frontFinish: 'woodgrain', frontDecor: SAMPLE_DECORS.freijo },
            position: { alongWallMm: 700, aboveFloorMm: 0 },
          },
          {
            presetKey: 'lowUnit',
            side: 'front',
            rootZone: LOW_UNIT_ZONE,
            options: LOW_UNIT_OPTIONS,
          },
        ],
      },
    ],
    quotes: [{ labourCentsByRoom: [180000], status: 'sent' }],
    schedule: { startInDays: 7, deliveryInDays: 21 },
    appointments: [{ type: 'visit', inDays: 2, hour: 15, leadMin: 120 }],
  };
}
