import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../components/common/ChoiceField';
import Columns from '../../../components/common/Columns';
import FormField from '../../../components/common/FormField';
import { getEdgeName } from '../../../lib/furniture/labels';
import { isHeightAdjustable, listPartFinishes } from '../../../lib/furniture/partEdits';
import { hasRailClearanceField } from '../hooks/usePartForm';
import CheckboxField from './CheckboxField';
import DecorField from './DecorField';
import FinishField from './FinishField';
import OptionField from './OptionField';
import ThicknessWarning from './ThicknessWarning';

// The edge that faces the room comes first.
const EDGE_ORDERS = {
  front: ['left', 'right', 'top', 'bottom'],
  side: ['right', 'left', 'top', 'bottom'],
  horizontal: ['top', 'bottom', 'left', 'right'],
};

/** The fields of a usePartForm form. sizeBanner shows below the sizes. */
export default function PartFields({ module, part, sizeBanner }) {
  const { t } = useTranslation();
  const finish = useWatch({ name: 'finish' });
  return (
    <>
      {part.role === 'custom' && <FormField name="name" label={t('furniture.part.name')} />}
      <Columns>
        {['widthMm', 'heightMm', 'thicknessMm'].map((name) => (
          <FormField key={name} name={name} label={t(`common.sizes.${name}`)} unit="mm" isNumeric />
        ))}
      </Columns>
      <ThicknessWarning name="thicknessMm" finish={finish} />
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
      <FinishField
        name="finish"
        finishes={listPartFinishes(part)}
        getDependentValues={(value) => ({ decorName: '', grainLocked: value === 'woodgrain' })}
      />
      {finish !== 'metal' && (
        <>
          <ChoiceField
            isMultiple
            name="bandEdges"
            label={t('furniture.part.bandEdges')}
            options={EDGE_ORDERS[part.plane].map((edge) => ({
              value: edge,
              label: getEdgeName(t, part, edge),
            }))}
          />
          <DecorField name="decorName" finish={finish} modules={[module]} />
          <CheckboxField
            name="grainLocked"
            label={t(`furniture.part.grainLocked.${part.grainAxis}`)}
          />
        </>
      )}
    </>
  );
}
