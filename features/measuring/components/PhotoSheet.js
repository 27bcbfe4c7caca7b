import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import { COLORS } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';

/** Takes or picks a photo, awaits onPhoto(uri) and closes. */
export default function PhotoSheet({ hasPhoto, onPhoto, onClose }) {
  const { t } = useTranslation();
  const { camera, images, linking } = useServices();
  const cameraRef = useRef(null);
  // 'requesting', 'denied', 'starting', 'ready' or 'unavailable'.
  const [cameraState, setCameraState] = useState('requesting');

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setCameraState(isGranted ? 'starting' : 'denied'),
      () => setCameraState('unavailable'),
    );
  }, [camera]);

  const takePicture = async () => (await cameraRef.current.takePictureAsync()).uri;
  const [submitPhoto, isPending] = useAction(async (getUri) => {
    const uri = await getUri();
    if (!uri) return;
    await onPhoto(uri);
    onClose();
  });
  // The bottom sheet closes, so that opening it again reads the new permission.
  const [openSystemSettings] = useAction(() => linking.openSystemSettings().then(onClose));

  return (
    <BottomSheet
      isTall
      title={t(hasPhoto ? 'measuring.photo.replace' : 'measuring.photo.add')}
      onClose={onClose}
    >
      <View style={styles.body}>
        {['starting', 'ready'].includes(cameraState) && (
          <camera.CameraView
            ref={cameraRef}
            ratio="4:3"
            responsiveOrientationWhenOrientationLocked
            style={styles.camera}
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('unavailable')}
          />
        )}
        {['denied', 'unavailable'].includes(cameraState) && (
          <EmptyState
            icon="camera-outline"
            title={t(`measuring.photo.${cameraState}Title`)}
            message={t(`measuring.photo.${cameraState}Message`)}
            actionLabel={t('common.openSystemSettings')}
            onAction={cameraState === 'denied' ? openSystemSettings : null}
          />
        )}
      </View>
      <ActionBar>
        <Button
          variant="secondary"
          icon="images-outline"
          label={t('measuring.photo.library')}
          disabled={isPending}
          onPress={() => submitPhoto(images.pickImage)}
        />
        <Button
          icon="camera-outline"
          label={t('measuring.photo.take')}
          disabled={cameraState !== 'ready'}
          isPending={isPending}
          onPress={() => submitPhoto(takePicture)}
        />
      </ActionBar>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  camera: { flex: 1, backgroundColor: COLORS.text },
});
