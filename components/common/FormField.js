import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the field `name` of the enclosing FormScreen or FormSheet. */
export default function FormField({ name, onBlur, ...props }) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ name });

  function handleBlur() {
    markTouched();
    onBlur?.();
  }

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={handleBlur}
      {...props}
    />
  );
}
