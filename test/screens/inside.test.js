import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { updateSettings } from '../../repositories/settings';
import { insertRow } from '../../repositories/sql';
import { findPart } from '../lib/furniture/support/inspectParts';
import { fireGesture, layOutCanvas } from '../support/canvasActions';
import { findCanvasPoint, openDesignEditor, openModuleTool } from '../support/designActions';
import { buildTestModule } from '../support/seedRecords';
import { fillField, pressButton, pressTab, startTouch } from '../support/userActions';

/** Opens the Inside editor of a 2400 mm wardrobe. It starts on the hanging space of bay 2. */
async function openWardrobeInside() {
  const { readStoredModules } = await openModuleTool({
    modules: [buildTestModule('wardrobe', { xMm: 18, widthMm: 2400 })],
    moduleName: '1 Wardrobe',
    toolLabel: 'Inside',
  });
  await layOutCanvas('Inside of the module');
  return async (label) => findPart((await readStoredModules())[0], label);
}

test('a shelf is typed by its height from the floor', async () => {
  const readStoredPart = await openWardrobeInside();

  await fillField('Shelf above', '1750');

  expect(await readStoredPart('bay2.shelf1')).toMatchObject({ yMm: 1650 });
});

test('a height that leaves no space names the cause and keeps the text', async () => {
  await openWardrobeInside();

  await fillField('Height', '500');

  expect(screen.getByRole('alert')).toHaveTextContent('Each hanger needs 600 mm of height.');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('500');
});

test('a dragged divider is one undo step of the design', async () => {
  const readStoredPart = await openWardrobeInside();
  const { x, y } = await findCanvasPoint('Drag the right divider');
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
  await fireGesture(
    'drag',
    states.map((state, index) => ({ state, x: x + 10 * index, y })),
  );
  expect((await readStoredPart('divider2')).xMm).toBeGreaterThan(1590);

  await pressButton('Back');
  await pressTab('Plan');
  await pressButton('Undo');

  expect(await readStoredPart('divider2')).toMatchObject({ xMm: 1590 });
});

test('a double tap on Divide does not also divide the resulting front', async () => {
  await openWardrobeInside();
  await pressTab('Fronts');
  await pressButton('Extend left');

  for (const timestamp of [0, 150]) {
    startTouch({ timestamp });
    await pressButton('Divide');
  }

  // A second division would have left each space of the bay with its own front.
  expect(screen.getByRole('button', { name: 'Divide' })).toBeEnabled();
});

test('a renamed module is saved as a template, which the palette adds', async () => {
  const { readStoredModules } = await openModuleTool({
    modules: [buildTestModule('base', { widthMm: 450 })],
    moduleName: '1 Base cabinet',
    toolLabel: 'More',
  });
  await pressButton('Rename');
  await fillField('Name', ' Bar ');
  await pressButton('Save');
  await pressButton('More');
  await pressButton('Save as template');
  await pressButton('Save');

  await pressButton('Add');
  await pressButton('Bar');

  expect(await readStoredModules()).toMatchObject(Array(2).fill({ name: 'Bar', widthMm: 450 }));
});

test('with a 36 mm carcass, the palette opens and marks what cannot be built', async () => {
  await openDesignEditor({ modules: [] }, ({ database }) =>
    database.runTransaction(updateSettings, { constructionDefaults: { carcassThicknessMm: 36 } }),
  );

  await pressButton('Add module');

  expect(screen.getByRole('button', { name: /Spice rack/ })).toHaveTextContent(/Does not fit/);
  expect(screen.getByRole('button', { name: 'Base cabinet' })).toHaveTextContent('Base cabinet');
});

test('a damaged template is refused with its cause', async () => {
  await openDesignEditor({ modules: [] }, ({ database }) =>
    database.runTransaction(insertRow, 'moduleTemplates', {
      id: 'a',
      name: 'Bar',
      moduleJson: '{',
    }),
  );
  await pressButton('Add module');

  await pressButton(/^Bar/);

  expect(screen.getByRole('alert')).toHaveTextContent(/^This template cannot be read/);
});
