import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import IconButton from '../../../components/common/IconButton';

export default function UndoButtons({ store }) {
  const { t } = useTranslation();
  const { undoSteps, redoSteps, undoStep, redoStep } = useStore(store);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={undoSteps.length === 0}
        onPress={undoStep}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('common.redo')}
        disabled={redoSteps.length === 0}
        onPress={redoStep}
      />
    </>
  );
}
