import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { isDamaged } from '../furniture/damage';
import { getModuleName } from '../furniture/labels';
import { getPriceName } from './labels';

const MAX_NAMED_HARDWARE_COUNT = 2;

/** Returns one cost line for each blank entry of the price list that the total depends on. */
export function listUnpricedLines({ materialLines, hardwareLines }, { hardwareOverrideCents }) {
  const lines =
    hardwareOverrideCents === null ? [...materialLines, ...hardwareLines] : materialLines;
  return uniqBy(
    lines.filter((line) => line.priceCents === null),
    ({ priceType, thicknessMm, finish, type }) => [priceType, thicknessMm, finish, type].join(),
  );
}

function listPriceNames(t, lines) {
  const getName = (line) => getPriceName(t, line);
  const [hardwareLines, materialLines] = partition(lines, { priceType: 'hardware' });
  if (hardwareLines.length <= MAX_NAMED_HARDWARE_COUNT) return lines.map(getName);
  return [
    ...materialLines.map(getName),
    t('quotes.warnings.hardwareTypes', { count: hardwareLines.length }),
  ];
}

/** Returns [{ type, messageValues? }]: the reasons why a draft's document would be incomplete. */
export function listDraftWarnings(t, { quote, designs, cutPlan, costs }) {
  const modules = designs.flatMap((design) => design.modules);
  const unpricedLines = listUnpricedLines(costs, quote);
  const priceNames = listPriceNames(t, unpricedLines);
  const oversizeCount = sumBy(cutPlan.materials, ({ oversizeRows }) => sumBy(oversizeRows, 'qty'));
  const damagedNames = modules.filter(isDamaged).map((module) => getModuleName(t, module));

  return [
    modules.length === 0 && { type: 'emptyDesign' },
    priceNames.length > 0 && {
      type: 'missingPrices',
      messageValues: { count: unpricedLines.length, names: priceNames.join(', ') },
    },
    oversizeCount > 0 && { type: 'oversizeParts', messageValues: { count: oversizeCount } },
    damagedNames.length > 0 && {
      type: 'damagedModules',
      messageValues: { names: damagedNames.join(', ') },
    },
    quote.hasDamagedTerms && { type: 'damagedTerms' },
  ].filter(Boolean);
}
