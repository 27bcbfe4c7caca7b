import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, SPACING } from '../constants/theme';
import { buildQrDrawing } from '../lib/payments/pix';
import AppText from './common/AppText';

const QR_CODE_SIZE = 220;

/** A result of buildPixPayload as a QR code and as its copy-and-paste text. */
export default function PixCode({ payload, payee }) {
  const { t } = useTranslation();
  const { viewBox, path } = useMemo(() => buildQrDrawing(payload), [payload]);
  return (
    <View style={styles.code}>
      <View accessible role="img" aria-label={t('payments.pix.qrCode')} style={styles.qrCode}>
        <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={viewBox}>
          <Path d={path} fill={COLORS.text} />
        </Svg>
      </View>
      <AppText variant="section" style={styles.text}>
        {payee}
      </AppText>
      <AppText selectable variant="caption" style={styles.text}>
        {payload}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { gap: SPACING.xs },
  qrCode: { alignSelf: 'center', backgroundColor: COLORS.card },
  text: { textAlign: 'center' },
});
