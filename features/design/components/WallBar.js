import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Choice from '../../../components/common/Choice';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import Touchable from '../../../components/common/Touchable';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useDeferredSnapshot, useDocumentStore } from '../../../contexts/DocumentContext';
import useIsNarrow from '../../../hooks/useIsNarrow';
import { getFreeWidthMm } from '../../../lib/placement/space';
import useDesignWarnings from '../hooks/useDesignWarnings';
import { selectModule } from '../services/createDesignStore';

const TITLES_WIDTH = 132;

function WarningsButton({ count, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('design.warningCount', { count })}
      style={styles.warnings}
      onPress={onPress}
    >
      <Icon name="warning-outline" size={18} color={COLORS.statusAmber} />
      <AppText variant="caption" weight="medium" color={COLORS.statusAmber}>
        {count}
      </AppText>
    </Touchable>
  );
}

const WallBarContent = memo(function WallBarContent({ snapshot }) {
  const { design, wall, viewName, showsInteriors, selectedModule } = snapshot;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const { warnings } = useDesignWarnings(design);
  const { openBottomSheet, showAdjacentWall, toggleInteriors } = useDocumentStore().getState();
  const freeMm = getFreeWidthMm(design, wall, selectedModule);
  const isMeasured = Number.isFinite(freeMm);

  return (
    <View style={[styles.bar, isNarrow && styles.narrowBar]}>
      <View style={styles.wall}>
        <IconButton
          icon="chevron-back"
          label={t('design.previousWall')}
          color={COLORS.sectionText}
          onPress={() => showAdjacentWall(-1)}
        />
        <Touchable
          accessibilityHint={t('design.room.title')}
          style={[styles.titles, { flexBasis: TITLES_WIDTH * fontScale }]}
          onPress={() => openBottomSheet('room')}
        >
          <AppText variant="section" style={styles.title}>
            {t(`design.walls.${wall}`)}
          </AppText>
          <AppText
            variant="caption"
            color={isMeasured ? undefined : COLORS.statusBlue}
            style={styles.title}
          >
            {isMeasured ? t('design.freeWidth', { freeMm }) : t('design.room.setSize')}
          </AppText>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={t('design.nextWall')}
          color={COLORS.sectionText}
          onPress={() => showAdjacentWall(1)}
        />
      </View>
      {warnings.length > 0 && (
        <WarningsButton count={warnings.length} onPress={() => openBottomSheet('warnings')} />
      )}
      {viewName === 'front' && isNarrow && (
        <IconButton
          role="checkbox"
          aria-checked={showsInteriors}
          icon={showsInteriors ? 'eye' : 'eye-outline'}
          label={t('design.interiors')}
          color={showsInteriors ? COLORS.selection : COLORS.sectionText}
          onPress={toggleInteriors}
        />
      )}
      {viewName === 'front' && !isNarrow && (
        <Choice
          role="checkbox"
          label={t('design.interiors')}
          isSelected={showsInteriors}
          style={styles.toggle}
          onPress={toggleInteriors}
        />
      )}
    </View>
  );
});

function selectSnapshot(state) {
  const { content: design, wall, viewName, showsInteriors } = state;
  return { design, wall, viewName, showsInteriors, selectedModule: selectModule(state) };
}

/** The current wall with its free width, the warnings, and the front view's interior toggle. */
export default function WallBar() {
  return <WallBarContent snapshot={useDeferredSnapshot(selectSnapshot)} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs, paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  narrowBar: { gap: 0, paddingRight: 0 },
  wall: { flex: 1, flexDirection: 'row' },
  titles: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  title: { textAlign: 'center' },
  warnings: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLORS.warningBorder,
    borderRadius: RADII.control,
    backgroundColor: COLORS.warningSurface,
  },
  toggle: { flexGrow: 0 },
});
