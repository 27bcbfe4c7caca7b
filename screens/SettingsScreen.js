import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/common/Card';
import Icon from '../components/common/Icon';
import ListRow from '../components/common/ListRow';
import MenuSheet from '../components/common/MenuSheet';
import ScrollBody from '../components/common/ScrollBody';
import Section from '../components/common/Section';
import { SUBSCRIPTION_STATUS_COLORS } from '../constants/statuses';
import { useEntitlementStore } from '../contexts/EntitlementContext';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import useAction from '../hooks/useAction';
import { formatLeadTime, listLeadTimeOptions } from '../lib/agenda/reminders';
import { PIX_CURRENCY } from '../lib/payments/pix';
import { HARDWARE_TYPES } from '../lib/records/part';
import { updateSettings } from '../repositories/settings';

function SettingsRow({ icon, ...props }) {
  return <ListRow leading={<Icon name={icon} />} {...props} />;
}

function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useEntitlementStore();
  return (
    <SettingsRow
      icon="card-outline"
      title={t('subscription.title')}
      status={t(`subscription.statuses.${status}`)}
      statusColor={SUBSCRIPTION_STATUS_COLORS[status]}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}

function DefaultReminderSheet({ onClose }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { defaultLeadMin } = useSettings();
  const [saveLeadTime] = useAction((leadMin) =>
    database.runTransaction(updateSettings, { defaultLeadMin: leadMin }),
  );
  const items = listLeadTimeOptions(t, defaultLeadMin).map(({ value, label }) => ({
    label,
    isSelected: value === defaultLeadMin,
    onPress: () => saveLeadTime(value),
  }));
  return <MenuSheet title={t('settings.reminder')} items={items} onClose={onClose} />;
}

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { formatDate, formatNumber } = useFormatters();
  const [isChoosingReminder, setIsChoosingReminder] = useState(false);

  return (
    <>
      <ScrollBody>
        <Card isList>
          <SettingsRow
            icon="storefront-outline"
            title={t('settings.workshop.title')}
            subtitle={settings.workshopName || t('settings.workshop.summary')}
            onPress={() => navigation.navigate('Workshop')}
          />
        </Card>
        <Section title={t('settings.sections.prices')}>
          <Card isList>
            <SettingsRow
              icon="layers-outline"
              title={t('settings.sheets.title')}
              subtitle={t('settings.sheets.summary')}
              onPress={() => navigation.navigate('SheetPrices')}
            />
            <SettingsRow
              icon="color-palette-outline"
              title={t('materials.decors.title')}
              subtitle={t('materials.decors.summary')}
              onPress={() => navigation.navigate('Decors')}
            />
            <SettingsRow
              icon="build-outline"
              title={t('settings.hardware.title')}
              subtitle={t('settings.hardware.summary', {
                pricedCount: HARDWARE_TYPES.filter((type) => type in settings.hardwarePrices)
                  .length,
                typeCount: HARDWARE_TYPES.length,
              })}
              onPress={() => navigation.navigate('HardwarePrices')}
            />
            <SettingsRow
              icon="trending-up-outline"
              title={t('materials.raise.title')}
              subtitle={t('materials.raise.summary')}
              onPress={() => navigation.navigate('RaisePrices')}
            />
          </Card>
        </Section>
        <Section title={t('settings.sections.quotes')}>
          <Card isList>
            <SettingsRow
              icon="document-text-outline"
              title={t('settings.quoteDefaults.title')}
              subtitle={t('settings.quoteDefaults.summary', {
                marginPct: formatNumber(settings.defaultMarginPct),
                count: settings.defaultTerms.validityDays,
              })}
              onPress={() => navigation.navigate('QuoteDefaults')}
            />
            <SettingsRow
              icon="cash-outline"
              title={t('payments.plan.title')}
              subtitle={t('payments.plan.forNewQuotes')}
              onPress={() => navigation.navigate('PaymentPlan')}
            />
            <SettingsRow
              icon="reader-outline"
              title={t('quotes.clauses.title')}
              subtitle={t('quotes.clauses.summary')}
              onPress={() => navigation.navigate('Clauses')}
            />
            {settings.currency === PIX_CURRENCY && (
              <SettingsRow
                icon="qr-code-outline"
                title={t('payments.pix.key')}
                subtitle={settings.pixAccount?.pixKey ?? t('payments.pix.summary')}
                onPress={() => navigation.navigate('PixAccount')}
              />
            )}
          </Card>
        </Section>
        <Section title={t('settings.sections.production')}>
          <Card isList>
            <SettingsRow
              icon="cut-outline"
              title={t('settings.cutting.title')}
              subtitle={t('settings.cutting.summary', {
                kerfMm: settings.kerfMm,
                trimMm: settings.trimMm,
              })}
              onPress={() => navigation.navigate('CuttingSettings')}
            />
            <SettingsRow
              icon="albums-outline"
              title={t('cutting.offcuts.title')}
              subtitle={t('cutting.offcuts.summary')}
              onPress={() => navigation.navigate('Offcuts')}
            />
            <SettingsRow
              icon="cube-outline"
              title={t('settings.construction.title')}
              subtitle={t('settings.construction.summary')}
              onPress={() => navigation.navigate('ConstructionDefaults')}
            />
          </Card>
        </Section>
        <Section title={t('settings.sections.app')}>
          <Card isList>
            <SettingsRow
              icon="notifications-outline"
              title={t('settings.reminder')}
              subtitle={formatLeadTime(t, settings.defaultLeadMin)}
              onPress={() => setIsChoosingReminder(true)}
            />
            <SettingsRow
              icon="archive-outline"
              title={t('settings.backup.title')}
              subtitle={
                settings.lastBackupAt
                  ? t('settings.backup.last', { date: formatDate(settings.lastBackupAt) })
                  : t('settings.backup.none')
              }
              onPress={() => navigation.navigate('Backup')}
            />
            <SubscriptionRow />
          </Card>
        </Section>
      </ScrollBody>
      {isChoosingReminder && <DefaultReminderSheet onClose={() => setIsChoosingReminder(false)} />}
    </>
  );
}
