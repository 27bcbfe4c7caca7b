import { getModuleTraits } from '../../../lib/furniture/traits';
import { getSurfaceColor } from '../../../lib/materials/surfaces';
import { applyTrialSurfaces } from '../../../lib/presentation/trialDecors';
import { buildFurnishedRoom, FURNISHED_ROOMS } from '../../support/furnishedRooms';
import { listRoleParts } from '../furniture/support/inspectParts';

const { cornerKitchen, whiteKitchen } = FURNISHED_ROOMS;
const NAVY = {
  finish: 'coloured',
  decor: { id: 'navy', finish: 'coloured', name: null, color: '#34465F' },
};

function listColors(design, level, role) {
  const parts = design.modules
    .filter((module) => getModuleTraits(module).level === level)
    .flatMap((module) => listRoleParts(module, role));
  return [...new Set(parts.map(getSurfaceColor))];
}

test('gives the trial decor to the doors of its level', () => {
  expect(listColors(applyTrialSurfaces(cornerKitchen, { lower: NAVY }), 'lower', 'door')).toEqual([
    '#34465F',
  ]);
});

test('leaves the other level as designed', () => {
  expect(listColors(applyTrialSurfaces(cornerKitchen, { lower: NAVY }), 'upper', 'door')).toEqual(
    listColors(cornerKitchen, 'upper', 'door'),
  );
});

test('gives it to the carcass of a module that has no front', () => {
  const design = buildFurnishedRoom([3000, 3000], { back: [['openWall', 0]] });

  expect(listColors(applyTrialSurfaces(design, { upper: NAVY }), 'upper', 'side')).toEqual([
    '#34465F',
  ]);
});

test('returns the design itself for the decor that it already has', () => {
  expect(applyTrialSurfaces(whiteKitchen, { lower: { finish: 'white', decor: null } })).toBe(
    whiteKitchen,
  );
});

test('keeps a damaged module as it is', () => {
  const unreadableJson = { moduleColumns: { partOverridesJson: '{' }, columnsByPartKey: {} };
  const design = { ...whiteKitchen, modules: [{ ...whiteKitchen.modules[0], unreadableJson }] };

  expect(applyTrialSurfaces(design, { lower: NAVY })).toBe(design);
});
