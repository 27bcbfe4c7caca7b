// The client document holds translated, formatted text, and no purchase cost or margin. The preview
// and the PDF both render it. i18n is the translation function t with the result of createFormatters.
import { addDays } from 'date-fns/addDays';
import compact from 'lodash/compact';
import reject from 'lodash/reject';
import uniq from 'lodash/uniq';
import { parseDay } from '../agenda/days';
import { listFurnishedWalls } from '../drawing/frontView';
import { getCostLineName } from './labels';
import { listFurnitureRows } from './listFurnitureRows';
import { listSellingLines } from './quoteTotal';
import { buildWallDrawing } from './wallDrawing';

function isDoor(part) {
  return part.role === 'door';
}

/** Returns design with only its closed wardrobes, each without its doors. */
function getWardrobeInteriors(design) {
  const modules = design.modules
    .filter(({ kind, parts }) => kind === 'wardrobe' && parts.some(isDoor))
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

function listPriceLines({ t, formatMoney }, { costs, amounts }) {
  const detailsByType = {
    material: uniq(costs.materialLines.map((line) => getCostLineName(t, line))),
    hardware: costs.hardwareLines.map((line) => `${getCostLineName(t, line)} (${line.qty})`),
    labour: [],
  };
  return listSellingLines(amounts).map(({ type, amountCents }) => ({
    label: t(`quotes.lines.${type}`),
    detail: detailsByType[type].join(', '),
    amount: formatMoney(amountCents),
  }));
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

export function buildClientDocument(
  i18n,
  { quote, project, client, settings, designs, costs, amounts, issuedAt },
) {
  const { t, locale, formatDate, formatMoney } = i18n;
  const { workshopName, address, phone, taxId } = settings;
  const expiryDate = formatDate(addDays(issuedAt, quote.terms.validityDays));
  const total = formatMoney(amounts.totalCents);
  return {
    locale,
    labels: t('quotes.document.labels', { returnObjects: true, number: quote.number, total }),
    title: t('quotes.title', { number: quote.number }),
    dates: [
      t('quotes.document.issuedOn', { date: formatDate(issuedAt) }),
      t('quotes.document.validUntil', { date: expiryDate }),
    ],
    workshop: {
      name: workshopName,
      contacts: compact([address, phone, taxId && t('quotes.document.taxId', { taxId })]),
    },
    client: {
      name: client.name,
      contacts: compact([compact([client.address, client.city]).join(', '), client.phone]),
    },
    projectName: project.name,
    drawings: designs.flatMap((design) => listDrawings(t, design)),
    furniture: designs.flatMap((design) => listFurnitureRows(t, design.modules)),
    priceLines: listPriceLines(i18n, { costs, amounts }),
    total,
    terms: listTerms(i18n, quote.terms, expiryDate),
  };
}
