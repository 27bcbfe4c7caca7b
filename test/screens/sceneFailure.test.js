import { act, screen } from '@testing-library/react-native';
import { buildTestDesign, OPEN_ROOM } from '../support/buildDesigns';
import { layOutCanvas } from '../support/canvasActions';
import { dragWidth, openDesignEditor, selectModule } from '../support/designActions';
import { pressTab } from '../support/userActions';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('edits the design in the front view after the 3D view has failed', async () => {
  const { readStoredDesign } = await openDesignEditor(buildTestDesign(OPEN_ROOM, [{}]));
  await pressTab('3D');
  await layOutCanvas('3D view');
  // The preset's GLView never creates a context.
  await act(() => jest.advanceTimersByTimeAsync(10000));
  expect(screen.getByText('The 3D view could not open')).toBeOnTheScreen();

  await pressTab('Front');
  await layOutCanvas('Front view of the wall');
  await selectModule('1 Base cabinet');
  await dragWidth({ fromMm: 600, toMm: 800 });

  expect((await readStoredDesign()).modules[0].widthMm).toBe(800);
});
