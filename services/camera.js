import { Camera } from 'expo-camera';

export { CameraView } from 'expo-camera';

/** Asks for camera access unless it has been decided. Resolves to whether it is granted. */
export async function requestPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}
