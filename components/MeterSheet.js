import { useTranslation } from 'react-i18next';
import { useMeter } from '../contexts/MeterContext';
import useAction from '../hooks/useAction';
import ActionBar from './common/ActionBar';
import AppText from './common/AppText';
import BottomSheet from './common/BottomSheet';
import Button from './common/Button';
import ScrollBody from './common/ScrollBody';
import MeterScan from './MeterScan';

/** Shows the connected meter, or else scans for one. */
export default function MeterSheet({ onManualEntry, onClose }) {
  const { t } = useTranslation();
  const { status, savedDevice, forgetDevice } = useMeter();
  const [forgetMeter] = useAction(forgetDevice);
  const name = savedDevice?.name ?? t('measuring.meter.unnamed');

  return (
    <BottomSheet title={t('measuring.meter.title')} onClose={onClose}>
      {status === 'connected' ? (
        <>
          <ScrollBody>
            <AppText weight="medium">{name}</AppText>
            <AppText variant="secondary">{t('measuring.meter.connectedMessage')}</AppText>
          </ScrollBody>
          <ActionBar>
            <Button
              variant="danger"
              label={t('measuring.meter.disconnect')}
              onPress={forgetMeter}
            />
            <Button label={t('common.ok')} onPress={onClose} />
          </ActionBar>
        </>
      ) : (
        <MeterScan onConnected={onClose} onManualEntry={onManualEntry}>
          {savedDevice && (
            <Button
              variant="secondary"
              label={t('measuring.meter.forget', { name })}
              onPress={forgetMeter}
            />
          )}
        </MeterScan>
      )}
    </BottomSheet>
  );
}
