import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { COLORS } from '../constants/theme';

const TAB_ICONS = {
  Clients: 'people-outline',
  Projects: 'albums-outline',
  Agenda: 'calendar-outline',
  Settings: 'settings-outline',
};

export default function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingTop: insets.top }]}>
      {state.routes.map((route, index) => {
        const { title } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? COLORS.onNavigation : COLORS.onNavigationMuted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => navigation.navigate(route.name)}
          >
            <Icon name={TAB_ICONS[route.name]} size={22} color={color} />
            <AppText variant="caption" weight="medium" color={color} numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLORS.navigation },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: COLORS.selection, backgroundColor: COLORS.navigationActive },
});
