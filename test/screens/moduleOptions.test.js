import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildPreset, findPart, listRoleParts } from '../lib/furniture/support/inspectParts';
import { openDesignEditor, openModuleTool } from '../support/designActions';
import { buildTestModule } from '../support/seedRecords';
import {
  fillField,
  pressButton,
  pressButtons,
  pressControl,
  pressTab,
} from '../support/userActions';

function openOptions(moduleName, modules, room) {
  return openModuleTool({ modules, room, moduleName, toolLabel: 'Options' });
}

test.each([
  ['This module', ['Freijó', null, null]],
  ['Lower and tall', ['Freijó', 'Freijó', null]],
  ['All modules', ['Freijó', 'Freijó', 'Freijó']],
])('a decor applied to "%s" gives two bases and a wall %j', async (scopeLabel, expectedDecors) => {
  const { readStoredModules } = await openOptions('1 Base cabinet', [
    buildTestModule('base'),
    buildTestModule('base', { number: 2, xMm: 600 }),
    buildTestModule('wall', { number: 3 }),
  ]);

  await pressTab('Materials');
  await pressControl('radio', scopeLabel);
  fireEvent.press(within(screen.getByLabelText('Front decor')).getByLabelText('New decor'));
  await fillField('Decor name', ' Freijó ');
  await pressButton('Save');

  const modules = await readStoredModules();
  expect(modules.map((module) => findPart(module, 'door1').decor?.name ?? null)).toEqual(
    expectedDecors,
  );
});

test('a new type and its counts are saved together', async () => {
  const { readStoredModules } = await openOptions('1 Base cabinet', [buildTestModule('base')]);

  await pressControl('radio', 'Sink');
  await pressControl('radio', '2');
  await pressButton('Save');

  const [sink] = await readStoredModules();
  expect(listRoleParts(sink, 'door')).toHaveLength(2);
  expect(listRoleParts(sink, 'back')).toEqual([]);
});

test('options that need a wider module name the minimum and keep the bottom sheet open', async () => {
  await openOptions('1 Base cabinet', [buildTestModule('base')]);

  await pressControl('radio', 'Blind corner');
  await pressButton('Save');

  expect(screen.getByText('With these options the minimum width is 728 mm.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Blind corner' })).toBeChecked();
});

test('a cover that the room has no space for is not stored', async () => {
  const room = { widthMm: 600, depthMm: 2000, heightMm: 2600 };
  const { readStoredModules } = await openOptions(
    '1 Base cabinet',
    [buildTestModule('base')],
    room,
  );

  await pressTab('Carcass');
  await pressControl('checkbox', 'Left cover');
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Left cover' })).toBeChecked();
  expect(await readStoredModules()).toMatchObject([{ leftCover: false }]);
});

test('a tab with an invalid field cannot be left', async () => {
  await openOptions('1 Spice rack', [buildTestModule('spiceRack')]);

  await fillField('Rail clearance', '101');
  await pressTab('Materials');

  expect(screen.getByText('The maximum is 100 mm.')).toBeOnTheScreen();
});

test('a stored null rail clearance shows as 0', async () => {
  await openOptions('1 Spice rack', [buildTestModule('spiceRack', { railClearanceMm: null })]);

  expect(screen.getByLabelText('Rail clearance')).toHaveDisplayValue('0');
});

test('saving during the preview of a joint stores the options and not the preview', async () => {
  const { readStoredDesign } = await openDesignEditor({ modules: [buildPreset('pantryTower')] });
  await pressButtons('Add module', 'Pantry tower', 'Preview', 'Options');

  await pressControl('radio', '1');
  await pressButton('Save');

  const { modules } = await readStoredDesign();
  expect(modules[0].rightCover).toBe(true);
  expect(listRoleParts(modules[1], 'door')).toHaveLength(1);
});
