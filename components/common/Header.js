import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

export default function Header({ title, subtitle, actions, onBack }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.indented]}>
        <AppText role="heading" variant="title" color={COLORS.onNavigation} numberOfLines={1}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color={COLORS.onNavigationMuted} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    backgroundColor: COLORS.navigation,
  },
  titles: { flex: 1, minHeight: 56, justifyContent: 'center' },
  indented: { paddingLeft: SPACING.md },
});
