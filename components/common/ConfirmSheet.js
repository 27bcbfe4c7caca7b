import { useTranslation } from 'react-i18next';
import useAction from '../../hooks/useAction';
import ActionBar from './ActionBar';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ScrollBody from './ScrollBody';

/** onConfirm may be async; its error is shown and the bottom sheet stays open. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [runConfirm, isPending] = useAction(onConfirm);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollBody>
        <AppText>{message}</AppText>
        {children}
      </ScrollBody>
      <ActionBar>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          isPending={isPending}
          onPress={() => runConfirm()}
        />
      </ActionBar>
    </BottomSheet>
  );
}
