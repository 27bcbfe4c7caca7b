import { useFormState, useWatch } from 'react-hook-form';
import Columns from '../../../components/common/Columns';
import { listLayoutOptions } from '../../../lib/furniture/availableOptions';
import { VARIANTS_BY_KIND } from '../../../lib/furniture/schemas';
import BayFrontsField from './BayFrontsField';
import CountField from './CountField';
import DoorCountField from './DoorCountField';
import OptionField from './OptionField';
import WardrobeBaysField from './WardrobeBaysField';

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
