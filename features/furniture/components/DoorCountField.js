import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import { listDoorCounts } from '../../../lib/furniture/availableOptions';

export default function DoorCountField({ name, module }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ name });
  const doorCounts = listDoorCounts(module);
  if (doorCounts.length === 1) return null;

  const isPerBay = module.kind === 'wardrobe' && module.constructionOptions.variant === 'hinged';
  return (
    <ChoiceGroup
      label={t(isPerBay ? 'furniture.options.doorsPerBay' : 'furniture.options.doorCount')}
      options={[
        { value: null, label: t('furniture.automatic') },
        ...doorCounts.map((count) => ({ value: count, label: String(count) })),
      ]}
      value={doorCounts.includes(value) ? value : null}
      onChange={onChange}
    />
  );
}
