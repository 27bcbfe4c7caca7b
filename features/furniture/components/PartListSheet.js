import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { COLORS } from '../../../constants/theme';
import useAction from '../../../hooks/useAction';
import { getModuleName, getPartTitle } from '../../../lib/furniture/labels';
import { listRemovedPartKeys, restorePart } from '../../../lib/furniture/partEdits';
import AddPartSheet from './AddPartSheet';
import PartRow from './PartRow';

/** Lists the parts of module. onSave receives [module] when a part is added or restored. */
export default function PartListSheet({ module, onSelectPart, onSave, onClose }) {
  const { t } = useTranslation();
  const [isAddingPart, setIsAddingPart] = useState(false);
  const [saveRestoredPart] = useAction((partKey) => onSave([restorePart(module, partKey)]));

  if (isAddingPart) {
    return <AddPartSheet module={module} onSave={onSave} onClose={() => setIsAddingPart(false)} />;
  }

  const removedRows = listRemovedPartKeys(module).map((key) => (
    <ListRow
      key={key}
      title={getPartTitle(t, { key })}
      titleColor={COLORS.secondaryText}
      subtitle={t('furniture.part.removed')}
      status={t('furniture.part.restore')}
      trailing={null}
      onPress={() => saveRestoredPart(key)}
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
