import { useTranslation } from 'react-i18next';
import { getModuleName, getPartTitle } from '../../../lib/furniture/labels';
import EditPartForm from './EditPartForm';

/** Docked, so that the view above stays usable. onSave receives [module], and may throw a UserError. */
export default function EditPartSheet({ module, partKey, onSave, onDirtyChange, onClose }) {
  const { t } = useTranslation();
  const part = module.parts.find(({ key }) => key === partKey);
  // An undo can remove the part while its sheet is open.
  if (!part) return null;

  return (
    <EditPartForm
      key={`${module.id}/${partKey}`}
      module={module}
      part={part}
      onSave={onSave}
      onDirtyChange={onDirtyChange}
      isDocked
      title={getPartTitle(t, part)}
      subtitle={getModuleName(t, module)}
      onClose={onClose}
    />
  );
}
