import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { listRows } from '../../lib/cutList/partTable';
import { buildWorkshopHtml, DEFAULT_PDF_SECTIONS } from '../../lib/cutList/pdf/buildWorkshopHtml';
import { createModule } from '../../lib/furniture/createModule';
import { createI18n } from '../../locales';
import { createFormatters } from '../../utils/formatters';
import { buildCutPlan } from './buildCutPlan';
import { createDesign } from './buildDesigns';

export const { t } = createI18n('en');

export const CUTTING_SETTINGS = {
  kerfMm: 3,
  trimMm: 0,
  sheetPrices: [],
  standardThicknesses: [15, 18],
};

/** Returns a decor as modules and parts carry it. It is a wood tone unless fields say otherwise. */
export function buildTestDecor(name, fields) {
  return { id: `decor-${name}`, finish: 'woodgrain', name, color: '#B98B5E', ...fields };
}

const SHELF = {
  role: 'shelf',
  name: null,
  plane: 'horizontal',
  xMm: 0,
  yMm: 0,
  zMm: 0,
  widthMm: 500,
  heightMm: 300,
  thicknessMm: 15,
  finish: 'white',
  decor: null,
  hasMirror: false,
  isDoubled: false,
  hingeCount: null,
  motion: null,
  groupKey: null,
  grainLocked: false,
  grainAxis: 'width',
  grooveEdge: null,
  qty: 1,
  hardwareItems: [],
};

function buildPart({ bandedEdges = [], ...fields }, partIndex) {
  const edgeEntries = ['top', 'right', 'bottom', 'left'].map((edge) => [
    edge,
    bandedEdges.includes(edge),
  ]);
  return {
    ...SHELF,
    key: `shelf${partIndex + 1}`,
    label: `shelf${partIndex + 1}`,
    type: fields.role ?? SHELF.role,
    bandEdges: Object.fromEntries(edgeEntries),
    ...fields,
  };
}

/** Returns a base module with one part for each of partFields, which override a white shelf. */
export function buildModuleWithParts(partFields, { number = 1, ...properties } = {}) {
  return {
    ...createModule('base', { id: `module-${number}`, number, ...properties }),
    parts: partFields.map(buildPart),
  };
}

export function buildPlanOfParts(partFields, settings) {
  return buildCutPlan([buildModuleWithParts(partFields)], { ...CUTTING_SETTINGS, ...settings });
}

const FORMATTERS = createFormatters({ locale: 'en-GB', currency: 'BRL' });

/** Returns what loadCutPlan gives for the cutPlan of one room that is not stored. */
export function buildPlanData(
  cutPlan,
  { project = { name: 'Kitchen', clientName: 'Casa Ipê' }, design } = {},
) {
  const modules = sortBy(uniq(listRows(cutPlan).flatMap((row) => row.modules)), 'number');
  const room = { name: project.name, ...design?.room };
  const designs = [createDesign({ ...design, room, modules })];
  return { project, settings: CUTTING_SETTINGS, designs, modules, cutList: cutPlan, cutPlan };
}

export function buildTestWorkshopHtml(
  cutPlan,
  { sections = DEFAULT_PDF_SECTIONS, yieldControl = noop, ...options } = {},
) {
  return buildWorkshopHtml(buildPlanData(cutPlan, options), {
    t,
    formatters: FORMATTERS,
    date: '2027-01-11T12:00:00Z',
    sections,
    yieldControl,
  });
}
