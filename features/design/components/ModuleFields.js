import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Columns from '../../../components/common/Columns';
import CommitField from '../../../components/common/CommitField';
import { MIN_LENGTH_MM } from '../../../constants/limits';
import { COLORS } from '../../../constants/theme';
import { useDocumentState } from '../../../contexts/DocumentContext';
import { findModule } from '../../../lib/placement/designModules';
import { getModulePosition, positionModule } from '../../../lib/placement/moveModule';
import { resizeModule, SIZE_FIELDS_BY_AXIS } from '../../../lib/placement/resizeModule';
import { createLengthSchema } from '../../../utils/fieldSchemas';
import useDesignEdits from '../hooks/useDesignEdits';
import { getFieldLabel } from '../services/getFieldLabel';

function listSizeFields(module) {
  return Object.entries(SIZE_FIELDS_BY_AXIS).map(([axis, name]) => ({
    name,
    valueMm: module[name],
    minMm: MIN_LENGTH_MM,
    edit: (design, sizeMm) => resizeModule(design, module.id, { axis, sizeMm }),
  }));
}

function listPositionFields(module, room) {
  return Object.entries(getModulePosition(room, module))
    .filter(([, valueMm]) => Number.isFinite(valueMm))
    .map(([name, valueMm]) => ({
      name,
      valueMm,
      minMm: 0,
      edit: (design, distanceMm) => positionModule(design, module.id, { [name]: distanceMm }),
    }));
}

/** The size or the position of module, typed. */
export default function ModuleFields({ module, showsPosition, onFocus }) {
  const { t } = useTranslation();
  const room = useDocumentState((state) => state.content.room);
  const { editDesign } = useDesignEdits();
  const [errorsByName, setErrorsByName] = useState({});
  const fields = showsPosition ? listPositionFields(module, room) : listSizeFields(module);

  // A field also commits when it unmounts, which an undo that removes its module causes.
  function commitField(field, valueMm) {
    editDesign((design) => (findModule(design, module.id) ? field.edit(design, valueMm) : design));
  }

  return (
    <>
      <Columns>
        {fields.map((field) => (
          <CommitField
            key={`${module.id} ${field.name}`}

            label={getFieldLabel(t, field.name, module)}
            unit="mm"
            isNumeric
            storedText={String(field.valueMm)}
            schema={createLengthSchema(t, { minMm: field.minMm })}
            onFocus={onFocus}
            onErrorChange={(error) =>
              setErrorsByName((errors) => ({ ...errors, [field.name]: error }))
            }
            onCommit={(valueMm) => commitField(field, valueMm)}
          />
        ))}
      </Columns>
      {fields
        .filter(({ name }) => errorsByName[name])
        .map(({ name }) => (
          <AppText key={name} role="alert" variant="caption" color={COLORS.danger}>
            {errorsByName[name]}
          </AppText>
        ))}
    </>
  );
}
