import { html } from '../../../utils/html';

/**
 * columns is [{ title, widthPct, isNumeric?, renderCell(item) }]. heading belongs to the table
 * header, so it repeats wherever the column titles do.
 */
export function renderTable({ heading, columns, items }) {
  const getClassName = ({ isNumeric }) => (isNumeric ? 'numeric' : '');
  const renderTitle = (column) => html`<th class="${getClassName(column)}">${column.title}</th>`;
  const renderCells = (item) =>
    columns.map(
      (column) => html`<td class="${getClassName(column)}">${column.renderCell(item)}</td>`,
    );

  return html`<table>
    <colgroup>
      ${columns.map(({ widthPct }) => html`<col style="width: ${widthPct}%" />`)}
    </colgroup>
    <thead>
      ${
        heading &&
        html`<tr>
          <th class="material" colspan="${columns.length}">${heading}</th>
        </tr>`
      }
      <tr>
        ${columns.map(renderTitle)}
      </tr>
    </thead>
    <tbody>
      ${items.map(
        (item) =>
          html`<tr>
            ${renderCells(item)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}
