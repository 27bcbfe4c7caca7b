import { screen } from '@testing-library/react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressTab } from '../support/userActions';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function isBackSwipeEnabled() {
  return screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled;
}

describe('a bottom sheet over a stack screen', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Add client');
    await fillField('Name', 'Ana');
    await pressButton('Cancel');
  });

  test.each(['Name', 'Save', 'Back'])('hides the control %s from TalkBack', (label) => {
    expect(screen.getByLabelText(label, INCLUDE_HIDDEN)).toHaveProp(
      'importantForAccessibility',
      'no-hide-descendants',
    );
  });

  test('disables the back swipe', () => {
    expect(isBackSwipeEnabled()).toBe(false);
  });

  test('restores the back swipe when it closes', async () => {
    await pressButton('Keep editing');

    expect(isBackSwipeEnabled()).toBe(true);
  });
});

test('a bottom sheet in one tab leaves the other tabs accessible', async () => {
  await renderApp();
  await pressTab('Projects');
  await pressButton('Add project');

  await pressTab('Clients');

  expect(screen.getByText('No clients yet')).toBeOnTheScreen();
});
