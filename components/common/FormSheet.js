import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import useReportedValue from '../../hooks/useReportedValue';
import BottomSheet from './BottomSheet';
import DiscardSheet from './DiscardSheet';
import FormBody from './FormBody';

/**
 * A BottomSheet around a useSchemaForm form. onSubmit receives the parsed values and closes it.
 * Pass onDiscard while there are changes outside the form, which discarding must also take back.
 */
export default function FormSheet({
  form,
  submitLabel,
  onSubmit,
  onClose,
  onDiscard,
  onDirtyChange,
  children,
  ...bottomSheetProps
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useReportedValue(isDirty, onDirtyChange);
  const requestClose = () => (isDirty || onDiscard ? setIsConfirmingDiscard(true) : onClose());

  function discardChanges() {
    onDiscard?.();
    onClose();
  }

  if (isConfirmingDiscard)
    return (
      <DiscardSheet onDiscard={discardChanges} onClose={() => setIsConfirmingDiscard(false)} />
    );
  return (
    <BottomSheet onClose={requestClose} {...bottomSheetProps}>
      <FormBody form={form} submitLabel={submitLabel} onSubmit={onSubmit} onCancel={requestClose}>
        {children}
      </FormBody>
    </BottomSheet>
  );
}
