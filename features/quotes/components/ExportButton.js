import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';

/** actions is the result of useQuoteActions. */
export default function ExportButton({ actions, disabled }) {
  const { t } = useTranslation();
  return (
    <Button
      icon="share-outline"
      label={t(actions.hasPdf ? 'quotes.sharePdf' : 'quotes.exportPdf')}
      disabled={disabled}
      isPending={actions.isExporting}
      onPress={() => actions.exportPdf({ isConfirmed: false })}
    />
  );
}
