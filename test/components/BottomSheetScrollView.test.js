import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import BottomSheetScrollView from '../../components/common/BottomSheetScrollView';
import TextField from '../../components/common/TextField';
import { SPACING } from '../../constants/theme';
import { createI18n } from '../../locales';

const FIELD_Y = 200;
const FIELD_HEIGHT = 68;

// The preset replaces both native methods with jest.fn().
const { measureLayout } = View.prototype;
const { scrollTo } = ScrollView.prototype;

function resizeViewport(height) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  scrollTo.mockClear();
  measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, FIELD_Y, 288, FIELD_HEIGHT),
  );
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <BottomSheetScrollView>
        <TextField label="Width" />
      </BottomSheetScrollView>
    </I18nextProvider>,
  );
  resizeViewport(400);
  fireEvent(screen.getByLabelText('Width'), 'focus');
});

test('does not scroll while the focused field is visible', () => {
  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls to the bottom of the focused field when the viewport shrinks', () => {
  resizeViewport(120);

  const expectedY = FIELD_Y + FIELD_HEIGHT + SPACING.sm - 120;
  expect(scrollTo).toHaveBeenLastCalledWith({ y: expectedY, animated: false });
});

test('scrolls to the top of a focused field that is taller than the viewport', () => {
  resizeViewport(60);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: FIELD_Y - SPACING.sm, animated: false });
});

test('does not scroll to a field that has lost the focus', () => {
  fireEvent(screen.getByLabelText('Width'), 'blur');

  resizeViewport(120);

  expect(scrollTo).not.toHaveBeenCalled();
});
