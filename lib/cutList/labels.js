// Texts that the screens and the documents share. t is the i18next translation function.
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { NO_BREAK_SPACE } from '../../utils/text';
import {
  getMaterialName,
  getModuleName,
  getPartName,
  getPartTitle,
  getSurfaceName,
} from '../furniture/labels';
import { formatRowMachining } from '../machining/labels';
import { isStandardBand } from '../materials/bands';
import { getBandName } from '../materials/labels';
import { getBlankThicknessMm } from '../materials/surfaces';
import { countBandedEdges } from './partOrientation';

export function formatPieceSize({ lengthMm, widthMm }) {
  return `${lengthMm} × ${widthMm}`;
}

export function formatFaceSize({ widthMm, heightMm }) {
  return `${widthMm} × ${heightMm}`;
}

/** Returns the finished size. A doubled part has the thickness of each of its blanks. */
export function formatPartSize(part) {
  return `${formatFaceSize(part)} × ${getBlankThicknessMm(part)}`;
}

export function hasBandDeduction({ part, cutSize }) {
  return cutSize.widthMm !== part.widthMm || cutSize.heightMm !== part.heightMm;
}

export function formatCutSize(t, { cutSize }) {
  return t('cutting.part.cutSize', { size: formatFaceSize(cutSize) });
}

export function formatOverlength(t, overlengthMm) {
  return t(overlengthMm > 0 ? 'cutting.overlength.included' : 'cutting.overlength.none', {
    overlengthMm,
  });
}

/** Returns the names of modules, after that of their room if it has one: "Kitchen: 1 Base, 2 Base". */
export function formatModuleNames(t, modules) {
  return Object.values(groupBy(modules, 'roomId'))
    .map((roomModules) => {
      const [{ roomName }] = roomModules;
      const names = roomModules.map((module) => getModuleName(t, module)).join(', ');
      return roomName ? `${roomName}: ${names}` : names;
    })
    .join(' · ');
}

function listRoomNames(modules) {
  return uniq(modules.map(({ roomName }) => roomName).filter(Boolean));
}

/** Returns the project's name, followed by the named rooms of modules. */
export function formatJobName({ project, modules }) {
  const roomNames = listRoomNames(modules);
  return [project.name, roomNames.join(', ')].filter(Boolean).join(' · ');
}

/** Returns the material's name, followed by its finish if a decor has replaced that in the name. */
export function getMaterialTitle(t, material) {
  const name = getMaterialName(t, material);
  return material.decor ? `${name} (${t(`common.finishes.${material.finish}`)})` : name;
}

/** sheet is an entry of listSheets. */
export function getSheetTitle(t, sheet) {
  const { material, number, offcutId } = sheet;
  return t(offcutId ? 'cutting.sheet.offcutTitle' : 'cutting.sheet.title', {
    material: getMaterialName(t, material),
    size: formatPieceSize(sheet),
    number,
    sheetCount: material.sheets.length,
  });
}

/** Returns the count and length of the banded edges, such as "2 × 720 + 1 × 550", or "". */
export function formatBandedEdges({ bandEdges, widthMm, heightMm }) {
  const { widthEdgeCount, heightEdgeCount } = countBandedEdges(bandEdges);
  return [
    { edgeCount: widthEdgeCount, lengthMm: widthMm },
    { edgeCount: heightEdgeCount, lengthMm: heightMm },
  ]
    .filter(({ edgeCount }) => edgeCount > 0)
    .map(({ edgeCount, lengthMm }) => `${edgeCount} × ${lengthMm}`)
    .join(' + ');
}

export function formatBanding(t, part) {
  const edges = formatBandedEdges(part);
  return edges ? `${t('cutting.part.banding')} ${edges}` : t('cutting.part.noBanding');
}

/** Returns the instructions for a row of the part table that its size and banded edges do not give. */
export function formatRowNotes(t, { part, band }) {
  const { widthMm, heightMm, thicknessMm, grainLocked, grainAxis, grooveEdge } = part;
  const notes = [];
  if (part.isDoubled) notes.push(t('cutting.part.doubled', { thicknessMm }));
  if (band && !isStandardBand(band, part)) {
    notes.push(`${t('cutting.part.banding')} ${getBandName(t, band)}`);
  }
  if (grainLocked) {
    notes.push(t('cutting.part.grain', { lengthMm: grainAxis === 'width' ? widthMm : heightMm }));
  }
  if (grooveEdge) {
    const isAlongWidth = grooveEdge === 'top' || grooveEdge === 'bottom';
    notes.push(t('cutting.part.groove', { lengthMm: isAlongWidth ? widthMm : heightMm }));
  }
  if (part.hasMirror) notes.push(t('cutting.part.mirror'));
  if (part.mounting) notes.push(t(`cutting.part.mountings.${part.mounting}`));
  return notes.join(' · ');
}

/** Returns what a glazier needs to know about an entry of glassRows. */
export function describePane(t, row) {
  const { part } = row;
  return [
    `${getSurfaceName(t, part)} ${formatPartSize(part)} mm`,
    getPartName(t, part),
    formatRowNotes(t, row),
    ...listRoomNames(row.modules),
  ].join(' · ');
}

/** Returns the order for the glazier, as the text of a message. */
export function formatGlazierList(t, { glassRows }, project) {
  return [
    t('cutting.export.glazier.heading', { projectName: project.name }),
    ...glassRows.flatMap((row) => [
      `${row.qty} × ${describePane(t, row)}`,
      // The maker of an aluminium frame drills it for the hinges.
      row.part.mounting === 'framed' && formatRowMachining(t, row),
    ]),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns what the joiner sets up before the first cut of sheet. */
export function formatSawSetup(t, sheet) {
  const { kerfMm, trimMm } = sheet;
  const values = { size: formatPieceSize(sheet), kerfMm, trimMm };
  return t(trimMm > 0 ? 'cutting.sheet.trimmedSetup' : 'cutting.sheet.setup', values);
}

export function formatOffcuts(t, offcuts) {
  const sizes = offcuts
    .map((offcut) => formatPieceSize(offcut).replaceAll(' ', NO_BREAK_SPACE))
    .join(', ');
  return t('cutting.sheet.offcuts', { count: offcuts.length, sizes });
}

export function formatPartNumbers(placedParts) {
  return placedParts.map(({ row }) => row.number).join(', ');
}

/** Returns the part table as [{ key, name, title, rows, oversizeRows? }], for a cut list or a cut plan. */
export function listPartSections(t, { materials, glassRows, metalRows }) {
  const boardSections = materials.map((material) => {
    const { key, rows, oversizeRows, sheets } = material;
    const name = getMaterialTitle(t, material);
    const title = sheets ? `${name} · ${t('cutting.sheetCount', { count: sheets.length })}` : name;
    return { key, name, title, rows, oversizeRows };
  });
  const createSection = (key, name, rows) => ({ key, name, title: name, rows });
  return [
    ...boardSections,
    createSection('glass', t('cutting.glassParts'), glassRows),
    createSection('metal', t('cutting.metalParts'), metalRows),
  ].filter(({ rows }) => rows.length > 0);
}

/** Names a row of one module. A single part has its title there, such as "Left side". */
export function getModuleRowName(t, { part, units }) {
  return units.length === 1 ? getPartTitle(t, units[0].part) : getPartName(t, part);
}
