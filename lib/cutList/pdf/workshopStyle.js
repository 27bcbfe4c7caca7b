import { html } from '../../../utils/html';

// iOS prints no CSS backgrounds, so every mark is text, a border or an SVG shape.
export const WORKSHOP_STYLE = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: #000;
    font:
      9pt/1.3 Helvetica,
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  h1 {
    margin: 0;
    font-size: 16pt;
  }
  h2 {
    margin: 14pt 0 4pt;
    font-size: 12pt;
    break-after: avoid;
  }
  h3 {
    margin: 6pt 0 2pt;
    font-size: 9pt;
  }
  p {
    margin: 3pt 0;
  }
  table {
    width: 100%;
    margin-bottom: 8pt;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 2.5pt 4pt;
    border-bottom: 0.5pt solid #888;
    text-align: left;
  }
  th {
    border-bottom: 1pt solid #000;
    font-size: 8pt;
  }
  th.material {
    padding-top: 8pt;
    border: 0;
    font-size: 10pt;
  }
  small,
  .detail {
    font-size: 7.5pt;
  }
  svg {
    vertical-align: middle;
  }
  .numeric {
    text-align: right;
  }
  .page {
    break-before: page;
  }
  .page > h2:first-child {
    margin-top: 0;
  }
  .split {
    display: flex;
    justify-content: space-between;
    gap: 8pt;
  }
  .split > :last-child {
    flex: none;
  }
  .warning {
    padding: 4pt 6pt;
    border: 1.5pt solid #000;
    font-weight: bold;
    break-inside: avoid;
  }
  .diagram {
    width: 100%;
    margin: 4pt 0;
    overflow: visible;
  }
  .cuts {
    break-inside: avoid;
  }
  .columns {
    display: flex;
    align-items: flex-start;
    gap: 2%;
  }
  .columns table {
    width: 32%;
  }
  .columns th,
  .columns td {
    padding: 1.5pt 1pt;
    font-size: 7.5pt;
  }
  .legend {
    display: inline-block;
    width: 33%;
    padding-right: 6pt;
    font-size: 8pt;
    vertical-align: top;
  }
  .lead {
    break-after: avoid;
  }
  .block {
    margin-bottom: 10pt;
    break-inside: avoid;
  }
  .block h2 {
    margin-top: 0;
    padding-top: 3pt;
    border-top: 1.5pt solid #000;
  }
  .block p {
    margin: 1pt 0;
  }
  .figures {
    text-align: center;
    orphans: 1;
    widows: 1;
  }
  figure {
    display: inline-block;
    margin: 3pt 0;
    vertical-align: top;
  }
  figure + figure {
    margin-left: 6pt;
  }
  figcaption {
    font-weight: bold;
  }
  .halves table {
    width: 49%;
    margin: 0;
  }
  .dense {
    font-size: 6.5pt;
  }
  .label-row {
    display: flex;
    break-inside: avoid;
  }
  .label {
    width: 33.33%;
    height: 107pt;
    padding: 4pt 6pt;
    overflow: hidden;
    border: 0.5pt dashed #000;
    line-height: 1.15;
  }
  .label b {
    font-size: 11pt;
  }
  .size-line {
    display: flex;
    align-items: baseline;
    gap: 2pt;
    white-space: nowrap;
  }
  .line {
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
</style>`;
