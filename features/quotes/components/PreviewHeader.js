import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';
import AppText from '../../../components/common/AppText';
import Shapes from '../../../components/Shapes';
import { DRAWING_COLORS } from '../../../constants/drawing';
import { PICTURE_QUALITY } from '../../../constants/storage';
import { COLORS, FINISH_COLORS, FONT_SIZES, FONTS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { fitWallDrawing } from '../../../lib/pricing/wallDrawing';
import AmountRow from './AmountRow';
import PreviewHeading from './PreviewHeading';

const MAX_HEIGHT = 240;

/** A drawing of the client document, as wide as the padded content of a sheet. */
function WallDrawing({ drawing }) {
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const { viewBox, height, shapes, labels, fontSizeMm, strokeWidthMm } = fitWallDrawing(drawing, {
    width,
    maxHeight: MAX_HEIGHT,
    fontSize: FONT_SIZES.caption,
  });
  return (
    <View accessible role="img" aria-label={drawing.title}>
      <Svg width={width} height={height} viewBox={viewBox}>
        <G stroke={DRAWING_COLORS.outline} strokeWidth={strokeWidthMm}>
          <Shapes shapes={shapes} />
        </G>
        {labels.map(({ text, transform }, index) => (
          <Text
            key={index}
            transform={transform}
            fill={COLORS.sectionText}
            fontFamily={FONTS.regular}
            fontSize={fontSizeMm}
            textAnchor="middle"
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

function Party({ party: { name, contacts }, style, textStyle }) {
  return (
    <View style={style}>
      <AppText weight="semibold" style={textStyle}>
        {name}
      </AppText>
      <AppText variant="caption" style={textStyle}>
        {contacts.join('\n')}
      </AppText>
    </View>
  );
}

/** The part of the client document above the furniture rows. */
export default function PreviewHeader({ clientDocument, logoPath, pictures }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { labels, workshop, title, projectName, dates, client, total, drawings } = clientDocument;

  return (
    <View style={styles.sections}>
      <View style={styles.letterhead}>
        {logoPath && (
          <Image
            alt={t('settings.workshop.logo')}
            source={{ uri: files.getUri(logoPath) }}
            resizeMode="contain"
            style={styles.logo}
          />
        )}
        <Party
          party={workshop}
          style={styles.workshop}
          textStyle={logoPath && styles.rightAligned}
        />
      </View>
      <View>
        <AppText variant="total" color={COLORS.navigation}>
          {title}
        </AppText>
        <AppText>{projectName}</AppText>
        <AppText variant="caption">{dates.join('\n')}</AppText>
      </View>
      <View style={styles.summary}>
        <AppText variant="caption">{labels.client}</AppText>
        <Party party={client} />
        <AmountRow label={labels.total} amount={total} variant="title" weight="semibold" />
      </View>
      {drawings.length > 0 && (
        <>
          <PreviewHeading title={labels.drawings} />
          {pictures.map(({ roomId, path }) => (
            <View key={roomId} style={styles.figure}>
              <Image
                alt={t('presentation.picture.title')}
                source={{ uri: files.getUri(path) }}
                style={styles.picture}
              />
              <AppText variant="caption">{labels.pictureCaption}</AppText>
            </View>
          ))}
          <AppText variant="caption">{labels.drawingNote}</AppText>
          {drawings.map((drawing) => (
            <View key={drawing.title} style={styles.figure}>
              <WallDrawing drawing={drawing} />
              <AppText variant="section" style={styles.centred}>
                {drawing.title}
              </AppText>
            </View>
          ))}
          <PreviewHeading title={labels.furniture} detail={labels.size} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  letterhead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomWidth: 2,
    borderColor: COLORS.navigation,
  },
  logo: { width: 80, height: 64 },
  workshop: { flex: 1 },
  summary: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderLeftWidth: 3,
    borderColor: FINISH_COLORS.woodgrain,
    backgroundColor: COLORS.subtle,
  },
  picture: { width: '100%', aspectRatio: PICTURE_QUALITY.width / PICTURE_QUALITY.height },
  figure: { gap: SPACING.xs },
  rightAligned: { textAlign: 'right' },
  centred: { textAlign: 'center' },
});
