import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import ProgressBar from '../../../components/common/ProgressBar';
import { COLORS } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { getErrorMessage, UserError } from '../../../utils/UserError';
import { createMissingPictures } from '../services/roomPictures';

/**
 * Runs createMissingPictures while its screen has focus, and shows the progress or the failure.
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
    setStatus({ error: new UserError('presentation.errors.cancelled') });
  }

  if (!status) return null;
  if (status.error) {
    return (
      <Banner
        tone="info"
        message={`${getErrorMessage(t, status.error)} ${t('presentation.quote.withoutPicture')}`}
        actionLabel={t('presentation.quote.retry')}
        onAction={startRendering}
      />
    );
  }
  const label = t('presentation.quote.progress', { roomName: status.roomName });
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="section">{label}</AppText>
          <AppText variant="caption">{t('presentation.quote.noWait')}</AppText>
        </View>
        <IconButton
          icon="close"
          label={t('presentation.quote.stop')}
          color={COLORS.secondaryText}
          onPress={stopRendering}
        />
      </View>
      <ProgressBar label={label} progress={status.progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
