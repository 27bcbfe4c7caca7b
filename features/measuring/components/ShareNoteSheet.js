import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import ScrollBody from '../../../components/common/ScrollBody';
import { COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import { clampValue, fitViewport } from '../../../lib/drawing/viewport';
import { layoutDimensions } from '../../../lib/measuring/layoutDimensions';
import { getDimensionName, isFilled } from '../../../lib/measuring/notes';
import { getNoteBounds } from '../../../lib/measuring/page';
import { getProject } from '../../../repositories/projects';
import { buildFileName } from '../../../utils/text';
import usePhotoUri from '../hooks/usePhotoUri';
import NoteDrawing from './NoteDrawing';

const MIN_HEIGHT_RATIO = 0.6;
const MAX_HEIGHT_RATIO = 1.5;

/** All of the note's drawing, width points wide. */
function FittedDrawing({ note, width, ...photoProps }) {
  const { fontScale } = useWindowDimensions();
  const bounds = getNoteBounds(note);
  const size = {
    width,
    height: width * clampValue(bounds.maxY / bounds.maxX, MIN_HEIGHT_RATIO, MAX_HEIGHT_RATIO),
  };
  const view = { size, viewport: fitViewport(bounds, size, SPACING.sm) };
  const layouts = layoutDimensions(note.dimensions, { ...view, fontScale });
  return (
    <View style={[styles.drawing, size]}>
      <NoteDrawing
        view={view}
        page={note.page}
        strokes={note.strokes}
        layouts={layouts}
        {...photoProps}
      />
    </View>
  );
}

function DimensionRow({ dimension }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="secondary" style={styles.name}>
        {getDimensionName(t, dimension)}
      </AppText>
      <AppText variant="secondary" weight="medium" color={COLORS.text}>
        {isFilled(dimension) ? `${dimension.valueMm} mm` : t('measuring.empty')}
      </AppText>
    </View>
  );
}

/** Shows the note as one picture, with its dimensions listed below, and shares that as a JPEG. */
export default function ShareNoteSheet({ note, onClose }) {
  const { t } = useTranslation();
  const { images, sharing } = useServices();
  const { data: project } = useQuery(getProject, note.projectId);
  const photoUri = usePhotoUri(note.photoPath);
  const pictureRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [isPhotoLoading, setIsPhotoLoading] = useState(photoUri !== null);
  const handlePhotoLoadEnd = useCallback(() => setIsPhotoLoading(false), []);

  const [shareImage, isSharing] = useAction(async () => {
    await sharing.shareFile({
      uri: await images.captureView(pictureRef),
      fileName: buildFileName(`${project.name} ${note.title}`, 'jpg'),
      mimeType: 'image/jpeg',
    });
    onClose();
  });

  return (
    <BottomSheet isTall title={t('measuring.share')} onClose={onClose}>
      <ScrollBody contentStyle={styles.body}>
        <View
          ref={pictureRef}
          aria-label={t('measuring.picture')}
          collapsable={false}
          style={styles.picture}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={styles.heading}>
            <AppText variant="title">{note.title}</AppText>
            {project && (
              <AppText variant="secondary">{`${project.name} · ${project.clientName}`}</AppText>
            )}
          </View>
          {width > 0 && (
            <FittedDrawing
              note={note}
              width={width}
              photoUri={photoUri}
              onPhotoLoadEnd={handlePhotoLoadEnd}
            />
          )}
          {note.dimensions.map((dimension) => (
            <DimensionRow key={dimension.id} dimension={dimension} />
          ))}
        </View>
      </ScrollBody>
      <ActionBar>
        <Button
          icon="share-outline"
          label={t('measuring.shareAction')}
          disabled={!project || width === 0 || isPhotoLoading}
          isPending={isSharing}
          onPress={shareImage}
        />
      </ActionBar>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: { padding: 0 },
  picture: { paddingBottom: SPACING.sm, backgroundColor: COLORS.card },
  heading: { padding: SPACING.sm },
  drawing: { overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
  name: { flex: 1 },
});
