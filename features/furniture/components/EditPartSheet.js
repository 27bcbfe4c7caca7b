import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import ScrollBody from '../../../components/common/ScrollBody';
import { getModuleName, getPartTitle } from '../../../lib/furniture/labels';
import EditPartForm from './EditPartForm';

/** Docked, so that the view above stays usable. onSave receives [module], and may throw a UserError. */
export default function EditPartSheet({ module, partKey, onSave, onDirtyChange, onClose }) {
  const { t } = useTranslation();
  const part = module.parts.find(({ key }) => key === partKey);
  // An undo can remove the part while its sheet is open.
  if (!part) return null;

  const sheetProps = {
    isDocked: true,
    title: getPartTitle(t, part),
    subtitle: getModuleName(t, module),
    onClose,
  };
  if (module.damagedColumns) {
    return (
      <BottomSheet {...sheetProps}>
        <ScrollBody>
          <Banner tone="error" message={t('furniture.errors.damaged')} />
        </ScrollBody>
      </BottomSheet>
    );
  }
  return (
    <EditPartForm
      key={`${module.id}/${partKey}`}
      module={module}
      part={part}
      onSave={onSave}
      onDirtyChange={onDirtyChange}
      {...sheetProps}
    />
  );
}
