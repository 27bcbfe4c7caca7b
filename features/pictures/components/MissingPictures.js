import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import IconButton from '../../../components/common/IconButton';
import ProgressBar from '../../../components/common/ProgressBar';
import { COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { getErrorMessage } from '../../../utils/UserError';
import { createMissingPictures } from '../services/roomPictures';

/**
 * Runs createMissingPictures while its screen has focus, and shows a strip with its progress or failure.
 * Unlike useLoader, it does not restart on a commit, since each typed amount is one.
 */
export default function MissingPictures({ projectId, roomIds }) {
  const { t } = useTranslation();
  const services = useServices();
  // { roomName, progress }, { error }, or null if there is nothing to show.
  const [status, setStatus] = useState(null);
  const abortControllerRef = useRef(null);
  const scopeJson = JSON.stringify({ projectId, roomIds });

  const startRendering = useCallback(() => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const publishStatus = (nextStatus) => !signal.aborted && setStatus(nextStatus);
    createMissingPictures(services, JSON.parse(scopeJson), {
      signal,
      onProgress: publishStatus,
    }).then(
      () => publishStatus(null),
      (error) => publishStatus({ error }),
    );
  }, [services, scopeJson]);

  useFocusEffect(
    useCallback(() => {
      startRendering();
      return () => abortControllerRef.current.abort();
    }, [startRendering]),
  );

  function stopRendering() {
    abortControllerRef.current.abort();
    setStatus(null);
  }

  if (!status) return null;
  const { error, roomName, progress } = status;
  const title = error ? getErrorMessage(t, error) : t('presentation.quote.progress', { roomName });
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="section" role={error && 'alert'}>
            {title}
          </AppText>
          <AppText variant="caption">
            {t(error ? 'presentation.quote.withoutPicture' : 'presentation.quote.noWait')}
          </AppText>
        </View>
        {error && (
          <IconButton
            icon="refresh-outline"
            label={t('presentation.quote.retry')}
            color={COLORS.secondaryText}
            onPress={startRendering}
          />
        )}
        <IconButton
          icon="close"
          label={t('presentation.quote.stop')}
          color={COLORS.secondaryText}
          onPress={stopRendering}
        />
      </View>
      {!error && <ProgressBar label={title} progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1, paddingVertical: SPACING.xs },
});
