import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import BottomSheet from '../../../components/common/BottomSheet';
import Section from '../../../components/common/Section';
import TextTabs from '../../../components/common/TextTabs';
import Touchable from '../../../components/common/Touchable';
import ShapeDrawing from '../../../components/ShapeDrawing';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import useIsNarrow from '../../../hooks/useIsNarrow';

// The names of the two bottom sheets that share the frame, one for each tab.
const PALETTE_NAMES = ['palette', 'obstacles'];
const TILE_DRAWING_HEIGHT = 52;

/** Without a drawing, it shows warning in that place. */
export function PaletteTile({ name, drawing, warning, onPress }) {
  const hasTwoColumns = useIsNarrow();
  return (
    <View style={[styles.cell, hasTwoColumns && styles.wideCell]}>
      <Touchable style={styles.tile} onPress={onPress}>
        {drawing ? (
          <ShapeDrawing drawing={drawing} height={TILE_DRAWING_HEIGHT} />
        ) : (
          <AppText variant="caption" color={COLORS.statusAmber} style={styles.warning}>
            {warning}
          </AppText>
        )}
        <AppText variant="caption" weight="medium" color={COLORS.text} style={styles.name}>
          {name}
        </AppText>
      </Touchable>
    </View>
  );
}

/** A titled grid of PaletteTiles. */
export function PaletteGroup({ title, children }) {
  return (
    <Section title={title}>
      <View style={styles.grid}>{children}</View>
    </Section>
  );
}

/** The Add bottom sheet, with a tab for furniture and one for what the room already has. */
export default function PaletteFrame({ children }) {
  const { t } = useTranslation();
  const wall = useDocumentState((state) => state.wall);
  const paletteName = useDocumentState((state) => state.bottomSheetName);
  const { closeBottomSheet, openBottomSheet } = useDocumentStore().getState();
  return (
    <BottomSheet
      title={t('design.tools.add')}
      subtitle={t(`design.walls.${wall}`)}
      isTall
      onClose={closeBottomSheet}
    >
      <TextTabs
        tabs={PALETTE_NAMES.map((value) => ({ value, label: t(`design.palette.tabs.${value}`) }))}
        value={paletteName}
        onChange={openBottomSheet}
      />
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  wideCell: { width: '50%' },
  tile: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
  },
  warning: { minHeight: TILE_DRAWING_HEIGHT, textAlign: 'center' },
  name: { textAlign: 'center' },
});
