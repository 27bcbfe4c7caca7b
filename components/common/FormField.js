import { memo } from 'react';
import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the field `name` of the enclosing FormScreen or FormSheet. */
function FormField({ name, onBlur, ...props }) {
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

// useForm renders its whole form a second time on mounting.
export default memo(FormField);
