import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import BottomSheet from '../../components/common/BottomSheet';
import { createI18n } from '../../locales';

test("a docked bottom sheet takes the keyboard's final height while the keyboard is still rising", async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  useReanimatedKeyboardAnimation.mockReturnValue({ height: { get: () => -40 } });

  render(
    <I18nextProvider i18n={createI18n('en')}>
      <NavigationContainer>
        <BottomSheet isDocked title="Edit part" />
      </NavigationContainer>
    </I18nextProvider>,
  );
  await screen.findByText('Edit part');

  const [, spacer] = screen.toJSON();
  expect(StyleSheet.flatten(spacer.props.style).height).toBe(300);
});
