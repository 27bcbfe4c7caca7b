import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import DecorPicker from '../../../components/DecorPicker';
import { BOARD_FINISHES } from '../../../constants/materials';
import { useSettings } from '../../../contexts/SettingsContext';
import { listModuleDecors } from '../../../lib/materials/decors';
import { isBoard } from '../../../lib/materials/surfaces';

const DECOR_FIELD_NAMES = ['decor', 'frontDecor', 'carcassDecor'];

/**
 * The fields finishFieldName and decorFieldName of the enclosing form. A new finish starts with the decor that
 * modules already have in it, because another one would take its own sheets.
 */
export default function SurfaceFields({
  finishFieldName,
  decorFieldName,
  finishes = BOARD_FINISHES,
  modules,
  onFinishChange,
}) {
  const { t } = useTranslation();
  const { decors: storedDecors } = useSettings();
  const finishField = useController({ name: finishFieldName }).field;
  const decorField = useController({ name: decorFieldName }).field;
  const [moduleDecors] = useState(() => listModuleDecors(modules));
  const unsavedDecors = useWatch({ name: DECOR_FIELD_NAMES }).filter(
    (decor) => decor && !storedDecors.some(({ id }) => id === decor.id),
  );
  const finish = finishField.value;

  function changeFinish(nextFinish) {
    if (nextFinish === finish) return;
    finishField.onChange(nextFinish);
    decorField.onChange(moduleDecors.find((decor) => decor.finish === nextFinish) ?? null);
    onFinishChange?.(nextFinish);
  }

  return (
    <>
      <ChoiceGroup
        label={t(`furniture.options.${finishFieldName}`)}
        options={finishes.map((value) => ({ value, label: t(`common.finishes.${value}`) }))}
        value={finish}
        onChange={changeFinish}
      />
      {isBoard({ finish }) && (
        <DecorPicker
          key={finish}
          label={t(`furniture.options.${decorFieldName}`)}
          finish={finish}
          value={decorField.value}
          usedDecors={[...moduleDecors, ...unsavedDecors]}
          onChange={decorField.onChange}
        />
      )}
    </>
  );
}
