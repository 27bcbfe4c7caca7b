import chunk from 'lodash/chunk';
import { html } from '../../../utils/html';
import { getMaterialName, getModuleName, getPartName } from '../../furniture/labels';
import {
  formatBanding,
  formatCutSize,
  formatPartSize,
  formatRowNotes,
  hasBandDeduction,
} from '../labels';
import { renderBandingMark } from './renderBandingMark';

// These match the size of .label in workshopStyle.js.
const LABELS_PER_ROW = 3;
const LABELS_PER_PAGE = 24;

/** Returns pages of labels [{ material, row, module }], with one label for each board part. */
export function listLabelPages({ materials }) {
  const labels = materials.flatMap((material) =>
    material.rows.flatMap((row) => row.unitModules.map((module) => ({ material, row, module }))),
  );
  return chunk(labels, LABELS_PER_PAGE);
}

function renderLabel({ material, row, module }, { t, project }) {
  const { number, part } = row;
  return html`<div class="label">
    <div class="split">
      <span class="line"><b>${number}</b> ${getPartName(t, part)}</span>
      ${renderBandingMark(part.bandEdges)}
    </div>
    <div class="line">
      <b>${formatPartSize(part)}</b>
      <small>${hasBandDeduction(row) && formatCutSize(t, row)}</small>
    </div>
    <div class="line">${getModuleName(t, module)}</div>
    <div class="line detail">${getMaterialName(t, material)}</div>
    <div class="detail">
      ${[formatBanding(t, part), formatRowNotes(t, row)].filter(Boolean).join(' · ')}
    </div>
    <div class="line detail">${project.name} · ${project.clientName}</div>
  </div>`;
}

export function renderLabelPage(labels, context) {
  const renderRow = (rowLabels) =>
    html`<div class="label-row">${rowLabels.map((label) => renderLabel(label, context))}</div>`;
  return html`<section class="page">${chunk(labels, LABELS_PER_ROW).map(renderRow)}</section>`;
}
