import { screen } from '@testing-library/react-native';
import { openNote } from '../support/noteActions';
import { fillField, pressButton } from '../support/userActions';

test('shows and stores a typed value with the source manual', async () => {
  const { getStoredNote } = await openNote({ dimensions: [{}] });

  await pressButton('Next dimension');
  await fillField('Value', '2450');

  expect(screen.getByText('2450 mm')).toBeOnTheScreen();
  expect(screen.getByText('Value · manual')).toBeOnTheScreen();
  expect((await getStoredNote()).dimensions).toMatchObject([{ valueMm: 2450, source: 'manual' }]);
});
