import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export const ROW_STYLE = {
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  paddingLeft: SPACING.lg,
  paddingRight: SPACING.md,
  paddingVertical: SPACING.md,
  borderBottomWidth: 1,
  borderColor: COLORS.border,
  backgroundColor: COLORS.card,
};

export function RowTitles({ title, titleColor, subtitle, maxLineCount, style }) {
  return (
    <View style={style}>
      <AppText weight="medium" color={titleColor} numberOfLines={maxLineCount}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="secondary" numberOfLines={maxLineCount}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

/** A row that opens something. status (coloured) and detail (secondary) stand at its right. */
export default function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  status,
  statusColor = COLORS.statusBlue,
  detail,
  trailing = <Icon name="chevron-forward" size={18} />,
  ...props
}) {
  return (
    <Touchable style={styles.row} {...props}>
      {leading}
      <RowTitles
        title={title}
        titleColor={titleColor}
        subtitle={subtitle}
        maxLineCount={2}
        style={styles.titles}
      />
      {Boolean(status || detail) && (
        <View style={styles.values}>
          {Boolean(status) && (
            <AppText variant="secondary" color={statusColor} style={styles.value}>
              {status}
            </AppText>
          )}
          {Boolean(detail) && (
            <AppText variant="secondary" style={styles.value}>
              {detail}
            </AppText>
          )}
        </View>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, gap: SPACING.md },
  titles: { flex: 1 },
  values: { maxWidth: '45%' },
  value: { textAlign: 'right' },
});
