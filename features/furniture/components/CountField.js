import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getShelfCount } from '../../../lib/furniture/builders/buildShelves';
import { COUNT_RANGES } from '../../../lib/furniture/schemas';
import Stepper from './Stepper';

/** The field of a counted option. The shelf count follows the height until it is changed here. */
export default function CountField({ name, module }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ name });
  return (
    <Stepper
      label={t(`furniture.options.${name}`)}
      value={name === 'shelfCount' ? getShelfCount(module) : value}
      onChange={onChange}
      {...COUNT_RANGES[name]}
    />
  );
}
