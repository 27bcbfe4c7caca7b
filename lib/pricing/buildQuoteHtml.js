import { html } from '../../utils/html';

export function buildQuoteHtml(snapshot, { t, formatMoney, logoBase64 }) {
  const lines = [...snapshot.sellingLines, { type: 'total', amountCents: snapshot.totalCents }];
  return String(
    html`<!DOCTYPE html>
      <html>
        <head>
          <meta charset="utf-8" />
          <style>
            body {
              font-family: sans-serif;
            }
            header {
              display: flex;
              gap: 16px;
              border-bottom: 2px solid;
            }
            img {
              max-height: 64px;
            }
            table {
              width: 100%;
            }
            td + td {
              text-align: right;
            }
          </style>
        </head>
        <body>
          <header>
            ${logoBase64 && html`<img src="data:image/png;base64,${logoBase64}" />`}
            <h1>${snapshot.workshopName}</h1>
          </header>
          <h2>${t('quotes.title', { number: snapshot.number })}</h2>
          <p>${snapshot.clientName}</p>
          <table>
            ${lines.map(
              (line) =>
                html`<tr>
                  <td>${t(`quotes.${line.type}`)}</td>
                  <td>${formatMoney(line.amountCents)}</td>
                </tr>`,
            )}
          </table>
        </body>
      </html>`,
  );
}
