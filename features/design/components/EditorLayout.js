import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TextTabs from '../../../components/common/TextTabs';
import { COLORS } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { selectItem, selectPartKey } from '../services/createDesignStore';
import DesignCanvas from './DesignCanvas';
import RoomPanel from './RoomPanel';
import SelectionPanel from './SelectionPanel';
import { JointBanner, OutdatedSizeBanner } from './SuggestionBanners';
import WallBar from './WallBar';

const VIEW_NAMES = ['plan', 'front', 'scene'];
// The room's and a module's panels have this height, so that selecting a module does not move the drawing.
const PANEL_HEIGHT = 168;

/**
 * The tabs, the current view and the panel below it. sceneView is the element of the 3D tab. The
 * keyboard and the docked Edit part bottom sheet leave little height, so the bars give way to the
 * view.
 */
export default function EditorLayout({ sceneView }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const viewName = useDocumentState((state) => state.viewName);
  const hasBottomSheet = useDocumentState((state) => state.bottomSheetName !== null);
  const isEditingPart = useDocumentState((state) => selectPartKey(state) !== null);
  const hasSelection = useDocumentState((state) => Boolean(selectItem(state)));
  const { setViewName } = useDocumentStore().getState();

  // A bottom sheet makes space for its own keyboard, which is still closing after the bottom sheet
  // has gone.
  const [isPanelKeyboard, setIsPanelKeyboard] = useState(false);
  if (isPanelKeyboard && (hasBottomSheet || isEditingPart || !hasSelection))
    setIsPanelKeyboard(false);
  const handleFieldFocus = useCallback(() => setIsPanelKeyboard(true), []);
  const isTyping = isPanelKeyboard && keyboardHeight > 0;

  const isCompact = isTyping || isEditingPart;
  const showsTabs = !isCompact || keyboardHeight === 0;
  const tabs = VIEW_NAMES.map((value) => ({ value, label: t(`design.views.${value}`) }));

  return (
    <>
      {showsTabs && <TextTabs tabs={tabs} value={viewName} onChange={setViewName} />}
      {!isCompact && (
        <JointBanner
          fallback={<OutdatedSizeBanner fallback={viewName !== 'scene' && <WallBar />} />}
        />
      )}
      <View style={styles.view}>
        {viewName === 'scene' ? sceneView : <DesignCanvas isCloseUp={isCompact} />}
      </View>
      {!isEditingPart && (
        <View style={[styles.panel, { paddingBottom: isTyping ? keyboardHeight : insets.bottom }]}>
          <View style={!isTyping && styles.panelContent}>
            {hasSelection ? (
              <SelectionPanel isTyping={isTyping} onFieldFocus={handleFieldFocus} />
            ) : (
              <RoomPanel />
            )}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  panel: { borderTopWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.card },
  panelContent: { minHeight: PANEL_HEIGHT },
});
