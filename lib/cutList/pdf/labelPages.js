import chunk from 'lodash/chunk';
import { html } from '../../../utils/html';
import { getModuleName, getPartTitle, getSurfaceName } from '../../furniture/labels';
import { listMachiningLines } from '../../machining/labels';
import { formatBanding, formatFaceSize, formatRowNotes, hasBandDeduction } from '../labels';
import { renderBandingMark } from './renderPartTable';

// These match the size of .label, .detail and .dense in workshopStyle.js.
const LABELS_PER_ROW = 3;
const LABELS_PER_PAGE = 21;
const MAX_FULL_SIZE_LENGTH = 190;
const MAX_INSTRUCTION_LENGTH = 300;

/** Returns pages of labels [{ material, row, module, part, variant }], one for each board part. */
export function listLabelPages({ materials }) {
  const labels = materials.flatMap((material) =>
    material.rows.flatMap((row) => row.units.map((unit) => ({ material, row, ...unit }))),
  );
  return chunk(labels, LABELS_PER_PAGE);
}

/** Returns the bands, notes and machining. Machining that would be cut off gives way to a reference. */
function formatInstructions(t, { row, variant }) {
  const notes = [
    hasBandDeduction(row) && t('cutting.part.finishedSize', { size: formatFaceSize(row.part) }),
    formatBanding(t, row.part),
    formatRowNotes(t, row),
  ].filter(Boolean);
  const text = [...notes, ...listMachiningLines(t, variant)].join(' · ');
  return text.length <= MAX_INSTRUCTION_LENGTH
    ? text
    : [...notes, t('cutting.machining.seeTable', { label: variant.label })].join(' · ');
}

function renderLabel(label, { t, project }) {
  const { material, row, module, part, variant } = label;
  const instructions = formatInstructions(t, label);
  return html`<div class="label">
    <div class="split">
      <span class="line"><b>${variant.label}</b> ${getPartTitle(t, part)}</span>
      ${renderBandingMark(part.bandEdges)}
    </div>
    <div class="size-line">
      <b>${formatFaceSize(row.cutSize)}</b>
      <small class="line">${getSurfaceName(t, material)}</small>
      <small>${material.thicknessMm} mm</small>
    </div>
    <div class="line">${getModuleName(t, module)}</div>
    <div class="line detail">
      ${[module.roomName, project.name, project.clientName].filter(Boolean).join(' · ')}
    </div>
    <div class="${instructions.length > MAX_FULL_SIZE_LENGTH ? 'dense' : 'detail'}">
      ${instructions}
    </div>
  </div>`;
}

export function renderLabelPage(labels, context) {
  const renderRow = (rowLabels) =>
    html`<div class="label-row">${rowLabels.map((label) => renderLabel(label, context))}</div>`;
  return html`<section class="page">${chunk(labels, LABELS_PER_ROW).map(renderRow)}</section>`;
}
