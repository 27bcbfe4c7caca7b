import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import FormScreen from '../components/common/FormScreen';
import Section from '../components/common/Section';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import OptionField from '../features/furniture/components/OptionField';
import ThicknessWarning from '../features/furniture/components/ThicknessWarning';
import useOptionsForm from '../features/furniture/hooks/useOptionsForm';
import { updateSettings } from '../repositories/settings';

export default function ConstructionDefaultsScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const form = useOptionsForm(useSettings().constructionDefaults);

  return (
    <FormScreen
      title={t('furniture.defaults.title')}
      form={form}
      onSubmit={(constructionDefaults) =>
        database.runTransaction(updateSettings, { constructionDefaults })
      }
    >
      <DamagedSettingBanner field="constructionDefaults" />
      <AppText variant="secondary">{t('furniture.defaults.summary')}</AppText>
      <Section title={t('furniture.defaults.boards')}>
        <Card>
          <OptionField name="carcassThicknessMm" />
          <ThicknessWarning name="carcassThicknessMm" />
          <OptionField name="frontThicknessMm" />
          <ThicknessWarning name="frontThicknessMm" />
          <OptionField name="backThicknessMm" />
        </Card>
      </Section>
      <Section title={t('furniture.defaults.assembly')}>
        <Card>
          <OptionField name="backStyle" />
          <OptionField name="stretcherWidthMm" />
          <OptionField name="doorGapMm" />
          <OptionField name="slideClearanceMm" />
          <OptionField name="isSoftClose" />
        </Card>
      </Section>
      <Section title={t('furniture.defaults.machining')}>
        <Card>
          <OptionField name="grooveDepthMm" />
          <OptionField name="grooveDistanceMm" />
          <OptionField name="cupDistanceMm" />
        </Card>
      </Section>
    </FormScreen>
  );
}
