import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../../components/common/Banner';
import DiscardSheet from '../../../components/common/DiscardSheet';
import { getErrorMessage } from '../../../utils/UserError';

/** After a failed write, offers to try again, and asks before the screen is left unsaved. */
export default function SaveFailure({ store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveError = useStore(store, (state) => state.saveError);
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(Boolean(saveError), ({ data }) => setBlockedAction(data.action));

  if (!saveError) return null;
  return (
    <>
      <Banner
        tone="error"
        message={t('design.notSaved', { reason: getErrorMessage(t, saveError) })}
        actionLabel={t('common.retry')}
        onAction={store.getState().saveChanges}
      />
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
