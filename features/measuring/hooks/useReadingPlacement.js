import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import { useToast } from '../../../contexts/ToastContext';
import useMeter from './useMeter';

/**
 * Fills the dimension activeId, if any, with each reading while the screen has focus.
 * Returns the function that places the waiting reading in it.
 */
export default function useReadingPlacement(activeId) {
  const { fillDimension } = useDocumentStore().getState();
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const { lastReadingMm, captureReadings, clearLastReading } = useMeter();

  const fillActiveDimension = useCallback(
    (valueMm) => fillDimension(activeId, { valueMm, source: 'laser' }),
    [fillDimension, activeId],
  );

  useFocusEffect(
    useCallback(
      () => (activeId ? captureReadings(fillActiveDimension) : undefined),
      [activeId, captureReadings, fillActiveDimension],
    ),
  );

  return function placeLastReading() {
    if (!activeId) return showMessage(t('measuring.meter.placementHint'));
    fillActiveDimension(lastReadingMm);
    clearLastReading();
  };
}
