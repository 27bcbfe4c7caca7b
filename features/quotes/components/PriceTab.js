// The phone is turned towards the client on this tab, so it shows no cost, margin or profit.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AmountListRow from '../../../components/AmountListRow';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import { CheckboxIcon } from '../../../components/common/Checkbox';
import ListRow from '../../../components/common/ListRow';
import ProgressBar from '../../../components/common/ProgressBar';
import Section from '../../../components/common/Section';
import { QUOTE_STATUS_COLORS } from '../../../constants/statuses';
import { SPACING } from '../../../constants/theme';
import useI18n from '../../../hooks/useI18n';
import { describePlan } from '../../../lib/payments/instalments';
import { isItemLeftOut } from '../../../lib/pricing/calculatePrices';
import { describeDiscount, describeItem, getQuoteStatusName } from '../../../lib/pricing/labels';
import { FrozenBanners, WorkshopBanner } from './QuoteBanners';

function TotalCard({ quote, amounts, progress }) {
  const i18n = useI18n(quote.currency);
  const { t, formatMoney } = i18n;
  if (!amounts && progress === null) return null;
  if (!amounts) {
    return (
      <Card style={styles.total}>
        <AppText variant="secondary">{t('quotes.calculating')}</AppText>
        <ProgressBar label={t('quotes.calculating')} progress={progress} />
      </Card>
    );
  }
  const total = formatMoney(amounts.totalCents);
  return (
    <Card style={styles.total}>
      <View accessible aria-label={`${t('quotes.total')}: ${total}`}>
        <AppText variant="secondary">{t('quotes.total')}</AppText>
        <AppText variant="headline">{total}</AppText>
      </View>
      {quote.paymentPlan && (
        <AppText variant="secondary">
          {describePlan(i18n, quote.paymentPlan, amounts.totalCents)}
        </AppText>
      )}
    </Card>
  );
}

function DraftRooms({ quote, prices, onToggle }) {
  const { t, formatMoney } = useI18n();

  function renderRoom(room) {
    const { roomId, name, isIncluded } = room;
    const price = prices?.rooms.find((pricedRoom) => pricedRoom.roomId === roomId);
    return (
      <AmountListRow
        key={roomId}
        role="checkbox"
        aria-checked={isIncluded}
        title={name}
        amount={isIncluded ? price && formatMoney(price.priceCents) : t('quotes.leftOut')}
        isMuted={!isIncluded}
        leading={<CheckboxIcon isChecked={isIncluded} />}
        trailing={null}
        onPress={() => onToggle(room)}
      />
    );
  }

  return (
    <Section title={t('quotes.rooms')}>
      <Card isList>{quote.rooms.map(renderRoom)}</Card>
    </Section>
  );
}

function DraftItems({ quote, prices, onAdd }) {
  const i18n = useI18n();
  const { t, formatMoney } = i18n;

  function renderItem(item) {
    const isLeftOut = isItemLeftOut(quote, item);
    const price = prices?.items.find(({ id }) => id === item.id);
    return (
      <AmountListRow
        key={item.id}
        title={item.description}
        subtitle={describeItem(i18n, item, quote.rooms)}
        amount={isLeftOut ? t('quotes.leftOut') : price && formatMoney(price.priceCents)}
        isMuted={isLeftOut}
      />
    );
  }

  return (
    <Section title={t('quotes.items.title')} actionLabel={t('quotes.items.add')} onAction={onAdd}>
      {quote.items.length > 0 && <Card isList>{quote.items.map(renderItem)}</Card>}
    </Section>
  );
}

function DiscountCard({ quote, amounts, onPress }) {
  const i18n = useI18n(quote.currency);
  const { t, formatMoney } = i18n;
  const hasDiscount = Boolean(quote.discountPct || quote.discountCents);
  return (
    <Card isList>
      <AmountListRow
        title={t('quotes.discount.title')}
        subtitle={hasDiscount ? describeDiscount(i18n, quote) : ''}
        amount={
          hasDiscount
            ? amounts && `− ${formatMoney(amounts.discountCents)}`
            : t('quotes.discount.none')
        }
        isMuted={!hasDiscount}
        disabled={!amounts}
        onPress={onPress}
      />
    </Card>
  );
}

function DraftPrices({ quote, amounts, prices, warnings, actions }) {
  const { t } = useI18n();
  const hasRoomChoice = quote.rooms.length > 1 || !quote.rooms[0].isIncluded;
  return (
    <>
      {warnings.some(({ tab }) => tab === 'costs') && <Banner message={t('quotes.checkTotal')} />}
      {hasRoomChoice && <DraftRooms quote={quote} prices={prices} onToggle={actions.toggleRoom} />}
      <DraftItems quote={quote} prices={prices} onAdd={() => actions.openBottomSheet('item')} />
      <DiscountCard
        quote={quote}
        amounts={amounts}
        onPress={() =>
          actions.openBottomSheet('discount', {
            subtotalCents: amounts.totalCents + amounts.discountCents,
          })
        }
      />
      <WorkshopBanner />
    </>
  );
}

function FrozenPrices({ quote, prices = { rooms: [], items: [] }, actions }) {
  const navigation = useNavigation();
  const i18n = useI18n(quote.currency);
  const { t, formatMoney } = i18n;
  const { rooms, items } = prices;
  return (
    <>
      <Card isList>
        <ListRow
          title={t('quotes.status')}
          status={getQuoteStatusName(t, quote)}
          statusColor={QUOTE_STATUS_COLORS[quote.status]}
          onPress={() => actions.openBottomSheet('status')}
        />
        {quote.status === 'accepted' && (
          <ListRow
            title={t('payments.title')}
            onPress={() => navigation.navigate('Payments', { projectId: quote.projectId })}
          />
        )}
      </Card>
      <FrozenBanners quote={quote} actions={actions} />
      {rooms.length > 0 && Math.max(rooms.length, quote.rooms.length) > 1 && (
        <Section title={t('quotes.rooms')}>
          <Card isList>
            {rooms.map(({ roomId, name, priceCents }) => (
              <AmountListRow key={roomId} title={name} amount={formatMoney(priceCents)} />
            ))}
          </Card>
        </Section>
      )}
      {items.length > 0 && (
        <Section title={t('quotes.items.title')}>
          <Card isList>
            {items.map((item) => (
              <AmountListRow
                key={item.id}
                title={item.description}
                subtitle={describeItem(i18n, item, rooms)}
                amount={formatMoney(item.priceCents)}
              />
            ))}
          </Card>
        </Section>
      )}
      {quote.discountCents > 0 && <DiscountCard quote={quote} amounts={quote} />}
    </>
  );
}

/** A draft has no amounts or prices until its sheets are counted. progress is null if that failed. */
export default function PriceTab({ progress, ...props }) {
  const { quote, amounts } = props;
  return (
    <>
      <TotalCard quote={quote} amounts={amounts} progress={progress} />
      {quote.frozenAt ? <FrozenPrices {...props} /> : <DraftPrices {...props} />}
    </>
  );
}

// The card keeps its height during a calculation, so the rooms stay under the finger.
const styles = StyleSheet.create({
  total: { minHeight: 120, justifyContent: 'center', gap: SPACING.xs },
});
