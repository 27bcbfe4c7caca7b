import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import { useMeter } from '../contexts/MeterContext';
import { useServices } from '../contexts/ServicesContext';
import useAction from '../hooks/useAction';
import { MeterError } from '../lib/meters/MeterError';
import { getErrorMessage } from '../utils/UserError';
import ActionBar from './common/ActionBar';
import AppText from './common/AppText';
import Banner from './common/Banner';
import BottomSheet from './common/BottomSheet';
import Button from './common/Button';
import Card from './common/Card';
import Icon from './common/Icon';
import ListRow from './common/ListRow';
import ScrollBody from './common/ScrollBody';

const SCAN_DURATION_MS = 15000;
const NEW_SCAN = { isScanning: true, devicesById: {}, error: null };

const PERMISSION_ERROR_CODES = ['bluetoothDenied', 'nearbyDevicesDenied', 'locationDenied'];
const MIN_STRONG_RSSI = -65;
const MIN_FAIR_RSSI = -80;

/** Scans for meters from mount until SCAN_DURATION_MS, an error, stopScan or unmount. */
function useMeterScan() {
  const { meter } = useServices();
  const { setIsScanning } = useMeter();
  const [{ isScanning, devicesById, error }, setScan] = useState(NEW_SCAN);

  const stopScan = useCallback(
    (cause = null) => setScan((scan) => ({ ...scan, isScanning: false, error: cause })),
    [],
  );

  useEffect(() => {
    if (!isScanning) return undefined;
    let isCancelled = false;
    let timeoutId;
    const addDevice = (device) =>
      setScan((scan) => ({ ...scan, devicesById: { ...scan.devicesById, [device.id]: device } }));

    setIsScanning(true);
    // The duration excludes the permission prompt, which startScan awaits.
    meter.startScan({ onDevice: addDevice, onError: stopScan }).then(() => {
      if (!isCancelled) timeoutId = setTimeout(() => stopScan(), SCAN_DURATION_MS);
    });
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
      meter.stopScan();
      setIsScanning(false);
    };
  }, [isScanning, meter, setIsScanning, stopScan]);

  // Rows stay in order of discovery, so that none moves under the user's finger.
  const devices = Object.values(devicesById);
  const hasFoundNothing = !isScanning && devices.length === 0;
  return {
    isScanning,
    devices,
    error: error ?? (hasFoundNothing ? new MeterError('nothingFound') : null),
    restartScan: () => setScan(NEW_SCAN),
    stopScan,
  };
}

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

/** The body and buttons of the pairing bottom sheet. children follow the list of meters. */
function MeterScan({ onConnected, onManualEntry, children }) {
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

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progressText: { flex: 1 },
});
