import differenceBy from 'lodash/differenceBy';
import noop from 'lodash/noop';
import xor from 'lodash/xor';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import Checkbox from '../../../components/common/Checkbox';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import ScrollBody from '../../../components/common/ScrollBody';
import ShapeDrawing from '../../../components/ShapeDrawing';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { buildFrontView } from '../../../lib/drawing/frontView';
import { fillWall, getDefaultFillOptions } from '../../../lib/placement/fillWall';
import { listFillNotes } from '../../../lib/placement/listFillNotes';
import { findRoomGroup } from '../../../lib/rooms/labels';
import { catchUserError, getErrorMessage } from '../../../utils/UserError';
import useDesignEdits from '../hooks/useDesignEdits';
import RoomSheet from './RoomSheet';

const LAYOUTS = ['kitchen', 'wardrobe'];
const SWITCHES_BY_LAYOUT = {
  kitchen: ['hasSink', 'hasCooktop', 'hasWallCabinets', 'hasOverheadBoxes', 'hasMicrowave'],
  wardrobe: ['hasSlidingDoors', 'hasOverheadBoxes'],
};
// The sizes without which a wall has no length, or does not exist.
const REQUIRED_FIELDS_BY_WALL = {
  back: ['widthMm'],
  left: ['depthMm'],
  right: ['widthMm', 'depthMm'],
  front: ['widthMm', 'depthMm'],
};
const PREVIEW_HEIGHT_SHARE = 0.26;

function getInitialOptions(t, design, wall) {
  const options = getDefaultFillOptions(design, wall);
  const isBedroom = findRoomGroup(t, design.room) === 'bedroom';
  return isBedroom ? { ...options, layout: 'wardrobe' } : options;
}

/** Returns { design, notes }, or { error } if nothing can be proposed. */
function buildProposal(t, design, wall, options, context) {
  return catchUserError(
    () => {
      const filledDesign = fillWall(design, wall, options, context);
      return { design: filledDesign, notes: listFillNotes(t, design, filledDesign, wall, options) };
    },
    (error) => ({ error }),
  );
}

function Preview({ proposal: { design, notes, error }, wall }) {
  const { t } = useTranslation();
  const height = Math.round(useWindowDimensions().height * PREVIEW_HEIGHT_SHARE);
  return (
    <View style={styles.preview}>
      {error ? (
        <View style={[styles.refusal, { height }]}>
          <Banner message={getErrorMessage(t, error)} />
        </View>
      ) : (
        <ShapeDrawing
          drawing={buildFrontView(design, wall)}
          height={height}
          label={t('design.fill.preview')}
        />
      )}
      <AppText variant="caption" style={styles.note}>
        {notes?.join(' ')}
      </AppText>
    </View>
  );
}

function ProposalSheet({ design, wall }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const settings = useSettings();
  const proposals = useDocumentState((state) => state.fillProposals);
  const { addFillProposal, closeBottomSheet, setSelection } = useDocumentStore().getState();
  const { editDesign } = useDesignEdits();
  const [options, setOptions] = useState(() => getInitialOptions(t, design, wall));
  const proposal = useMemo(
    () => buildProposal(t, design, wall, options, { settings, createId, proposals }),
    [t, design, wall, options, settings, createId, proposals],
  );

  const switches = [
    ...SWITCHES_BY_LAYOUT[options.layout]
      .filter((name) => name !== 'hasOverheadBoxes' || design.room.heightMm !== null)
      .map((name) => ({ name, isOn: options[name], changes: { [name]: !options[name] } })),
    ...(options.layout === 'kitchen' ? ['left', 'right'] : []).map((side) => ({
      name: `${side}Corner`,
      isOn: options.cornerSides.includes(side),
      changes: { cornerSides: xor(options.cornerSides, [side]) },
    })),
  ];

  function acceptProposal() {
    closeBottomSheet();
    setSelection(null);
    editDesign(() => proposal.design);
    addFillProposal(differenceBy(proposal.design.modules, design.modules, 'id'));
  }

  return (
    <BottomSheet
      title={t('design.tools.fill')}
      subtitle={t(`design.walls.${wall}`)}
      onClose={closeBottomSheet}
    >
      <ScrollBody contentStyle={styles.body}>
        <Preview proposal={proposal} wall={wall} />
        <ChoiceGroup
          options={LAYOUTS.map((value) => ({ value, label: t(`design.fill.layouts.${value}`) }))}
          value={options.layout}
          onChange={(layout) => setOptions({ ...options, layout })}
        />
        <View style={styles.switches}>
          {switches.map(({ name, isOn, changes }) => (
            <View key={name} style={name === 'hasMicrowave' ? styles.wideSwitch : styles.switch}>
              <Checkbox
                label={t(`design.fill.options.${name}`)}
                isChecked={isOn}
                onChange={() => setOptions({ ...options, ...changes })}
              />
            </View>
          ))}
        </View>
      </ScrollBody>
      <ActionBar>
        <Button variant="secondary" label={t('common.cancel')} onPress={closeBottomSheet} />
        <Button
          label={t('design.fill.accept')}
          disabled={!proposal.design}
          onPress={acceptProposal}
        />
      </ActionBar>
    </BottomSheet>
  );
}

/** Previews a kitchen run or a wardrobe for the current wall. It first asks for a missing room size. */
export default function FillWallSheet() {
  const design = useDocumentState((state) => state.content);
  const wall = useDocumentState((state) => state.wall);
  const requiredFields = REQUIRED_FIELDS_BY_WALL[wall];
  if (requiredFields.some((field) => design.room[field] === null)) {
    return <RoomSheet requiredFields={requiredFields} onSaved={noop} />;
  }
  return <ProposalSheet design={design} wall={wall} />;
}

const styles = StyleSheet.create({
  body: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  preview: { gap: SPACING.xs },
  refusal: { justifyContent: 'center' },
  note: { textAlign: 'center' },
  // Four rows fit either layout, so switching between them moves nothing.
  switches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: 4 * TOUCH_TARGET_SIZE,
  },
  switch: { width: '50%' },
  // Leaves the two corners a row of their own, each on its side.
  wideSwitch: { width: '100%' },
});
