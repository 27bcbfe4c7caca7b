import { Camera, CameraView as NativeCameraView } from 'expo-camera';
import { Platform } from 'react-native';

// Android defaults to the sensor's largest size, and 50 MP decode to 200 MB. It takes the closest
// supported size below this one. iOS accepts only named presets, and keeps its 4:3 default.
const PICTURE_SIZE = Platform.select({ android: '3264x2448' });

export function CameraView(props) {
  return <NativeCameraView pictureSize={PICTURE_SIZE} {...props} />;
}

/** Asks for camera access unless it has been decided. Resolves to whether it is granted. */
export async function requestPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}
