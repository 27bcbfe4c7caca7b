import { useTranslation } from 'react-i18next';
import { Image, SectionList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import BottomSheet from '../../../components/common/BottomSheet';
import Columns from '../../../components/common/Columns';
import PixCode from '../../../components/PixCode';
import { PICTURE_QUALITY } from '../../../constants/storage';
import { COLORS, FINISH_COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import AmountRow from './AmountRow';
import WallDrawing from './WallDrawing';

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

function Heading({ title, detail }) {
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        weight="semibold"
        color={COLORS.navigation}
        style={styles.headingTitle}
      >
        {title}
      </AppText>
      <AppText variant="caption">{detail}</AppText>
    </View>
  );
}

function AmountRows({ lines }) {
  return lines.map((line, index) => <AmountRow key={index} {...line} />);
}

function Summary({ clientDocument, logoPath }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { labels, workshop, title, projectName, dates, client, total } = clientDocument;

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
    </View>
  );
}

function RoomHeader({ room, labels, picture }) {
  const { t } = useTranslation();
  const { files } = useServices();
  return (
    <View style={styles.sections}>
      <Heading title={room.title} />
      {picture && (
        <View style={styles.figure}>
          <Image
            alt={t('presentation.picture.title')}
            source={{ uri: files.getUri(picture.path) }}
            style={styles.picture}
          />
          <AppText variant="caption">{labels.pictureCaption}</AppText>
        </View>
      )}
      {room.drawings.map((drawing) => (
        <View key={drawing.title} style={styles.figure}>
          <WallDrawing drawing={drawing} />
          <AppText variant="section" style={styles.centred}>
            {drawing.title}
          </AppText>
        </View>
      ))}
      <AppText variant="caption">{labels.drawingNote}</AppText>
      <Heading title={labels.furniture} detail={labels.size} />
    </View>
  );
}

function renderFurnitureRow({ item: { number, name, contents, finishes, size } }) {
  const detail = [contents, ...finishes].filter(Boolean).join('\n');
  return (
    <View style={styles.furnitureRow}>
      <AmountRow label={`${number} ${name}`} detail={detail} amount={size} variant="secondary" />
    </View>
  );
}

/** The payment plan, clauses and terms of a client document. */
export function PrintedTerms({ clientDocument }) {
  const { labels, paymentLines, paymentNote, pix, clauses, terms } = clientDocument;
  return (
    <View style={styles.lines}>
      {(paymentLines.length > 0 || paymentNote !== null) && <Heading title={labels.paymentPlan} />}
      <AmountRows lines={paymentLines} />
      {paymentNote && <AppText>{paymentNote}</AppText>}
      {pix && (
        <>
          <AppText weight="medium" style={styles.centred}>
            {pix.title}
          </AppText>
          <PixCode payload={pix.payload} payee={pix.payee} />
        </>
      )}
      {clauses.length > 0 && (
        <>
          <Heading title={labels.clauses} />
          <AppText variant="secondary">{clauses.join('\n\n')}</AppText>
        </>
      )}
      <Heading title={labels.terms} />
      {terms.map(({ label, text }) => (
        <View key={label}>
          <AppText variant="caption">{label}</AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

function Signature({ name, caption }) {
  return (
    <View style={styles.signature}>
      <AppText variant="section" style={styles.centred}>
        {name}
      </AppText>
      <AppText variant="caption" style={styles.centred}>
        {caption}
      </AppText>
    </View>
  );
}

function Agreement({ clientDocument }) {
  const { labels, priceLines, discountLines, total, workshop, client } = clientDocument;
  return (
    <View style={styles.lines}>
      <Heading title={labels.price} />
      <AmountRows lines={[...priceLines, ...discountLines]} />
      <View style={styles.total}>
        <AmountRow label={labels.total} amount={total} variant="title" weight="semibold" />
      </View>
      <PrintedTerms clientDocument={clientDocument} />
      <Heading title={labels.acceptance} />
      <AppText>{labels.acceptanceText}</AppText>
      <AppText variant="secondary">{labels.signedOn}</AppText>
      <Columns>
        <Signature name={workshop.name} caption={labels.workshop} />
        <Signature name={client.name} caption={labels.client} />
      </Columns>
    </View>
  );
}

/** The client document in native components, with the sections of the PDF in one column. */
export default function PreviewSheet({ quoteDocument, footer, onClose }) {
  const { t } = useTranslation();
  const { snapshot, logoPath, pictures } = quoteDocument;
  const { clientDocument } = snapshot;
  const { labels, rooms } = clientDocument;

  function renderRoomHeader({ section: room }) {
    return (
      <RoomHeader
        room={room}
        labels={labels}
        picture={pictures.find(({ roomId }) => roomId === room.roomId)}
      />
    );
  }

  function renderRoomPrice({ section: room }) {
    return (
      <View style={[styles.lines, styles.roomPrice]}>
        <AppText variant="caption">{labels.sizeNote}</AppText>
        <AmountRows lines={room.priceLines} />
      </View>
    );
  }

  return (
    <BottomSheet isTall title={t('quotes.preview')} onClose={onClose}>
      <SectionList
        sections={rooms.map((room) => ({ ...room, data: room.furniture }))}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={renderRoomHeader}
        renderItem={renderFurnitureRow}
        renderSectionFooter={renderRoomPrice}
        ListHeaderComponent={<Summary clientDocument={clientDocument} logoPath={logoPath} />}
        ListFooterComponent={<Agreement clientDocument={clientDocument} />}
        contentContainerStyle={styles.page}
      />
      {footer}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACING.lg },
  sections: { gap: SPACING.md },
  lines: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    marginTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.navigation,
  },
  headingTitle: { flex: 1 },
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
  furnitureRow: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderColor: COLORS.border },
  roomPrice: { paddingTop: SPACING.sm },
  total: { padding: SPACING.sm, backgroundColor: COLORS.tableHeader },
  signature: {
    marginTop: SPACING.xxl,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderColor: COLORS.text,
  },
  rightAligned: { textAlign: 'right' },
  centred: { textAlign: 'center' },
});
