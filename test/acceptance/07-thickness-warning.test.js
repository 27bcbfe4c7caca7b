import { screen } from '@testing-library/react-native';
import { openModuleTool } from '../support/furnitureActions';
import { buildTestModule } from '../support/seedRecords';
import { fillField, pressButton } from '../support/userActions';

async function typeSideThickness(text) {
  const editor = await openModuleTool({
    modules: [buildTestModule('base')],
    moduleName: '1 Base cabinet',
    toolLabel: 'Parts',
  });
  await pressButton(/^Right side/);
  await fillField('Thickness', text);
  return editor;
}

test('a side set to 25 mm shows a warning', async () => {
  await typeSideThickness('25');

  expect(screen.getByText('25 mm is not a standard thickness (15, 18).')).toBeOnTheScreen();
});

test('a side set to 25 mm stays 25 mm', async () => {
  const { readStoredModules } = await typeSideThickness('25');

  await pressButton('Save');

  const [base] = await readStoredModules();
  expect(base.parts).toContainEqual(expect.objectContaining({ key: 'rightSide', thicknessMm: 25 }));
});
