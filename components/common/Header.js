import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** actions are IconButtons for its right end. With onTitlePress, the title opens a menu. */
export default function Header({ title, subtitle, actions, onBack, onTitlePress }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const Titles = onTitlePress ? Touchable : View;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Titles style={[styles.titles, !onBack && styles.indented]} onPress={onTitlePress}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="title"
            color={COLORS.onNavigation}
            numberOfLines={subtitle ? 1 : 2}
            style={styles.title}
          >
            {title}
          </AppText>
          {onTitlePress && <Icon name="caret-down" size={14} color={COLORS.onNavigation} />}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color={COLORS.onNavigationMuted} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Titles>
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  indented: { paddingLeft: SPACING.md },
});
