import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import ScrollBody from '../../../components/common/ScrollBody';
import { COLORS, SPACING } from '../../../constants/theme';

const BENEFIT_ICONS = {
  projects: 'albums-outline',
  layouts: 'grid-outline',
  documents: 'document-text-outline',
};

const OUTCOME_TONES = {
  activated: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  notConfirmed: 'warning',
  pending: 'warning',
  slow: 'warning',
  failed: 'error',
};

function BenefitList() {
  const { t } = useTranslation();
  return (
    <Card>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} style={styles.row}>
          <Icon name={icon} size={22} color={COLORS.selection} />
          <AppText weight="medium" style={styles.label}>
            {t(`subscription.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
      <AppText variant="secondary">{t('subscription.freeFeatures')}</AppText>
    </Card>
  );
}

function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isList>
      {['terms', 'privacy'].map((documentName) => (
        <ListRow
          key={documentName}
          title={t(`subscription.${documentName}.title`)}
          onPress={() => navigation.navigate('Legal', { documentName })}
        />
      ))}
    </Card>
  );
}

function OutcomeBanner({ phase }) {
  const { t } = useTranslation();
  const tone = OUTCOME_TONES[phase];
  return (
    tone && (
      <Banner tone={tone} message={t(`subscription.outcomes.${phase}`)} style={styles.banner} />
    )
  );
}

/**
 * The body of the Subscription and Paywall screens. children precede the benefits. storeActions is
 * the result of useStoreActions, and subscribeButton stands beside Restore.
 */
export default function SubscriptionLayout({ storeActions, subscribeButton, children }) {
  const { t } = useTranslation();
  const { phase, isBusy, restore } = storeActions;

  return (
    <>
      <ScrollBody>
        {children}
        <BenefitList />
        <LegalLinks />
      </ScrollBody>
      <OutcomeBanner phase={phase} />
      <ActionBar>
        <Button
          variant="secondary"
          label={t('subscription.restore')}
          disabled={isBusy}
          isPending={phase === 'restoring'}
          onPress={restore}
        />
        {subscribeButton}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  label: { flex: 1 },
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
