import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS, FONT_SIZES, FONTS } from '../../constants/theme';
import { useAccessibilityImportance } from '../../contexts/ScreenCoverContext';

// Inter's tabular figures also widen the hyphen, which would set "Guarda-roupa" as "Guarda - roupa".
const HYPHENATED_WORD = /[a-zà-ú]-[a-zà-ú]/i;

/** variant is a key of styles, and weight a key of FONTS. */
function AppText({ variant = 'body', weight, color, style, ...props }) {
  const importance = useAccessibilityImportance();
  const isHyphenated = HYPHENATED_WORD.test(String(props.children));
  return (
    <Text
      importantForAccessibility={importance}
      style={[
        styles.base,
        isHyphenated ? styles.proportional : styles.tabular,
        styles[variant],
        weight && { fontFamily: FONTS[weight] },
        color && { color },
        style,
      ]}
      {...props}
    />
  );
}

export default memo(AppText);

const styles = StyleSheet.create({
  base: { color: COLORS.text, fontFamily: FONTS.regular },
  proportional: { fontVariant: ['proportional-nums'] },
  tabular: { fontVariant: ['tabular-nums'] },
  headline: { fontSize: FONT_SIZES.headline, fontFamily: FONTS.semibold },
  total: { fontSize: FONT_SIZES.total, fontFamily: FONTS.semibold },
  title: { fontSize: FONT_SIZES.title, fontFamily: FONTS.semibold },
  body: { fontSize: FONT_SIZES.body, lineHeight: 20 },
  section: { fontSize: FONT_SIZES.secondary, fontFamily: FONTS.medium, color: COLORS.sectionText },
  secondary: { fontSize: FONT_SIZES.secondary, lineHeight: 18, color: COLORS.secondaryText },
  caption: { fontSize: FONT_SIZES.caption, color: COLORS.secondaryText },
});
