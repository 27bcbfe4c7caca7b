import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useAction from '../../hooks/useAction';
import ActionBar from './ActionBar';
import Button from './Button';
import ScrollBody from './ScrollBody';

/** The fields and buttons of a form. If onSubmit throws, the error shows and the text stays. */
export default function FormBody({ form, submitLabel, onSubmit, onCancel, children }) {
  const { t } = useTranslation();
  const [submitForm, isPending] = useAction(form.handleSubmit((values) => onSubmit(values)));
  return (
    <FormProvider {...form}>
      <ScrollBody>{children}</ScrollBody>
      <ActionBar>
        <Button variant="danger" label={t('common.cancel')} onPress={onCancel} />
        <Button
          variant="save"
          label={submitLabel ?? t('common.save')}
          isPending={isPending}
          onPress={() => submitForm()}
        />
      </ActionBar>
    </FormProvider>
  );
}
