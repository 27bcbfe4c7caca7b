import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import FormSheet from '../../../components/common/FormSheet';
import ListRow from '../../../components/common/ListRow';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import useAction from '../../../hooks/useAction';
import { listRemovedParts } from '../../../lib/furniture/buildModuleParts';
import { createCustomSpec, createPart } from '../../../lib/furniture/createPart';
import { getModuleName, getPartTitle, getSurfaceName } from '../../../lib/furniture/labels';
import { addCustomPart, isPartEdited, restorePart } from '../../../lib/furniture/partEdits';
import { getSurfaceColor } from '../../../lib/materials/surfaces';
import usePartForm from '../hooks/usePartForm';
import PartFields from './PartFields';

function PartRow({ module, part, onPress }) {
  const { t } = useTranslation();
  const { widthMm, heightMm, thicknessMm } = part;
  return (
    <ListRow
      title={getPartTitle(t, part)}
      subtitle={`${widthMm} × ${heightMm} × ${thicknessMm} · ${getSurfaceName(t, part)}`}
      leading={<View style={[styles.swatch, { backgroundColor: getSurfaceColor(part) }]} />}
      status={isPartEdited(module, part) && t('furniture.part.edited')}
      onPress={onPress}
    />
  );
}

/** Adds a custom part, which starts in the carcass material. */
function AddPartSheet({ module, onSave, onClose }) {
  const { t } = useTranslation();
  const [part] = useState({
    ...createPart(module, createCustomSpec('custom')),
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
      <PartFields module={module} part={part} />
    </FormSheet>
  );
}

/** Lists the parts of module. onSave receives [module] when a part is added or restored. */
export default function PartListSheet({ module, onSelectPart, onSave, onClose }) {
  const { t } = useTranslation();
  const [isAddingPart, setIsAddingPart] = useState(false);
  const [saveRestoredPart] = useAction((partKey) => onSave([restorePart(module, partKey)]));

  if (isAddingPart) {
    return <AddPartSheet module={module} onSave={onSave} onClose={() => setIsAddingPart(false)} />;
  }

  const removedRows = listRemovedParts(module).map((part) => (
    <ListRow
      key={part.key}
      title={getPartTitle(t, part)}
      titleColor={COLORS.secondaryText}
      subtitle={t('furniture.part.removed')}
      status={t('furniture.part.restore')}
      trailing={null}
      onPress={() => saveRestoredPart(part.key)}
    />
  ));
  return (
    <BottomSheet
      isTall
      title={t('furniture.partsTitle')}
      subtitle={getModuleName(t, module)}
      onClose={onClose}
    >
      <FlatList
        data={module.parts}
        renderItem={({ item }) => (
          <PartRow module={module} part={item} onPress={() => onSelectPart(item.key)} />
        )}
        initialNumToRender={14}
        ListHeaderComponent={<>{removedRows}</>}
      />
      <ActionBar>
        <Button icon="add" label={t('furniture.part.add')} onPress={() => setIsAddingPart(true)} />
      </ActionBar>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SPACING.xl,
    height: SPACING.xl,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
  },
});
