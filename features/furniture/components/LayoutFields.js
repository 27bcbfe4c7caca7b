import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/common/Card';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import Columns from '../../../components/common/Columns';
import { SPACING } from '../../../constants/theme';
import { listDoorCounts, listLayoutOptions } from '../../../lib/furniture/availableOptions';
import { getShelfCount } from '../../../lib/furniture/builders/buildShelves';
import { listWardrobeBays } from '../../../lib/furniture/kinds/wardrobe';
import {
  BAY_FRONTS,
  BAY_ITEM_RANGES,
  COUNT_RANGES,
  MAX_BAY_COUNT,
  VARIANTS_BY_KIND,
} from '../../../lib/furniture/schemas';
import OptionField from './OptionField';
import Stepper from './Stepper';

const ROWS = [
  ['bays'],
  ['bayFronts'],
  ['blindSide'],
  ['adjoiningDepthMm'],
  ['ovenWidthMm', 'ovenHeightMm'],
  ['microwaveWidthMm', 'microwaveHeightMm'],
  ['drawerSectionHeightMm'],
  ['fridgeHeightMm'],
  ['drawerCount'],
  ['doorCount'],
  ['hingeSide'],
  ['shelfCount'],
  ['shelfStyle'],
  ['hasTopDrawer'],
  ['trayCount'],
  ['railClearanceMm'],
  ['slatWidthMm', 'slatGapMm'],
  ['hasBattens'],
];

const FIELD_COMPONENTS = {
  bays: WardrobeBaysField,
  bayFronts: BayFrontsField,
  doorCount: DoorCountField,
  drawerCount: CountField,
  shelfCount: CountField,
  trayCount: CountField,
};

/** The field of a counted option. The shelf count follows the height until it is changed here. */
function CountField({ name, module }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ name });
  return (
    <Stepper
      label={t(`furniture.options.${name}`)}
      value={name === 'shelfCount' ? getShelfCount(module) : value}
      onChange={onChange}
      {...COUNT_RANGES[name]}
    />
  );
}

function DoorCountField({ name, module }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ name });
  const doorCounts = listDoorCounts(module);
  if (doorCounts.length === 1) return null;

  const isPerBay = module.kind === 'wardrobe' && module.constructionOptions.variant === 'hinged';
  return (
    <ChoiceGroup
      label={t(isPerBay ? 'furniture.options.doorsPerBay' : 'furniture.options.doorCount')}
      options={[
        { value: null, label: t('furniture.automatic') },
        ...doorCounts.map((count) => ({ value: count, label: String(count) })),
      ]}
      value={doorCounts.includes(value) ? value : null}
      onChange={onChange}
    />
  );
}

/**
 * The number of bays, and the controls of one bay at a time, from renderBay(bay, changeBay). An
 * added bay copies the last one.
 */
function BayListField({ name, bays, renderBay }) {
  const { t } = useTranslation();
  const { onChange } = useController({ name }).field;
  const [chosenIndex, setChosenIndex] = useState(0);
  const bayIndex = Math.min(chosenIndex, bays.length - 1);
  const changeBay = (changedBay) =>
    onChange(bays.map((bay, index) => (index === bayIndex ? changedBay : bay)));

  return (
    <View style={styles.field}>
      <Stepper
        label={t('furniture.options.bays')}
        value={bays.length}
        min={1}
        max={MAX_BAY_COUNT}
        onChange={(count) => onChange([...bays, bays.at(-1)].slice(0, count))}
      />
      <Card>
        <ChoiceGroup
          label={t('furniture.options.bayIndex')}
          options={bays.map((_, index) => ({
            value: index,
            label: t('furniture.bayName', { number: index + 1 }),
          }))}
          value={bayIndex}
          onChange={setChosenIndex}
        />
        {renderBay(bays[bayIndex], changeBay)}
      </Card>
    </View>
  );
}

function WardrobeBaysField({ name, module }) {
  const { t } = useTranslation();
  const renderBay = (bay, changeBay) =>
    Object.entries(BAY_ITEM_RANGES).map(([itemName, range]) => (
      <Stepper
        key={itemName}
        label={t(`furniture.options.${itemName}`)}
        value={bay[itemName]}
        onChange={(count) => changeBay({ ...bay, [itemName]: count })}
        {...range}
      />
    ));
  return <BayListField name={name} bays={listWardrobeBays(module)} renderBay={renderBay} />;
}

function BayFrontsField({ name, module }) {
  const { t } = useTranslation();
  const options = BAY_FRONTS.map((value) => ({
    value,
    label: t(`furniture.choices.bayFront.${value}`),
  }));
  const renderBay = (front, changeBay) => (
    <ChoiceGroup
      label={t('furniture.options.bayFront')}
      options={options}
      value={front}
      onChange={changeBay}
    />
  );
  return (
    <BayListField name={name} bays={module.constructionOptions.bayFronts} renderBay={renderBay} />
  );
}

/** The variant of a module, and the options that apply to the chosen one. */
export default function LayoutFields({ module }) {
  const { errors } = useFormState();
  const editedModule = { ...module, constructionOptions: useWatch() };
  const optionNames = listLayoutOptions(editedModule);
  const variants = VARIANTS_BY_KIND[module.kind];
  // An invalid field blocks saving, so it shows even if its variant is no longer chosen.
  const rows = ROWS.filter((names) =>
    names.some((name) => optionNames.includes(name) || errors[name]),
  );

  return (
    <>
      {variants.length > 1 && <OptionField name="variant" choices={variants} />}
      {rows.map((names) => (
        <Columns key={names[0]}>
          {names.map((name) => {
            const Field = FIELD_COMPONENTS[name];
            return Field ? (
              <Field key={name} name={name} module={editedModule} />
            ) : (
              <OptionField key={name} name={name} />
            );
          })}
        </Columns>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
