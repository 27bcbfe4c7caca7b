import { screen } from '@testing-library/react-native';
import { buildTestDesign, OPEN_ROOM } from '../support/buildDesigns';
import { dragWidth, openDesignEditor, selectModule } from '../support/designActions';
import { pressButton } from '../support/userActions';

test('one undo reverts the whole drag of a base from 600 to 800', async () => {
  const { readStoredDesign } = await openDesignEditor(
    buildTestDesign(OPEN_ROOM, [{ widthMm: 600 }]),
  );
  await selectModule('1 Base cabinet');

  await dragWidth({ fromMm: 600, toMm: 800 });
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('800');
  expect((await readStoredDesign()).modules[0].widthMm).toBe(800);

  await pressButton('Undo');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('600');
  expect((await readStoredDesign()).modules[0].widthMm).toBe(600);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
