import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getSettings } from '../../repositories/settings';
import { findPart } from '../lib/furniture/support/inspectParts';
import { fireGesture, layOutCanvas } from '../support/canvasActions';
import { findCanvasPoint, openModuleTool } from '../support/designActions';
import { buildTestModule } from '../support/seedRecords';
import { fillField, pressButton, pressControl, pressTab } from '../support/userActions';

const SHALLOW_SHELF = { [findPart(buildTestModule('base'), 'shelf1').key]: { heightMm: 300 } };

async function openBaseParts(partOverrides = {}) {
  const { services, readStoredModules } = await openModuleTool({
    modules: [buildTestModule('base', { partOverrides })],
    moduleName: '1 Base cabinet',
    toolLabel: 'Parts',
  });
  return {
    services,
    readStoredPart: async (label) => findPart((await readStoredModules())[0], label),
  };
}

test("stores a shelf's height from the floor, finish, decor and banding", async () => {
  const { readStoredPart } = await openBaseParts();

  await pressButton(/^Shelf 1/);
  await fillField('Mounting height', '40 cm');
  await pressControl('radio', 'Woodgrain');
  await pressControl('radio', 'Walnut');
  await pressControl('checkbox', 'Back');
  await pressButton('Save');

  expect(await readStoredPart('shelf1')).toMatchObject({
    yMm: 250,
    finish: 'woodgrain',
    decor: { id: 'walnut' },
    grainLocked: true,
    bandEdges: { top: true, right: false, bottom: true, left: false },
  });
});

test('warns about a collision while a size is typed', async () => {
  await openBaseParts();

  await pressButton(/^Shelf 1/);
  await fillField('Width', '580');

  expect(screen.getByText('Parts collide: Shelf and Side.')).toBeOnTheScreen();
});

test('adds a typed thickness to the standard list', async () => {
  const { services } = await openBaseParts();

  await pressButton(/^Left side/);
  await fillField('Thickness', '9');
  await pressButton('Make standard');

  expect((await services.database.runQuery(getSettings)).standardThicknesses).toEqual([9, 15, 18]);
});

test('an undo updates the open bottom sheet and keeps the typed text', async () => {
  await openBaseParts();
  await pressButton(/^Shelf 1/);
  await fillField('Width', '500');
  await pressButton('Save');
  await pressButton('Parts');
  await pressButton(/^Shelf 1/);
  await fillField('Thickness', '18');

  await pressButton('Undo');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('569');
  expect(screen.getByLabelText('Thickness')).toHaveDisplayValue('18');
});

test("Cancel discards a drag of the part's handle", async () => {
  const { readStoredPart } = await openBaseParts();
  await pressButton(/^Door 1/);
  // A new canvas starts at the close-up, which Jest's animated styles would not follow.
  await pressTab('Plan');
  await pressTab('Front');
  await layOutCanvas('Front view of the wall');
  const { x, y } = await findCanvasPoint('Right handle');
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
  await fireGesture(
    'drag',
    states.map((state, index) => ({ state, x: x - 20 * index, y })),
  );
  expect((await readStoredPart('door1')).widthMm).toBeLessThan(597);

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await readStoredPart('door1')).toMatchObject({ widthMm: 597 });
});

test('marks an edited part in the list', async () => {
  await openBaseParts(SHALLOW_SHELF);

  expect(screen.getByRole('button', { name: /Edited/ })).toHaveTextContent(/^Shelf 1/);
});

test('resets an edited part', async () => {
  const { readStoredPart } = await openBaseParts(SHALLOW_SHELF);

  await pressButton(/^Shelf 1/);
  await pressButton('Reset part');

  expect(await readStoredPart('shelf1')).toMatchObject({ heightMm: 509 });
});

test('removes a part', async () => {
  const { readStoredPart } = await openBaseParts();

  await pressButton(/^Foot 1/);
  await pressButton('Remove part');

  expect(await readStoredPart('foot1')).toBeUndefined();
});

test('restores a removed part', async () => {
  const { readStoredPart } = await openBaseParts({ back: { isRemoved: true } });

  await pressButton(/Restore/);

  expect(await readStoredPart('back')).toMatchObject({ widthMm: 584 });
});

test('adds a named custom part at a height from the floor', async () => {
  const { readStoredPart } = await openBaseParts();

  await pressButton('Add part');
  await fillField('Name', 'Worktop');
  await fillField('Width', '2 m');
  await fillField('Height', '600');
  await pressControl('radio', 'Flat');
  await fillField('From the floor', '870');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Worktop/ })).toHaveTextContent(/2000 × 600 × 15/);
  expect(await readStoredPart('custom1')).toMatchObject({ plane: 'horizontal', yMm: 720 });
});
