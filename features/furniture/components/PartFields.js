import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import ChoiceField from '../../../components/common/ChoiceField';
import Columns from '../../../components/common/Columns';
import FormField from '../../../components/common/FormField';
import { useDocumentState } from '../../../contexts/DocumentContext';
import { canBeDoubled } from '../../../lib/furniture/createPart';
import { getEdgeName } from '../../../lib/furniture/labels';
import {
  canHaveMirror,
  isHeightAdjustable,
  listPartFinishes,
} from '../../../lib/furniture/partEdits';
import { EDGES } from '../../../lib/furniture/partGeometry';
import { HINGE_COUNTS } from '../../../lib/furniture/schemas';
import { isBoard, isFramed, isGlazing } from '../../../lib/materials/surfaces';
import { parseLengthMm } from '../../../utils/parseNumbers';
import { hasRailClearanceField } from '../hooks/usePartForm';
import OptionField, { CheckboxField } from './OptionField';
import SurfaceFields from './SurfaceFields';
import ThicknessWarning from './ThicknessWarning';

// The edge that faces the room comes first.
const EDGE_ORDERS = {
  front: ['left', 'right', 'top', 'bottom'],
  side: ['right', 'left', 'top', 'bottom'],
  horizontal: ['top', 'bottom', 'left', 'right'],
};

/** How an added part lies in its module, if it is drawn at all. */
function PositionFields({ isPositioned }) {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const names = ['xMm', 'yMm', 'zMm'];
  return (
    <>
      <ChoiceField
        name="plane"
        label={t('furniture.part.plane')}
        options={[null, 'horizontal', 'side', 'front'].map((plane) => ({
          value: plane,
          label: t(`furniture.part.planes.${plane ?? 'none'}`),
        }))}
      />
      {(isPositioned || names.some((name) => errors[name])) && (
        <>
          <Columns>
            {names.map((name) => (
              <FormField
                key={name}
                name={name}
                label={t(`furniture.part.position.${name}`)}
                unit="mm"
                isNumeric
              />
            ))}
          </Columns>
          <AppText variant="caption">{t('furniture.part.positionHint')}</AppText>
        </>
      )}
    </>
  );
}

/** The fields of a usePartForm form. sizeBanner shows below the sizes. */
export default function PartFields({ module, part, sizeBanner }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const modules = useDocumentState((state) => state.content.modules);
  const [finish, thicknessText, isDoubled, chosenPlane] = useWatch({
    name: ['finish', 'thicknessMm', 'isDoubled', 'plane'],
  });
  const plane = chosenPlane ?? 'front';
  const thicknessMm = parseLengthMm(thicknessText).lengthMm;
  const offersDoubling = canBeDoubled({ finish, thicknessMm });

  function resetFinishFields(nextFinish) {
    setValue('grainLocked', nextFinish === 'woodgrain', { shouldDirty: true });
    // A stored pane has no banding, which the board that replaces it needs.
    if (isGlazing(part) && isGlazing({ finish })) {
      const edges = plane === 'front' ? EDGES : EDGE_ORDERS[plane].slice(0, 1);
      setValue('bandEdges', edges, { shouldDirty: true });
    }
  }

  return (
    <>
      {part.role === 'custom' && <FormField name="name" label={t('furniture.part.name')} />}
      <Columns>
        {['widthMm', 'heightMm', 'thicknessMm'].map((name) => (
          <FormField key={name} name={name} label={t(`common.sizes.${name}`)} unit="mm" isNumeric />
        ))}
      </Columns>
      {offersDoubling && (
        <CheckboxField
          name="isDoubled"
          label={t('furniture.part.isDoubled', { thicknessMm: thicknessMm / 2 })}
        />
      )}
      {!(offersDoubling && isDoubled) && <ThicknessWarning name="thicknessMm" finish={finish} />}
      {part.role === 'custom' && <PositionFields isPositioned={chosenPlane !== null} />}
      {sizeBanner}
      {isHeightAdjustable(part) && (
        <FormField
          name="yMm"
          label={t('furniture.part.yMm')}
          hint={t('furniture.part.yMmHint')}
          unit="mm"
          isNumeric
        />
      )}
      {hasRailClearanceField(module, part) && <OptionField name="railClearanceMm" />}
      <SurfaceFields
        finishFieldName="finish"
        decorFieldName="decor"
        finishes={listPartFinishes(part)}
        modules={modules}
        onFinishChange={resetFinishFields}
      />
      {isFramed({ ...part, finish }) && (
        <AppText variant="secondary">{t('furniture.part.framedHint')}</AppText>
      )}
      {isBoard({ finish }) && (
        <>
          <ChoiceField
            isMultiple
            name="bandEdges"
            label={t('furniture.part.bandEdges')}
            options={EDGE_ORDERS[plane].map((edge) => ({
              value: edge,
              label: getEdgeName(t, { plane }, edge),
            }))}
          />
          <CheckboxField
            name="grainLocked"
            label={t(`furniture.part.grainLocked.${part.grainAxis}`)}
          />
          {canHaveMirror(part) && (
            <CheckboxField name="hasMirror" label={t('furniture.part.hasMirror')} />
          )}
        </>
      )}
      {part.motion?.type === 'hinge' && (
        <ChoiceField
          name="hingeCount"
          label={t('furniture.part.hingeCount')}
          options={[
            { value: null, label: t('furniture.automatic') },
            ...HINGE_COUNTS.map((count) => ({ value: count, label: String(count) })),
          ]}
        />
      )}
    </>
  );
}
