import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import ScrollBody from '../../../components/common/ScrollBody';

/** Replaces the form of a module whose stored options are invalid. */
export default function DamagedModuleSheet(sheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <ScrollBody>
        <Banner tone="error" message={t('furniture.errors.damaged')} />
      </ScrollBody>
    </BottomSheet>
  );
}
