import isMatch from 'lodash/isMatch';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import Toolbar from '../../../components/common/Toolbar';
import { SPACING } from '../../../constants/theme';
import {
  canExtendFront,
  changeFront,
  divideFront,
  extendFront,
  setFront,
} from '../../../lib/furniture/zones/fittingEdits';
import { findSiblingLevel } from '../../../lib/furniture/zones/layOutZones';
import {
  equalizeZones,
  findEqualizedLayout,
  isDivided,
} from '../../../lib/furniture/zones/zoneEdits';
import { containsZone } from '../../../lib/furniture/zones/zoneTree';
import { COUNT_RANGES } from '../../../lib/records/zone';

const FRONT_TYPES = [null, 'doors', 'flap', 'sliding', 'fixed'];
const EXTENSIONS = {
  x: [
    { step: -1, name: 'left', icon: 'arrow-back-outline' },
    { step: 1, name: 'right', icon: 'arrow-forward-outline' },
  ],
  y: [
    { step: -1, name: 'up', icon: 'arrow-up-outline' },
    { step: 1, name: 'down', icon: 'arrow-down-outline' },
  ],
};

/** Returns the [{ label, fields }] that a front of type can be. */
function listFrontChoices(t, type) {
  const automatic = { label: t('furniture.automatic'), fields: { count: null } };
  const { min, max } = COUNT_RANGES.slidingDoors;
  const choicesByType = {
    doors: [
      automatic,
      ...['left', 'right'].map((hingeSide) => ({
        label: t(`inside.hingeSides.${hingeSide}`),
        fields: { count: 1, hingeSide },
      })),
      { label: t('inside.doorPair'), fields: { count: 2 } },
    ],
    flap: ['top', 'bottom'].map((hingeEdge) => ({
      label: t(`inside.hingeEdges.${hingeEdge}`),
      fields: { hingeEdge },
    })),
    sliding: [
      automatic,
      ...range(min, max + 1).map((count) => ({ label: String(count), fields: { count } })),
    ],
  };
  return choicesByType[type] ?? [];
}

/** The front of the selected zone, and the tools that make it cover more or less. */
export default function FrontPanel({ layout, tryEdit }) {
  const { t } = useTranslation();
  const { front } = layout.zone;
  // With several fronts inside the zone, no type is selected.
  const type = containsZone(layout.zone, (zone) => zone.front !== null) ? front?.type : null;
  const choices = listFrontChoices(t, type);
  const axis = findSiblingLevel(layout)?.parent.zone.split.axis ?? 'y';
  const tools = [
    ...EXTENSIONS[axis].map(({ step, name, icon }) => ({
      icon,
      label: t(`inside.extend.${name}`),
      disabled: !canExtendFront(layout, step),
      onPress: () => tryEdit(extendFront, [step]),
    })),
    {
      icon: 'grid-outline',
      label: t('inside.tools.divideFront'),
      disabled: !front || !isDivided(layout),
      onPress: () => tryEdit(divideFront, [], { selectsLeaf: true }),
    },
    {
      icon: 'git-compare-outline',
      label: t('inside.tools.equalize'),
      disabled: !findEqualizedLayout(layout, 'fronts'),
      onPress: () => tryEdit(equalizeZones, ['fronts']),
    },
  ];

  return (
    <>
      <View style={styles.body}>
        <ChoiceGroup
          options={FRONT_TYPES.map((value) => ({
            value,
            label: t(`inside.frontTypes.${value ?? 'none'}`),
          }))}
          value={type}
          onChange={(nextType) => nextType !== type && tryEdit(setFront, [nextType])}
        />
        <ChoiceGroup
          options={choices.map(({ label }, index) => ({ value: index, label }))}
          value={choices.findIndex(({ fields }) => isMatch(front, fields))}
          onChange={(index) => tryEdit(changeFront, [choices[index].fields])}
        />
      </View>
      {/* Each tool changes layout.face, so the second tap of a double tap meets a new control. */}
      <Toolbar key={JSON.stringify(layout.face)} tools={tools} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
