import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import { SPACING } from '../../../constants/theme';
import { getModuleName } from '../../../lib/furniture/labels';
import { addFiller } from '../../../lib/placement/warnings';

export default function WarningsSheet({ editor }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function resolveWarning({ module, fillerSide }) {
    if (fillerSide) editor.tryEdit(addFiller, module.id, fillerSide);
    editor.setSelection({ moduleId: module.id });
    editor.closeSheet();
  }

  const renderWarning = ({ item: warning }) => (
    <View style={styles.warning}>
      <AppText variant="section">{getModuleName(t, warning.module)}</AppText>
      <Banner
        message={t(warning.messageKey, warning.messageValues)}
        actionLabel={t(warning.fillerSide ? 'design.warnings.addFiller' : 'design.warnings.show')}
        onAction={() => resolveWarning(warning)}
      />
    </View>
  );

  return (
    <BottomSheet title={t('design.warnings.title')} onClose={editor.closeSheet}>
      <FlatList
        data={editor.warnings}
        renderItem={renderWarning}
        contentContainerStyle={[styles.list, { paddingBottom: SPACING.lg + insets.bottom }]}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg, gap: SPACING.md },
  warning: { gap: SPACING.xs },
});
