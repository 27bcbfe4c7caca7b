import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import ChoiceField from '../components/common/ChoiceField';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import Section from '../components/common/Section';
import { SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { useToast } from '../contexts/ToastContext';
import { saveRaisedPrices } from '../features/settings/services/priceList';
import useSchemaForm from '../hooks/useSchemaForm';
import { listRaisedPrices, PRICE_GROUPS } from '../lib/pricing/listRaisedPrices';
import { createPercentSchema } from '../utils/fieldSchemas';
import { UserError } from '../utils/UserError';

function RaisedPriceRow({ name, priceCents, raisedCents }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amounts = { oldPrice: formatMoney(priceCents), newPrice: formatMoney(raisedCents) };
  return (
    <View
      accessible
      aria-label={t('materials.raise.change', { name, ...amounts })}
      style={styles.row}
    >
      <AppText style={styles.name}>{name}</AppText>
      <View style={styles.amounts}>
        <AppText weight="medium">{amounts.newPrice}</AppText>
        <AppText variant="caption">{t('materials.raise.oldPrice', amounts)}</AppText>
      </View>
    </View>
  );
}

export default function RaisePricesScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { showMessage } = useToast();
  // The prices as the screen found them, so that saving does not raise the preview again.
  const [settings] = useState(useSettings());
  const percentSchema = createPercentSchema(t);
  const form = useSchemaForm(
    { percent: percentSchema, groups: z.array(z.string()) },
    { percent: '', groups: ['boards'] },
  );
  const [percentText, groups] = useWatch({ control: form.control, name: ['percent', 'groups'] });
  const percent = percentSchema.safeParse(percentText).data ?? 0;
  const raisedPrices = listRaisedPrices(t, settings, { groups, percent });

  async function savePrices() {
    if (raisedPrices.length === 0) throw new UserError('materials.raise.nothing');
    await saveRaisedPrices(services, raisedPrices);
    showMessage(t('materials.raise.done', { count: raisedPrices.length }));
  }

  return (
    <FormScreen title={t('materials.raise.title')} form={form} onSubmit={savePrices}>
      <FormField isNumeric name="percent" label={t('materials.raise.percent')} unit="%" />
      <ChoiceField
        isMultiple
        name="groups"
        label={t('materials.raise.groupsLabel')}
        hint={t('materials.raise.hint')}
        options={PRICE_GROUPS.map((value) => ({
          value,
          label: t(`materials.raise.groups.${value}`),
        }))}
      />
      {percent > 0 && (
        <Section title={t('materials.raise.preview')}>
          <Card>
            {raisedPrices.map((price) => (
              <RaisedPriceRow key={price.path.join()} {...price} />
            ))}
            {raisedPrices.length === 0 && (
              <AppText variant="secondary">{t('materials.raise.nothing')}</AppText>
            )}
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  name: { flex: 1 },
  amounts: { alignItems: 'flex-end' },
});
