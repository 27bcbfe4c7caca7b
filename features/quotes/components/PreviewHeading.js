import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING } from '../../../constants/theme';

export default function PreviewHeading({ title, detail }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" weight="semibold" color={COLORS.navigation}>
        {title}
      </AppText>
      <AppText variant="caption">{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.navigation,
  },
});
