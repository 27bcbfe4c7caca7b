import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import TextButton from '../../../components/common/TextButton';
import TextTabs from '../../../components/common/TextTabs';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useCommitFields } from '../../../contexts/CommitFieldsContext';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import { getRectCenter } from '../../../lib/drawing/shapes';
import { listModuleWarnings } from '../../../lib/furniture/warnings';
import { findCover } from '../../../lib/furniture/zones/fittingEdits';
import {
  findBayRow,
  findContentsLayout,
  findSiblingLevel,
  listAncestry,
} from '../../../lib/furniture/zones/layOutZones';
import { isDivided } from '../../../lib/furniture/zones/zoneEdits';
import { containsZone } from '../../../lib/furniture/zones/zoneTree';
import { applyDrag, buildInsideView, findLeafAt } from '../../../lib/inside/insideView';
import { findModule } from '../../../lib/placement/designItems';
import ContentsSheet from './ContentsSheet';
import FrontPanel from './FrontPanel';
import InsideCanvas from './InsideCanvas';
import ZonePanel from './ZonePanel';

const TAB_NAMES = ['inside', 'fronts'];
// Both panels have this height, so that the drawing stays where it is.
const PANEL_HEIGHT = 220;

/** Returns "Bay 1 · Hanging space", or what covers that zone if showsFronts. */
function getZoneTitle(t, { layouts }, layout, showsFronts) {
  const bays = findBayRow(layouts[0])?.children ?? [];
  const bayIndex = bays.findIndex((bay) => listAncestry(layout).includes(bay));
  const { front, contents } = layout.zone;
  const contentsType = isDivided(layout) ? 'divided' : (contents?.type ?? 'empty');
  const name =
    showsFronts && front
      ? t(`inside.frontNames.${front.type}`)
      : t(`inside.zoneNames.${contentsType}`);
  return bays.length > 1 && bayIndex >= 0
    ? t('inside.inBay', { number: bayIndex + 1, name })
    : name;
}

/** Returns the name of the button that selects parent. */
function getParentLabel(t, { layouts }, parent) {
  const level = findSiblingLevel(parent);
  if (!level) return t('inside.wholeModule');
  return t(level.parent === findBayRow(layouts[0]) ? 'inside.wholeBay' : 'inside.wholeSection');
}

/**
 * Edits the zones of one cabinet, in place of the design's views. onSave receives [module], commits
 * it as one undo step, and may throw a UserError. Going back calls onClose.
 */
export default function InsideEditor({ module, onSave, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { getState } = useDocumentStore();
  const { showError } = useToast();
  const settings = useSettings();
  const commitFields = useCommitFields();
  const [tab, setTab] = useState('inside');
  const [showsDetails, setShowsDetails] = useState(false);
  usePreventRemove(true, onClose);

  const showsFronts = tab === 'fronts';
  const view = useMemo(() => buildInsideView(module, { showsFronts }), [module, showsFronts]);
  const [warning] = useMemo(() => listModuleWarnings(module, settings), [module, settings]);
  // Without a zoneId, or once that zone is gone, the zone at point is selected.
  const [selection, setSelection] = useState({ point: getRectCenter(view.bounds) });
  const chosen =
    view.layouts.find(({ zone }) => zone.id === selection.zoneId) ??
    findLeafAt(view, selection.point);
  const layout = showsFronts ? (findCover(chosen) ?? chosen) : findContentsLayout(chosen);
  const parent = findSiblingLevel(layout)?.parent;
  const selectZone = (zoneId) => setSelection(({ point }) => ({ point, zoneId }));

  /** Commits edit(module, zoneId, ...parameters) on the selected zone. It may throw a UserError. */
  function editZone(edit, ...parameters) {
    // A field also commits when it unmounts, which an undo that removes its zone causes.
    const current = findModule(getState().content, module.id);
    const { id } = layout.zone;
    if (!current || !containsZone(current.interior.rootZone, (zone) => zone.id === id)) return;
    onSave([edit(current, id, ...parameters)]);
    selectZone(id);
  }

  /** editZone for a button. With selectsLeaf, the selection moves into what the edit divided. */
  async function tryEdit(edit, parameters = [], { selectsLeaf = false } = {}) {
    await commitFields();
    try {
      editZone(edit, ...parameters);
      if (selectsLeaf) selectZone(undefined);
    } catch (error) {
      showError(error);
    }
  }

  const isTyping = keyboardHeight > 0;
  const panelProps = { module, layout, editZone, tryEdit };
  return (
    <>
      {!isTyping && !showsDetails && (
        <TextTabs
          tabs={TAB_NAMES.map((value) => ({ value, label: t(`inside.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      <InsideCanvas
        view={view}
        selected={layout}
        onTap={(point) => setSelection({ point, zoneId: findLeafAt(view, point).zone.id })}
        onDrop={(handle, positionMm) =>
          tryEdit((current) => applyDrag(current, handle, positionMm))
        }
      />
      {!isTyping && (
        <AppText variant="caption" color={warning && COLORS.statusAmber} style={styles.note}>
          {warning ? t(warning.messageKey, warning.messageValues) : t('inside.heightsNote')}
        </AppText>
      )}
      {showsDetails ? (
        <ContentsSheet
          {...panelProps}
          title={getZoneTitle(t, view, layout, false)}
          onClose={() => setShowsDetails(false)}
        />
      ) : (
        <View style={[styles.panel, { paddingBottom: isTyping ? keyboardHeight : insets.bottom }]}>
          <View style={isTyping ? styles.typing : styles.panelContent}>
            {!isTyping && (
              <View style={styles.header}>
                <AppText role="heading" weight="medium" numberOfLines={2} style={styles.title}>
                  {getZoneTitle(t, view, layout, showsFronts)}
                </AppText>
                {parent && (
                  <TextButton
                    label={getParentLabel(t, view, parent)}
                    onPress={() => selectZone(parent.zone.id)}
                  />
                )}
              </View>
            )}
            {showsFronts ? (
              <FrontPanel {...panelProps} />
            ) : (
              <ZonePanel
                {...panelProps}
                isTyping={isTyping}
                onShowDetails={() => setShowsDetails(true)}
              />
            )}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs, textAlign: 'center' },
  panel: { borderTopWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.card },
  panelContent: { minHeight: PANEL_HEIGHT },
  typing: { paddingVertical: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
