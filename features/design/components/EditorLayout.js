import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TextTabs from '../../../components/common/TextTabs';
import { COLORS } from '../../../constants/theme';
import DesignCanvas from './DesignCanvas';
import JointBanner from './JointBanner';
import RoomPanel from './RoomPanel';
import SelectionPanel from './SelectionPanel';
import WallBar from './WallBar';

const VIEW_NAMES = ['plan', 'front', 'scene'];
// Both panels have this height, so that selecting a module does not move the drawing.
const PANEL_HEIGHT = 168;

/**
 * The tabs, the current view and the panel below it. sceneView is the element of the 3D tab. The
 * keyboard and the docked Edit part sheet leave little height, so the bars give way to the view.
 */
export default function EditorLayout({ editor, sceneView }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { viewName, wall, selected, sheetName, jointSuggestion } = editor;
  const isEditingPart = Boolean(editor.selection?.partKey);

  // A sheet makes room for its own keyboard, which is still closing after the sheet has gone.
  const [isPanelKeyboard, setIsPanelKeyboard] = useState(false);
  if (isPanelKeyboard && (sheetName || isEditingPart || !selected)) setIsPanelKeyboard(false);
  const isTyping = isPanelKeyboard && keyboardHeight > 0;

  const isCompact = isTyping || isEditingPart;
  const showsTabs = !isCompact || keyboardHeight === 0;
  const hasJointBanner = Boolean(jointSuggestion.joint) || jointSuggestion.isApplied;
  const tabs = VIEW_NAMES.map((value) => ({ value, label: t(`design.views.${value}`) }));

  return (
    <>
      {showsTabs && <TextTabs tabs={tabs} value={viewName} onChange={editor.setViewName} />}
      {!isCompact && hasJointBanner && <JointBanner editor={editor} />}
      {!isCompact && !hasJointBanner && viewName !== 'scene' && <WallBar editor={editor} />}
      <View style={styles.view}>
        {viewName === 'scene' ? (
          sceneView
        ) : (
          <DesignCanvas
            key={viewName === 'plan' ? viewName : wall}
            editor={editor}
            isCloseUp={isCompact}
          />
        )}
      </View>
      {!isEditingPart && (
        <View style={[styles.panel, { paddingBottom: isTyping ? keyboardHeight : insets.bottom }]}>
          <View style={!isTyping && styles.panelContent}>
            {selected ? (
              <SelectionPanel
                editor={editor}
                isTyping={isTyping}
                onFieldFocus={() => setIsPanelKeyboard(true)}
              />
            ) : (
              <RoomPanel editor={editor} />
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
