import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import { SPACING } from '../../../constants/theme';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import { useToast } from '../../../contexts/ToastContext';
import { getModuleName } from '../../../lib/furniture/labels';
import { findModule } from '../../../lib/placement/designModules';
import { addFiller } from '../../../lib/placement/fillers';
import useDesignEdits from '../hooks/useDesignEdits';
import useDesignWarnings from '../hooks/useDesignWarnings';

export default function WarningsSheet() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { showMessage } = useToast();
  const warnings = useDesignWarnings();
  const { closeBottomSheet, setSelection } = useDocumentStore().getState();
  const { tryEdit } = useDesignEdits();

  function fitFiller(module, side) {
    const design = tryEdit(addFiller, module.id, side);
    if (!design) return;
    const { widthMm } = findModule(design, module.id);
    if (widthMm < module.widthMm) showMessage(t('design.narrowed', { widthMm }));
  }

  function resolveWarning({ module, fillerSide }) {
    if (fillerSide) fitFiller(module, fillerSide);
    setSelection({ moduleId: module.id });
    closeBottomSheet();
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
    <BottomSheet title={t('design.warnings.title')} onClose={closeBottomSheet}>
      <FlatList
        data={warnings}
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
