import { Camera } from 'expo-camera';
import { requestPermission } from '../../services/camera';

test.each([
  ['granted', true],
  ['denied', false],
])('resolves the status %s to %s', async (status, granted) => {
  jest
    .spyOn(Camera, 'requestCameraPermissionsAsync')
    .mockResolvedValue({ status, granted, canAskAgain: granted, expires: 'never' });

  expect(await requestPermission()).toBe(granted);
});
