import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import ScrollBody from '../../../components/common/ScrollBody';
import { COLORS, SPACING } from '../../../constants/theme';
import { useMeter } from '../../../contexts/MeterContext';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import { getErrorMessage } from '../../../utils/UserError';
import useMeterScan from '../hooks/useMeterScan';

const PERMISSION_ERROR_CODES = ['bluetoothDenied', 'nearbyDevicesDenied', 'locationDenied'];
const MIN_STRONG_RSSI = -65;
const MIN_FAIR_RSSI = -80;

function getSignalLevel(rssi) {
  if (rssi >= MIN_STRONG_RSSI) return 'strong';
  return rssi >= MIN_FAIR_RSSI ? 'fair' : 'weak';
}

function DeviceRow({ device: { name, rssi }, ...props }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Icon name="bluetooth-outline" color={COLORS.selection} />}
      title={name ?? t('measuring.meter.unnamed')}
      subtitle={t(`measuring.meter.signals.${getSignalLevel(rssi)}`, { rssi })}
      {...props}
    />
  );
}

/** The body and buttons of the pairing sheet. children follow the list of meters. */
export default function MeterScan({ onConnected, onManualEntry, children }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { connectDevice } = useMeter();
  const { isScanning, devices, error, restartScan, stopScan } = useMeterScan();
  const [openSystemSettings] = useAction(() => linking.openSystemSettings());
  const [selectDevice, isConnecting] = useAction((device) => {
    stopScan();
    return connectDevice(device).then(onConnected, stopScan);
  });
  const isBusy = isScanning || isConnecting;

  return (
    <>
      <ScrollBody>
        {isBusy && (
          <View style={styles.progress}>
            <ActivityIndicator color={COLORS.selection} />
            <AppText variant="secondary" style={styles.progressText}>
              {t(isConnecting ? 'measuring.meter.connecting' : 'measuring.meter.scanningMessage')}
            </AppText>
          </View>
        )}
        {error && (
          <Banner
            message={getErrorMessage(t, error)}
            actionLabel={t('common.openSystemSettings')}
            onAction={PERMISSION_ERROR_CODES.includes(error.code) ? openSystemSettings : null}
          />
        )}
        {devices.length > 0 && (
          <Card isList>
            {devices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                disabled={isConnecting}
                onPress={() => selectDevice(device)}
              />
            ))}
          </Card>
        )}
        {children}
      </ScrollBody>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('measuring.meter.scanAgain')}
          disabled={isBusy}
          onPress={restartScan}
        />
        <Button label={t('measuring.meter.manualEntry')} onPress={onManualEntry} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progressText: { flex: 1 },
});
