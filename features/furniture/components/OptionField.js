import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Checkbox from '../../../components/common/Checkbox';
import ChoiceField from '../../../components/common/ChoiceField';
import FormField from '../../../components/common/FormField';
import { LENGTH_RANGES, OPTION_CHOICES } from '../../../lib/furniture/schemas';

/** A checkbox bound to the boolean field `name` of the enclosing form. */
export function CheckboxField({ name, label }) {
  const { value, onChange } = useController({ name }).field;
  return <Checkbox label={label} isChecked={value} onChange={onChange} />;
}

/** The field of a construction option that is a length, one of several choices, or on or off. */
export default function OptionField({ name, choices = OPTION_CHOICES[name], ...props }) {
  const { t } = useTranslation();
  const fieldProps = {
    name,
    label: t(`furniture.options.${name}`),
    hint: t(`furniture.hints.${name}`, { defaultValue: '' }),
    ...props,
  };
  if (name in LENGTH_RANGES) return <FormField isNumeric unit="mm" {...fieldProps} />;
  if (!choices) return <CheckboxField {...fieldProps} />;
  const options = choices.map((value) => ({
    value,
    label: t(`furniture.choices.${name}.${value}`),
  }));
  return <ChoiceField options={options} {...fieldProps} />;
}
