import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import BottomSheet from '../../../components/common/BottomSheet';
import { COLORS, SPACING } from '../../../constants/theme';
import AmountRow from './AmountRow';
import PreviewFooter from './PreviewFooter';
import PreviewHeader from './PreviewHeader';

function renderFurnitureRow({ item: { number, name, contents, finishes, size } }) {
  const detail = [contents, ...finishes].filter(Boolean).join('\n');
  return (
    <View style={styles.furnitureRow}>
      <AmountRow label={`${number} ${name}`} detail={detail} amount={size} variant="secondary" />
    </View>
  );
}

/** The client document in native components, with the sections of the PDF in one column. */
export default function PreviewSheet({ clientDocument, logoPath, action, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet isTall title={t('quotes.preview')} onClose={onClose}>
      <FlatList
        data={clientDocument.furniture}
        renderItem={renderFurnitureRow}
        ListHeaderComponent={<PreviewHeader clientDocument={clientDocument} logoPath={logoPath} />}
        ListFooterComponent={<PreviewFooter clientDocument={clientDocument} />}
        contentContainerStyle={styles.page}
      />
      <ActionBar>{action}</ActionBar>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACING.lg },
  furnitureRow: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderColor: COLORS.border },
});
