import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { G } from 'react-native-svg';
import AppText from '../components/common/AppText';
import ChoiceGroup from '../components/common/ChoiceGroup';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import DimensionMarks from '../components/DimensionMarks';
import PanZoomView from '../components/PanZoomView';
import Shapes from '../components/Shapes';
import ViewportSvg from '../components/ViewportSvg';
import { COLORS, FONT_SIZES, SPACING } from '../constants/theme';
import { readCutList } from '../features/cutPlan/services/loadCutPlan';
import PartRow, { HardwareRow } from '../features/cutting/components/PartRow';
import { TableHeading } from '../features/cutting/components/TableRow';
import usePanZoom from '../hooks/usePanZoom';
import useQuery from '../hooks/useQuery';
import { listAssemblyRooms } from '../lib/assembly/assemblyPages';
import { drawFigure, fitFigure } from '../lib/assembly/figures';
import { isMachined } from '../lib/machining/variants';

const OUTLINE_WIDTH = 0.7;
// The share of the window's height that the header and the notes leave to a drawing.
const CANVAS_HEIGHT_SHARE = 0.55;

function FigureCanvas({ view: { figure, title } }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const fitted = useMemo(
    () =>
      fitFigure(figure, {
        widthPt: width - 2 * SPACING.sm,
        heightPt: height * CANVAS_HEIGHT_SHARE,
        fontSizePt: FONT_SIZES.caption,
      }),
    [figure, width, height],
  );
  const panZoom = usePanZoom({ bounds: fitted.bounds, padding: SPACING.sm });
  const { scale } = panZoom.viewport;
  // Zooming in keeps the size of the text, so more of it finds space beside its part.
  const fontSizeMm = Math.min(fitted.fontSizeMm, FONT_SIZES.caption / scale);
  const { shapes, marks } = useMemo(() => drawFigure(figure, fontSizeMm), [figure, fontSizeMm]);
  return (
    <PanZoomView
      panZoom={panZoom}
      label={t('cutting.assembly.drawing', { title })}
      style={styles.canvas}
    >
      <ViewportSvg panZoom={panZoom}>
        <G stroke={COLORS.text} strokeWidth={OUTLINE_WIDTH / scale} strokeLinejoin="round">
          <Shapes shapes={shapes} />
        </G>
        <DimensionMarks marks={marks} fontSizeMm={fontSizeMm} />
      </ViewportSvg>
    </PanZoomView>
  );
}

function Notes({ caption, notes }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.notes}
      contentContainerStyle={[styles.noteList, { paddingBottom: SPACING.sm + insets.bottom }]}
    >
      {notes.map((note, index) => (
        <AppText key={index} variant="secondary" color={COLORS.text}>
          {note}
        </AppText>
      ))}
      <AppText variant="caption">{caption}</AppText>
    </ScrollView>
  );
}

function ModuleParts({ rows, hardwareItems }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={rows}
      keyExtractor={({ variant }) => variant.label}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      renderItem={({ item, index }) => <PartRow row={item} rowIndex={index} />}
      ListFooterComponent={
        <>
          {rows.some(isMachined) && (
            <AppText variant="caption" style={styles.noteList}>
              {t('cutting.machining.key')}
            </AppText>
          )}
          {hardwareItems.length > 0 && <TableHeading title={t('cutting.tabs.hardware')} />}
          {hardwareItems.map((item, index) => (
            <HardwareRow key={index} item={item} rowIndex={index} />
          ))}
        </>
      }
    />
  );
}

function PageContent({ page }) {
  const { t } = useTranslation();
  const { views, notes, rows, hardwareItems } = useMemo(() => page.buildContent(), [page]);
  const [viewIndex, setViewIndex] = useState(0);
  const view = views[viewIndex];
  const titles = [...views.map(({ title }) => title), ...(rows ? [t('cutting.tabs.parts')] : [])];
  return (
    <>
      {titles.length > 1 && (
        <View style={styles.choices}>
          <ChoiceGroup
            options={titles.map((label, value) => ({ value, label }))}
            value={viewIndex}
            onChange={setViewIndex}
          />
        </View>
      )}
      {view ? (
        <>
          <FigureCanvas key={viewIndex} view={view} />
          <Notes caption={view.caption} notes={notes} />
        </>
      ) : (
        <ModuleParts rows={rows} hardwareItems={hardwareItems} />
      )}
    </>
  );
}

/** One page of the assembly drawings. route.params.pageKey is its key in listAssemblyRooms. */
export default function AssemblyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, pageKey } = route.params;
  const result = useQuery(readCutList, projectId);
  const { data } = result;
  const pages = useMemo(
    () => (data ? uniq(listAssemblyRooms(t, data).flatMap((room) => room.pages)) : []),
    [t, data],
  );
  const pageIndex = pages.findIndex(({ key }) => key === pageKey);
  const page = pages[pageIndex];

  if (!page) {
    return (
      <Screen title={t('cutting.tabs.assembly')}>
        <QueryResult result={data ? { data: null } : result} />
      </Screen>
    );
  }

  function renderPageButton(icon, label, otherPage) {
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={!otherPage}
        onPress={() => navigation.setParams({ pageKey: otherPage.key })}
      />
    );
  }

  return (
    <Screen
      title={page.title}
      subtitle={`${page.subtitle} · ${page.roomNames}`}
      actions={
        <>
          {renderPageButton('chevron-up', t('cutting.assembly.previous'), pages[pageIndex - 1])}
          {renderPageButton('chevron-down', t('cutting.assembly.next'), pages[pageIndex + 1])}
        </>
      }
    >
      <PageContent key={pageKey} page={page} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: COLORS.card },
  choices: { padding: SPACING.sm, borderBottomWidth: 1, borderColor: COLORS.border },
  notes: { flexGrow: 0, maxHeight: '28%', borderTopWidth: 1, borderColor: COLORS.border },
  noteList: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
