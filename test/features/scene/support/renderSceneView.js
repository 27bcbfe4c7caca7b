// The real fiber Canvas and three run here. A test file that uses this mocks expo-gl's GLView.
import { NavigationContext } from '@react-navigation/native';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '../../../../contexts/ServicesContext';
import SceneView from '../../../../features/scene/components/SceneView';
import { createI18n } from '../../../../locales';
import { advanceTime } from '../../../support/appEvents';
import { CANVAS_SIZE, layOutCanvas } from '../../../support/canvasActions';
import { createThreeRenderer } from './createThreeRenderer';

const SPIED_METHODS = [
  'createBuffer',
  'deleteBuffer',
  'drawElements',
  'endFrameEXP',
  'getProgramParameter',
];

/** Makes GLView hand over the test renderer's GL context after it mounts, and returns the context. */
export async function mockGlContext() {
  const { context, unmount } = await createThreeRenderer(null);
  await unmount();
  for (const method of SPIED_METHODS) context[method] = jest.fn();

  GLView.mockImplementation(function MockGlView({ onContextCreate }) {
    useEffect(() => onContextCreate(context), [onContextCreate]);
    return null;
  });
  return context;
}

export function finishAnimations() {
  return advanceTime(1500);
}

/** Gives the view and the Canvas inside it their size, and waits until they are idle. */
export async function layOutScene(size = CANVAS_SIZE) {
  await layOutCanvas('3D view', size);
  const layout = { x: 0, y: 0, ...size };
  await fireEventAsync(screen.getByTestId('sceneCanvas'), 'layout', { nativeEvent: { layout } });
  await finishAnimations();
}

/** Renders a SceneView until it is idle. Returns its callbacks and updateProps(changedProps). */
export async function renderSceneView(initialProps) {
  const callbacks = { onSelect: jest.fn(), onResizePart: jest.fn() };
  const services = { haptics: { playTick: jest.fn() } };
  const navigation = { navigate: jest.fn() };
  const i18n = createI18n('en');
  const createElement = (changedProps) => (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <NavigationContext value={navigation}>
            <SceneView selection={null} {...callbacks} {...initialProps} {...changedProps} />
          </NavigationContext>
        </ServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );

  async function updateProps(changedProps) {
    screen.rerender(createElement(changedProps));
    await finishAnimations();
  }

  render(createElement());
  await layOutScene();
  return { ...callbacks, updateProps };
}
