import { useController } from 'react-hook-form';
import Checkbox from '../../../components/common/Checkbox';

/** A checkbox bound to the boolean field `name` of the enclosing form. */
export default function CheckboxField({ name, label }) {
  const { value, onChange } = useController({ name }).field;
  return <Checkbox label={label} isChecked={value} onChange={onChange} />;
}
