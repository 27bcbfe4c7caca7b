import { screen } from '@testing-library/react-native';
import { buildTestDesign, OPEN_ROOM } from '../support/buildDesigns';
import { openDesignEditor, selectModule } from '../support/designActions';
import { pressButton, pressControl } from '../support/userActions';

test('a cover between two wardrobes stays until the suggestion removes it, and undo restores it', async () => {
  const { readStoredDesign } = await openDesignEditor(
    buildTestDesign(OPEN_ROOM, [{ kind: 'wardrobe' }]),
  );
  const withCover = { modules: [{ rightCover: true }, { xMm: 1818 }] };
  await selectModule('1 Wardrobe');

  await pressButton('Add');
  await pressControl('radio', 'Right');
  await pressButton('Wardrobe');
  expect(screen.getByText(/have a cover panel between them/)).toBeOnTheScreen();
  expect(await readStoredDesign()).toMatchObject(withCover);

  await pressButton('Remove');
  expect(await readStoredDesign()).toMatchObject({
    modules: [{ rightCover: false }, { xMm: 1800 }],
  });

  await pressButton('Undo removal');
  expect(await readStoredDesign()).toMatchObject(withCover);
});
