import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Choice from '../../../components/common/Choice';
import Toolbar from '../../../components/common/Toolbar';
import { SPACING } from '../../../constants/theme';
import { setContents } from '../../../lib/furniture/zones/fittingEdits';
import { findDividerAt, findSiblingLevel } from '../../../lib/furniture/zones/layOutZones';
import {
  equalizeZones,
  findEqualizedLayout,
  hasUnevenContents,
  isDivided,
  mergeZone,
  moveDivider,
  resizeZone,
  splitZone,
} from '../../../lib/furniture/zones/zoneEdits';
import { getLength } from '../../../lib/geometry/boxes';
import { getDividerBox } from '../../../lib/inside/insideView';
import LengthFields from './LengthFields';

const QUICK_TYPES = [null, 'shelves', 'drawers', 'hanger'];

function describeSizeField(t, layout, axis) {
  const level = findSiblingLevel(layout, axis);
  return {
    label: t(axis === 'x' ? 'common.sizes.widthMm' : 'common.sizes.heightMm'),
    valueMm: getLength(layout.opening, axis),
    isOptional: true,
    isAutomatic: level?.zone.sizeMm === null,
    // Without siblings, the size is that of the module.
    edit: level && ((module, zoneId, sizeMm) => resizeZone(module, zoneId, axis, sizeMm)),
  };
}

/** Returns the field of the shelf above the zone or, under the top, of the one below it. */
function listShelfFields(t, module, layout) {
  const side = ['top', 'bottom'].find((edge) => findDividerAt(layout, edge));
  if (!side) return [];
  const divider = findDividerAt(layout, side);
  return [
    {
      label: t(`inside.shelfAt.${side}`),
      valueMm: module.yMm + getDividerBox(module, divider).minY,
      edit: (current, _, heightMm) => moveDivider(current, divider.id, heightMm - current.yMm),
    },
  ];
}

/** The sizes, contents and tools of the selected zone. While isTyping, only the sizes show. */
export default function ZonePanel({ module, layout, editZone, tryEdit, isTyping, onShowDetails }) {
  const { t } = useTranslation();
  const type = isDivided(layout) ? undefined : (layout.zone.contents?.type ?? null);
  const fields = [
    describeSizeField(t, layout, 'x'),
    describeSizeField(t, layout, 'y'),
    ...listShelfFields(t, module, layout),
  ];
  const tools = [
    {
      icon: 'pause-outline',
      label: t('inside.tools.addDivider'),
      onPress: () => tryEdit(splitZone, ['x'], { selectsLeaf: true }),
    },
    {
      icon: 'reorder-two-outline',
      label: t('inside.tools.addShelf'),
      onPress: () => tryEdit(splitZone, ['y'], { selectsLeaf: true }),
    },
    {
      icon: 'git-compare-outline',
      label: t('inside.tools.equalize'),
      disabled: !findEqualizedLayout(layout) && !hasUnevenContents(module, layout.zone),
      onPress: () => tryEdit(equalizeZones, ['openings']),
    },
    {
      icon: isDivided(layout) ? 'contract-outline' : 'trash-outline',
      label: t(isDivided(layout) ? 'inside.tools.merge' : 'inside.tools.remove'),
      disabled: !findEqualizedLayout(layout),
      onPress: () => tryEdit(mergeZone),
    },
  ];

  // Choosing the present contents again opens their details.
  function chooseContents(nextType) {
    if (nextType === type) onShowDetails();
    else tryEdit(setContents, [nextType], { selectsLeaf: true });
  }

  return (
    <>
      <View style={styles.body}>
        <LengthFields key={layout.zone.id} fields={fields} editZone={editZone} />
        {!isTyping && (
          <View role="radiogroup" aria-label={t('inside.contents')} style={styles.choices}>
            {QUICK_TYPES.map((value) => (
              <Choice
                key={String(value)}
                label={t(`inside.contentsTypes.${value ?? 'empty'}`)}
                isSelected={value === type}
                style={styles.choice}
                onPress={() => chooseContents(value)}
              />
            ))}
            <Choice
              role="button"
              aria-checked={undefined}
              label={t('inside.more')}
              isSelected={type !== undefined && !QUICK_TYPES.includes(type)}
              style={styles.choice}
              onPress={onShowDetails}
            />
          </View>
        )}
      </View>
      {/* The key makes the second tap of a double tap meet a new control, which ignores it. */}
      {!isTyping && <Toolbar key={`${layout.zone.id} ${module.parts.length}`} tools={tools} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
  choice: { paddingHorizontal: 1 },
});
