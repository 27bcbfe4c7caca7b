import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import DiscardSheet from './DiscardSheet';
import FormBody from './FormBody';
import Screen from './Screen';

/**
 * A Screen around a useSchemaForm form, which asks before unsaved changes are discarded. onSubmit
 * receives the parsed values. Afterwards the screen dispatches getExitAction(result of onSubmit),
 * by default going back. bottomSheet is a BottomSheet that the form has open.
 */
export default function FormScreen({
  form,
  onSubmit,
  getExitAction = CommonActions.goBack,
  bottomSheet,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  const [exitAction, setExitAction] = useState(null);

  usePreventRemove(isDirty && !exitAction, ({ data }) => setBlockedAction(data.action));

  // Dispatching from an effect lets usePreventRemove release the screen first.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [navigation, exitAction]);

  async function submitAndExit(values) {
    setExitAction(getExitAction(await onSubmit(values)));
  }

  return (
    <Screen {...screenProps}>
      <FormBody form={form} onSubmit={submitAndExit} onCancel={() => navigation.goBack()}>
        {children}
      </FormBody>
      {blockedAction ? (
        <DiscardSheet
          onDiscard={() => setExitAction(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      ) : (
        bottomSheet
      )}
    </Screen>
  );
}
