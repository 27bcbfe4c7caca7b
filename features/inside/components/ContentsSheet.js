import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../../components/common/BottomSheet';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import ScrollBody from '../../../components/common/ScrollBody';
import CountField from '../../../components/CountField';
import { listDrawerFaces } from '../../../lib/furniture/builders/buildPullOuts';
import { getShelfCount } from '../../../lib/furniture/zones/automaticCounts';
import {
  changeContents,
  setContents,
  setContentsCount,
  setDrawerHeight,
} from '../../../lib/furniture/zones/fittingEdits';
import { findDividerAt, hasInnerPullOut } from '../../../lib/furniture/zones/layOutZones';
import { isDivided, moveShelf, setDividerStyle } from '../../../lib/furniture/zones/zoneEdits';
import { hasAppliance } from '../../../lib/furniture/zones/zoneTree';
import { getLength } from '../../../lib/geometry/boxes';
import { listContentsParts } from '../../../lib/inside/insideView';
import { APPLIANCE_TYPES, COUNT_RANGES, SHELF_STYLES } from '../../../lib/records/zone';
import LengthFields from './LengthFields';

const CONTENTS_TYPES = [
  null,
  'shelves',
  'drawers',
  'hanger',
  'rack',
  'kneeSpace',
  ...APPLIANCE_TYPES,
];
const FIELDS_PER_ROW = 3;

function listShelfFields(t, module, { zone }) {
  return listContentsParts(module, zone).map(({ key, yMm }, index) => ({
    label: t('inside.shelfNumber', { number: index + 1 }),
    valueMm: module.yMm + yMm,
    edit: (current, zoneId, heightMm) => moveShelf(current, zoneId, key, heightMm - current.yMm),
  }));
}

function listDrawerFields(t, layout) {
  const { heightsMm } = layout.zone.contents;
  if (heightsMm.length === 1) return [];
  const faces = listDrawerFaces(heightsMm, hasInnerPullOut(layout) ? layout.opening : layout.face);
  return faces.map((face, index) => ({
    label: t('inside.drawerNumber', { number: index + 1 }),
    valueMm: getLength(face, 'y'),
    isOptional: true,
    isAutomatic: heightsMm[index] === null,
    edit: (module, zoneId, heightMm) => setDrawerHeight(module, zoneId, index, heightMm),
  }));
}

function describeApplianceField(t, { zone: { contents }, opening }) {
  return {
    label: t('inside.applianceWidth'),
    valueMm: contents.widthMm ?? getLength(opening, 'x'),
    isOptional: true,
    isAutomatic: contents.widthMm === null,
    edit: (module, zoneId, widthMm) => changeContents(module, zoneId, { widthMm }),
  };
}

function listLengthFields(t, module, layout) {
  const { zone } = layout;
  if (zone.contents?.type === 'shelves') return listShelfFields(t, module, layout);
  if (zone.contents?.type === 'drawers') return listDrawerFields(t, layout);
  return hasAppliance(zone) ? [describeApplianceField(t, layout)] : [];
}

/** A ChoiceGroup whose label and values are named under inside.<name>. */
function NamedChoices({ name, values, ...props }) {
  const { t } = useTranslation();
  const options = values.map((value) => ({ value, label: t(`inside.${name}.${value}`) }));
  return <ChoiceGroup label={t(`inside.${name}.label`)} options={options} {...props} />;
}

/** Everything about what the selected zone holds. It is docked, and each change applies at once. */
export default function ContentsSheet({ module, layout, editZone, tryEdit, title, onClose }) {
  const { t } = useTranslation();
  const { id, contents } = layout.zone;
  const type = isDivided(layout) ? undefined : (contents?.type ?? null);
  const divider = findDividerAt(layout, 'top');
  return (
    <BottomSheet isDocked title={title} onClose={onClose}>
      <ScrollBody>
        {type in COUNT_RANGES && (
          <CountField
            {...COUNT_RANGES[type]}
            label={t(`inside.counts.${type}`)}
            value={
              contents.count ?? contents.heightsMm?.length ?? getShelfCount(contents, layout.face)
            }
            onChange={(count) => tryEdit(setContentsCount, [count])}
          />
        )}
        {chunk(listLengthFields(t, module, layout), FIELDS_PER_ROW).map((fields, index) => (
          <LengthFields key={`${id} ${index}`} fields={fields} editZone={editZone} />
        ))}
        {type === 'shelves' && (
          <NamedChoices
            name="shelfStyles"
            values={SHELF_STYLES}
            value={contents.style}
            onChange={(style) => tryEdit(changeContents, [{ style }])}
          />
        )}
        {type === 'drawers' && !layout.isCovered && (
          <NamedChoices
            name="isInset"
            values={[false, true]}
            value={contents.isInset}
            onChange={(isInset) => tryEdit(changeContents, [{ isInset }])}
          />
        )}
        <ChoiceGroup
          label={t('inside.contents')}
          options={CONTENTS_TYPES.map((value) => ({
            value,
            label: t(`inside.contentsTypes.${value ?? 'empty'}`),
          }))}
          value={type}
          onChange={(nextType) =>
            nextType !== type && tryEdit(setContents, [nextType], { selectsLeaf: true })
          }
        />
        {divider?.styles.length > 1 && (
          <NamedChoices
            name="dividerStyles"
            values={divider.styles}
            value={divider.style}
            onChange={(style) => tryEdit((current) => setDividerStyle(current, divider.id, style))}
          />
        )}
      </ScrollBody>
    </BottomSheet>
  );
}
