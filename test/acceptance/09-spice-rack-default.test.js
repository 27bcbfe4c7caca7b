import { screen } from '@testing-library/react-native';
import { openDesignEditor } from '../support/designActions';
import { fillField, pressButton } from '../support/userActions';

async function openNewSpiceRackOptions() {
  const editor = await openDesignEditor({ modules: [] });
  await pressButton('Add module');
  await pressButton('Spice rack');
  await pressButton('Options');
  return editor;
}

test('a new spice rack has a rail clearance of 15', async () => {
  await openNewSpiceRackOptions();

  expect(screen.getByLabelText('Rail clearance')).toHaveDisplayValue('15');
});

test('a rail clearance of 0 leaves the parts of the cut list identical', async () => {
  const { readStoredDesign } = await openNewSpiceRackOptions();
  const [rackBefore] = (await readStoredDesign()).modules;

  await fillField('Rail clearance', '0');
  await pressButton('Save');

  expect((await readStoredDesign()).modules).toEqual([{ ...rackBefore, railClearanceMm: 0 }]);
});
