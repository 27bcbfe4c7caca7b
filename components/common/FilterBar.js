import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      maxLength={100}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-outline"
            label={t('common.clearSearch')}
            color={COLORS.secondaryText}
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
    />
  );
}

/** Holds the search field and filters above a list. */
export default function FilterBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
});
