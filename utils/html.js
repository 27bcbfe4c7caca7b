import escape from 'lodash/escape';

export const PAGE_SIZE_PT = { width: 595, height: 842 };
export const PAGE_MARGIN_PT = 36;
export const CONTENT_WIDTH_PT = PAGE_SIZE_PT.width - 2 * PAGE_MARGIN_PT;

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (typeof value === 'number') return value;
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escape(value);
}

/**
 * Template tag that escapes every value except the results of other html templates. Arrays are
 * concatenated; null, undefined and false render nothing. String(result) is the HTML source.
 */
export function html(strings, ...values) {
  let source = strings[0];
  for (let index = 0; index < values.length; index += 1) {
    source += renderValue(values[index]) + strings[index + 1];
  }
  return new Markup(source);
}

/** Returns the source of a whole document. style and body are results of html; locale is optional. */
export function buildHtmlSource({ locale, title, style, body }) {
  return String(
    html`<!DOCTYPE html>
      <html lang="${locale}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${style}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}

/** Adds the CSS page size and margins to the source of a whole HTML document. */
export function addPageRule(source) {
  return source.replace(
    '</head>',
    `<style>@page { size: A4; margin: ${PAGE_MARGIN_PT}pt; }</style></head>`,
  );
}
