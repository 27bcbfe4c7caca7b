import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import { useMeter } from '../contexts/MeterContext';
import { useServices } from '../contexts/ServicesContext';
import useAction from '../hooks/useAction';
import useMeterScan from '../hooks/useMeterScan';
import { getErrorMessage } from '../utils/UserError';
import ActionBar from './common/ActionBar';
import AppText from './common/AppText';
import Banner from './common/Banner';
import Button from './common/Button';
import Card from './common/Card';
import Icon from './common/Icon';
import ListRow from './common/ListRow';
import ScrollBody from './common/ScrollBody';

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
