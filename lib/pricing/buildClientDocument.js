// The client document holds translated, formatted text, and no purchase cost or margin. The preview
// and the PDF both render it. i18n is the translation function t with the result of createFormatters.
import { addDays } from 'date-fns/addDays';
import compact from 'lodash/compact';
import reject from 'lodash/reject';
import uniq from 'lodash/uniq';
import { memoizeTranslations } from '../../utils/memoize';
import { formatTaxId } from '../../utils/taxId';
import { parseDay, toDay } from '../agenda/days';
import { listFurnishedWalls } from '../drawing/frontView';
import { getModuleTraits } from '../furniture/traits';
import {
  getDueName,
  getInstalmentName,
  listInstalments,
  listOpenInstalments,
} from '../payments/instalments';
import { buildQuotePixPayload, PIX_CURRENCY } from '../payments/pix';
import { isImplicitRoom } from '../records/room';
import { describeDiscount, describeItem, getCostLineName } from './labels';
import { listFurnitureRows } from './listFurnitureRows';
import { buildWallDrawing } from './wallDrawing';

function isDoor(part) {
  return part.role === 'door';
}

/** Returns design with only its closed wardrobes, each without its doors. */
function getWardrobeInteriors(design) {
  const modules = design.modules
    .filter((module) => getModuleTraits(module).showsInterior && module.parts.some(isDoor))
    .map((module) => ({ ...module, parts: reject(module.parts, isDoor) }));
  return { ...design, modules };
}

function listWallDrawings(t, design) {
  return listFurnishedWalls(design).map((wall) => ({
    ...buildWallDrawing(design, wall),
    title: t(`design.walls.${wall}`),
  }));
}

function listDrawings(t, design) {
  const interiors = listWallDrawings(t, getWardrobeInteriors(design)).map((drawing) => ({
    ...drawing,
    title: t('quotes.document.interior', { wall: drawing.title }),
  }));
  return [...listWallDrawings(t, design), ...interiors];
}

function describeHardware(t, { hardwareLines }) {
  return hardwareLines.map((line) => `${getCostLineName(t, line)} (${line.qty})`).join(', ');
}

function listItemLines(i18n, items, namedRooms) {
  return items.map((item) => ({
    label: item.description,
    detail: describeItem(i18n, item, namedRooms),
    amount: i18n.formatMoney(item.priceCents),
  }));
}

function listItemisedLines({ t, formatMoney }, { costs, prices }) {
  const detailsByType = {
    material: uniq(costs.materialLines.map((line) => getCostLineName(t, line))).join(', '),
    hardware: describeHardware(t, costs),
    labour: '',
  };
  return prices.lines
    .filter(({ priceCents }) => priceCents > 0)
    .map(({ type, priceCents }) => ({
      label: t(`quotes.lines.${type}`),
      detail: detailsByType[type],
      amount: formatMoney(priceCents),
    }));
}

function listRoomLines({ t, formatMoney }, { costs, prices }) {
  return prices.rooms
    .filter(({ priceCents }) => priceCents > 0)
    .map(({ roomId, name, priceCents }) => {
      const hardware = describeHardware(
        t,
        costs.rooms.find((room) => room.roomId === roomId),
      );
      return {
        label: name,
        detail: hardware && t('quotes.document.withHardware', { hardware }),
        amount: formatMoney(priceCents),
      };
    });
}

function listPriceLines(i18n, pricing) {
  const { quote, prices } = pricing;
  return [
    ...(quote.terms.isItemised ? listItemisedLines : listRoomLines)(i18n, pricing),
    ...listItemLines(i18n, prices.items, prices.rooms.length > 1 ? prices.rooms : []),
  ];
}

function listSectionPriceLines(i18n, prices, roomId) {
  const { name, priceCents } = prices.rooms.find((room) => room.roomId === roomId);
  const items = prices.items.filter((item) => item.roomId === roomId);
  const roomLine = priceCents > 0 && {
    label: i18n.t('quotes.document.roomPrice', { name }),
    detail: '',
    amount: i18n.formatMoney(priceCents),
  };
  return compact([roomLine, ...listItemLines(i18n, items, [])]);
}

/** A quote of one room states its price only once, in the price table. */
function listRoomSections(i18n, { quote, project, designs, prices }) {
  const { t } = i18n;
  return designs
    .filter(({ modules }) => modules.length > 0)
    .map((design) => ({
      roomId: design.room.id,
      title: isImplicitRoom(quote.rooms, project)
        ? t('quotes.document.yourProject')
        : design.room.name,
      drawings: listDrawings(t, design),
      furniture: listFurnitureRows(t, design.modules),
      priceLines: designs.length > 1 ? listSectionPriceLines(i18n, prices, design.room.id) : [],
    }));
}

function listDiscountLines(i18n, quote, { discountCents, totalCents }) {
  const { t, formatMoney } = i18n;
  if (discountCents === 0) return [];
  return [
    { label: t('quotes.subtotal'), detail: '', amount: formatMoney(totalCents + discountCents) },
    {
      label: t('quotes.discount.title'),
      detail: describeDiscount(i18n, quote),
      amount: `− ${formatMoney(discountCents)}`,
    },
  ];
}

/** The code asks only for what is left of the deposit, so a revision never collects it twice. */
function buildDepositPix({ t, formatMoney }, { quote, settings, receivedCents }, instalments) {
  const { pixAccount, currency } = settings;
  const deposit = listOpenInstalments(instalments, receivedCents).find(
    ({ sortIndex }) => sortIndex === 0,
  );
  if (!deposit || !pixAccount || currency !== PIX_CURRENCY) return null;
  return {
    title: t('quotes.document.pixTitle', { amount: formatMoney(deposit.amountCents) }),
    payee: t('payments.pix.payee', pixAccount),
    payload: buildQuotePixPayload(pixAccount, quote, deposit.amountCents),
  };
}

function describePayment(i18n, pricing) {
  const { t, formatMoney } = i18n;
  const { quote, amounts, receivedCents } = pricing;
  const { paymentPlan } = quote;
  const instalments = paymentPlan ? listInstalments(paymentPlan, amounts.totalCents) : [];
  return {
    paymentLines: instalments.map((instalment) => ({
      label: getInstalmentName(t, paymentPlan, instalment.sortIndex),
      detail: getDueName(i18n, instalment),
      amount: formatMoney(instalment.amountCents),
    })),
    paymentNote:
      receivedCents > 0
        ? t('quotes.document.received', { amount: formatMoney(receivedCents) })
        : null,
    pix: buildDepositPix(i18n, pricing, instalments),
  };
}

function listTerms({ t, formatDate }, terms, expiryDate) {
  const formatDay = (day) => (day ? formatDate(parseDay(day)) : t('quotes.terms.noDate'));
  const textsByTerm = {
    paymentTerms: terms.paymentTerms,
    startDate: formatDay(terms.startDate),
    deliveryDate: formatDay(terms.deliveryDate),
    validity: t('quotes.document.validity', { count: terms.validityDays, date: expiryDate }),
    notes: terms.notes,
  };
  return Object.entries(textsByTerm)
    .filter(([, text]) => text)
    .map(([term, text]) => ({ label: t(`quotes.terms.${term}`), text }));
}

/** Returns the { workshop, client } at the head of a quote or a receipt. */
export function describeParties(t, settings, client) {
  const describeTaxId = ({ taxId }) =>
    taxId && t('quotes.document.taxId', { taxId: formatTaxId(taxId) });
  const clientAddress = compact([client.address, client.city]).join(', ');
  return {
    workshop: {
      name: settings.workshopName,
      contacts: compact([settings.address, settings.phone, describeTaxId(settings)]),
    },
    client: {
      name: client.name,
      contacts: compact([clientAddress, client.phone, describeTaxId(client)]),
    },
  };
}

export function getExpiryDay({ terms }, issuedOn) {
  return toDay(addDays(parseDay(issuedOn), terms.validityDays));
}

/** pricing is a draft's result of priceQuote, with the day issuedOn and the project's receivedCents. */
export function buildClientDocument(baseI18n, pricing) {
  const i18n = { ...baseI18n, t: memoizeTranslations(baseI18n.t) };
  const { t, locale, formatDate, formatMoney } = i18n;
  const { quote, project, client, settings, amounts, issuedOn } = pricing;
  const expiryDate = formatDate(parseDay(getExpiryDay(quote, issuedOn)));
  const total = formatMoney(amounts.totalCents);
  return {
    locale,
    labels: t('quotes.document.labels', { returnObjects: true, number: quote.number, total }),
    title: t('quotes.title', { number: quote.number }),
    dates: [
      t('quotes.document.issuedOn', { date: formatDate(parseDay(issuedOn)) }),
      t('quotes.document.validUntil', { date: expiryDate }),
    ],
    ...describeParties(t, settings, client),
    projectName: project.name,
    rooms: listRoomSections(i18n, pricing),
    priceLines: listPriceLines(i18n, pricing),
    discountLines: listDiscountLines(i18n, quote, amounts),
    total,
    ...describePayment(i18n, pricing),
    terms: listTerms(i18n, quote.terms, expiryDate),
    clauses: compact(settings.clauses?.split('\n').map((clause) => clause.trim())),
  };
}
