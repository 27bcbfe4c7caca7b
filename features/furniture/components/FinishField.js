import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import { BOARD_FINISHES } from '../../../constants/materials';

/** getDependentValues(finish) returns the values that other fields take when the finish changes. */
export default function FinishField({ name, finishes = BOARD_FINISHES, getDependentValues }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const {
    field: { value, onChange },
  } = useController({ name });

  function changeFinish(finish) {
    if (finish === value) return;
    onChange(finish);
    for (const [fieldName, fieldValue] of Object.entries(getDependentValues(finish))) {
      setValue(fieldName, fieldValue, { shouldDirty: true });
    }
  }

  return (
    <ChoiceGroup
      label={t(`furniture.options.${name}`)}
      options={finishes.map((finish) => ({ value: finish, label: t(`common.finishes.${finish}`) }))}
      value={value}
      onChange={changeFinish}
    />
  );
}
