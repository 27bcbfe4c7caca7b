import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import LoadingState from '../../../components/common/LoadingState';
import CurrencySymbol from '../../../components/CurrencySymbol';
import { useFormatters, useSettings } from '../../../contexts/SettingsContext';
import { getErrorMessage } from '../../../utils/UserError';
import AmountField from './AmountField';
import MaterialCard from './MaterialCard';
import TotalCard from './TotalCard';

/** The warnings, costs and fields of a draft. The fields are usable while the layout runs. */
export default function DraftBody({ quote, draft, warnings, onSetPrices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workshopName, logoPath } = useSettings();
  const { formatAmount, formatMoney } = useFormatters();
  const { layout, costs, amounts, amountFields } = draft;
  const { getFieldProps, invalidField, typedValues } = amountFields;
  const isHardwareTyped = typedValues.hardwareOverrideCents !== null;

  const openCutList = () => navigation.navigate('CutList', { projectId: quote.projectId });
  const openWorkshop = () => navigation.navigate('Workshop');
  const warningActions = {
    emptyDesign: () => navigation.navigate('Design', { projectId: quote.projectId }),
    missingPrices: onSetPrices,
    oversizeParts: openCutList,
    damagedModules: openCutList,
    damagedTerms: () => navigation.navigate('QuoteTerms', { quoteId: quote.id }),
    missingLogo: openWorkshop,
  };

  function renderMaterial() {
    if (layout.error) {
      return (
        <Banner
          tone="error"
          message={getErrorMessage(t, layout.error)}
          actionLabel={t('common.retry')}
          onAction={layout.reloadData}
        />
      );
    }
    if (!costs)
      return <LoadingState message={t('quotes.calculating')} progress={layout.progress} />;
    return (
      <MaterialCard
        lines={costs.materialLines}
        materialCents={costs.materialCents}
        formatMoney={formatMoney}
      />
    );
  }

  return (
    <>
      {warnings.map(({ type, messageValues }) => (
        <Banner
          key={type}
          message={t(`quotes.warnings.${type}`, messageValues)}
          actionLabel={t(`quotes.warnings.actions.${type}`)}
          onAction={warningActions[type]}
        />
      ))}
      {!workshopName && !logoPath && (
        <Banner
          tone="info"
          message={t('quotes.addWorkshop')}
          actionLabel={t('quotes.addWorkshopAction')}
          onAction={openWorkshop}
        />
      )}
      {renderMaterial()}
      <Card>
        <AmountField {...getFieldProps('labourCents')} leading={<CurrencySymbol />} />
        <AmountField
          {...getFieldProps('hardwareOverrideCents', costs && formatAmount(costs.hardwareCents))}
          leading={<CurrencySymbol />}
          detail={t(isHardwareTyped ? 'quotes.hardwareTyped' : 'quotes.hardwareCalculated')}
        />
        <AmountField {...getFieldProps('marginPct')} unit="%" />
      </Card>
      {amounts && <TotalCard amounts={invalidField ? null : amounts} formatMoney={formatMoney} />}
    </>
  );
}
