import { render } from '@testing-library/react-native';
import { CameraView as NativeCameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { CameraView } from '../../services/camera';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));

test('asks Android for 8 MP, and iOS for no size, since it has no such preset', () => {
  render(<CameraView />);

  const [{ pictureSize }] = NativeCameraView.mock.lastCall;
  expect(pictureSize).toBe(Platform.OS === 'android' ? '3264x2448' : undefined);
});
