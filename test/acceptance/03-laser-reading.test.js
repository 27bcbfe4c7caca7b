import { screen } from '@testing-library/react-native';
import { openNote, pairMeter, sendReading } from '../support/noteActions';
import { pressButton } from '../support/userActions';

test('fills the active dimension with 1235 mm when the meter sends 1234.6 mm', async () => {
  const { meter, getStoredNote } = await openNote({ dimensions: [{}] });
  await pairMeter();
  await pressButton('Next dimension');

  await sendReading(meter, 1234.6);

  expect(screen.getByText('1235 mm')).toBeOnTheScreen();
  expect(screen.getByText('Value · laser')).toBeOnTheScreen();
  expect((await getStoredNote()).dimensions).toMatchObject([{ valueMm: 1235, source: 'laser' }]);
});
