import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Columns from '../../../components/common/Columns';
import { COLORS, SPACING } from '../../../constants/theme';
import AmountRow from './AmountRow';
import PreviewHeading from './PreviewHeading';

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

/** The part of the client document below the furniture rows. */
export default function PreviewFooter({ clientDocument }) {
  const { labels, furniture, priceLines, total, terms, workshop, client } = clientDocument;
  return (
    <View style={styles.sections}>
      {furniture.length > 0 && <AppText variant="caption">{labels.sizeNote}</AppText>}
      <PreviewHeading title={labels.price} />
      {priceLines.map((line) => (
        <AmountRow key={line.label} {...line} />
      ))}
      <View style={styles.total}>
        <AmountRow label={labels.total} amount={total} variant="title" weight="semibold" />
      </View>
      <PreviewHeading title={labels.terms} />
      {terms.map(({ label, text }) => (
        <View key={label}>
          <AppText variant="caption">{label}</AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
      <PreviewHeading title={labels.acceptance} />
      <AppText>{labels.acceptanceText}</AppText>
      <AppText variant="secondary">{labels.signedOn}</AppText>
      <Columns>
        <Signature name={workshop.name} caption={labels.workshop} />
        <Signature name={client.name} caption={labels.client} />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.sm, paddingTop: SPACING.sm },
  total: { padding: SPACING.sm, backgroundColor: COLORS.tableHeader },
  signature: {
    marginTop: SPACING.xxl,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderColor: COLORS.text,
  },
  centred: { textAlign: 'center' },
});
