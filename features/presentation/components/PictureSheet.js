import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import ProgressBar from '../../../components/common/ProgressBar';
import { PICTURE_QUALITY } from '../../../constants/storage';
import { COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import { getErrorMessage } from '../../../utils/UserError';
import { renderPicture } from '../../pictures/services/renderPicture';
import { storeRoomPicture, sharePicture } from '../../pictures/services/roomPictures';

/** Renders subject until the caller unmounts. Returns { uri, progress, isFinished, error }. */
function usePicture(subject) {
  const services = useServices();
  const [picture, setPicture] = useState({ progress: 0 });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    function updatePicture(changes) {
      if (!signal.aborted) setPicture((previous) => ({ ...previous, ...changes }));
    }
    renderPicture(services, subject, {
      signal,
      onProgress: (progress) => updatePicture({ progress }),
      onPreview: (uri) => updatePicture({ uri }),
    }).then(
      (uri) => updatePicture({ uri, isFinished: true }),
      (error) => updatePicture({ error }),
    );
    return () => abortController.abort();
  }, [services, subject]);

  return picture;
}

/**
 * Makes the picture of subject, which is { design, style, view }; closing it cancels that. A picture
 * with isTrial shows a decor that the design lacks, so it cannot go into the quote.
 */
export default function PictureSheet({ subject, isTrial, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  const { uri, progress, isFinished, error } = usePicture(subject);
  const [isKept, setIsKept] = useState(false);
  const roomName = subject.design.room.name;

  const [openShareSheet, isSharing] = useAction(() => sharePicture(services, uri, roomName));
  const [keepForQuote, isKeeping] = useAction(async () => {
    await storeRoomPicture(services, subject, uri);
    setIsKept(true);
  });

  return (
    <BottomSheet title={t('presentation.picture.title')} closesOnBackdrop={false} onClose={onClose}>
      <ScrollView bounces={false}>
        {!error && (
          <View style={styles.frame}>
            {uri ? (
              <Image
                accessible
                aria-label={t('presentation.picture.description', { roomName })}
                source={{ uri }}
                fadeDuration={0}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <ActivityIndicator color={COLORS.secondaryText} />
            )}
          </View>
        )}
        {!error && !isFinished && (
          <ProgressBar label={t('presentation.picture.refining')} progress={progress} />
        )}
        {error && (
          <Banner
            tone="error"
            message={`${getErrorMessage(t, error)} ${t('presentation.picture.failureNote')}`}
            style={styles.note}
          />
        )}
        {!error && (!isFinished || isTrial) && (
          <AppText variant="secondary" style={styles.note}>
            {t(isFinished ? 'presentation.picture.trialNote' : 'presentation.picture.refining')}
          </AppText>
        )}
      </ScrollView>
      {isFinished ? (
        <ActionBar>
          <Button
            variant="secondary"
            label={t('presentation.picture.share')}
            isPending={isSharing}
            onPress={openShareSheet}
          />
          <Button
            label={t(isKept ? 'presentation.picture.kept' : 'presentation.picture.keep')}
            disabled={isTrial || isKept}
            isPending={isKeeping}
            onPress={keepForQuote}
          />
        </ActionBar>
      ) : (
        <ActionBar>
          <Button
            variant="secondary"
            label={t(error ? 'common.close' : 'common.cancel')}
            onPress={onClose}
          />
        </ActionBar>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PICTURE_QUALITY.width / PICTURE_QUALITY.height,
    justifyContent: 'center',
    backgroundColor: COLORS.tableHeader,
  },
  note: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
