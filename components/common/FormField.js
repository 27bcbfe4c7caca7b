import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the field `name` of the enclosing FormScreen or FormSheet. */
export default function FormField({ name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
