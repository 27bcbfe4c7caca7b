import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import FormSheet from '../../../components/common/FormSheet';
import { createPart, CUSTOM_DRAFT } from '../../../lib/furniture/createPart';
import { getModuleName } from '../../../lib/furniture/labels';
import { addCustomPart } from '../../../lib/furniture/partEdits';
import usePartForm from '../hooks/usePartForm';
import PartFields from './PartFields';

/** Adds a custom part, which starts in the carcass material. */
export default function AddPartSheet({ module, onSave, onClose }) {
  const { t } = useTranslation();
  const [part] = useState({
    ...createPart(module, CUSTOM_DRAFT),
    widthMm: null,
    heightMm: null,
    thicknessMm: module.constructionOptions.carcassThicknessMm,
  });
  const { form } = usePartForm(module, part);

  async function addPart(values) {
    await onSave([addCustomPart(module, values)]);
    onClose();
  }

  return (
    <FormSheet
      title={t('furniture.part.add')}
      subtitle={getModuleName(t, module)}
      form={form}
      onSubmit={addPart}
      onClose={onClose}
    >
      <AppText variant="secondary">{t('furniture.part.customHint')}</AppText>
      <PartFields module={module} part={part} />
    </FormSheet>
  );
}
