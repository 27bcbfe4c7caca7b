import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { ROOM_PHOTO_URI } from './roomPhoto';

function FakeCameraView({ ref, style, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: ROOM_PHOTO_URI }) }));
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => {
    reportReady();
  }, []);
  return <Image source={{ uri: ROOM_PHOTO_URI }} resizeMode="contain" style={style} />;
}

export function createFakeCamera({ isGranted = true } = {}) {
  const permission = { isGranted };
  const setPermission = (value) => Object.assign(permission, { isGranted: value });
  return {
    CameraView: FakeCameraView,
    requestPermission: async () => permission.isGranted,
    menuItems: [
      { label: 'Camera: deny permission', onPress: () => setPermission(false) },
      { label: 'Camera: grant permission', onPress: () => setPermission(true) },
    ],
  };
}
