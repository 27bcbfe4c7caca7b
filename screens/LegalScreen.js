import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';

export default function LegalScreen({ route }) {
  const { t } = useTranslation();
  const { title, paragraphs } = t(`subscription.${route.params.documentName}`, {
    returnObjects: true,
  });
  return (
    <Screen title={title}>
      <ScrollBody>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </ScrollBody>
    </Screen>
  );
}
