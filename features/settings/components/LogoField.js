import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import { MAX_LOGO_SIZE_PX } from '../../../constants/settings';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';

/** Edits the form field `name`, whose value is the logo parameter of saveWorkshop. */
export default function LogoField({ name }) {
  const { t } = useTranslation();
  const { files, images } = useServices();
  const {
    field: { value: logo, onChange },
  } = useController({ name });

  const [chooseLogo, isChoosing] = useAction(async () => {
    const originalUri = await images.pickImage();
    if (!originalUri) return;
    // PNG keeps the transparency of the original.
    const options = { maxSizePx: MAX_LOGO_SIZE_PX, format: 'png' };
    const { uri } = await images.normalizeImage(originalUri, options);
    onChange({ pickedUri: uri });
  });

  function renderLogo() {
    if (!logo) return <AppText variant="secondary">{t('settings.workshop.noLogo')}</AppText>;
    if (logo.path && !files.hasFile(logo.path)) {
      return <Banner message={t('settings.workshop.logoMissing')} />;
    }
    return (
      <Image
        alt={t('settings.workshop.logo')}
        source={{ uri: logo.pickedUri ?? files.getUri(logo.path) }}
        resizeMode="contain"
        style={styles.logo}
      />
    );
  }

  return (
    <Card>
      {renderLogo()}
      <Columns>
        {logo && (
          <Button
            variant="danger"
            label={t('settings.workshop.removeLogo')}
            onPress={() => onChange(null)}
          />
        )}
        <Button
          variant="secondary"
          label={t('settings.workshop.chooseLogo')}
          isPending={isChoosing}
          onPress={chooseLogo}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ logo: { height: 80 } });
