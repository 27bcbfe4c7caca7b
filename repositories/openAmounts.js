// The two money filters of the Projects list. Each source selects a projectId, an amountCents and a
// currency, from the covering indexes alone: a row of quotes holds a whole document.
import { DUE_DAY_SQL } from './payments';
import { buildProjectSearch } from './projects';

// Keeps SQLite from merging a subquery into its user, which would compute a column at each use.
const NO_FLATTENING = 'LIMIT -1 OFFSET 0';

const FILTERS = {
  // The newest issued quote is sent, and the job has not been closed since.
  awaitingAnswer: {
    source: `SELECT projectId, totalCents AS amountCents, currency, frozenAt, expiresOn
      FROM quotes AS sent WHERE status = 'sent' AND NOT EXISTS (
        SELECT 1 FROM quotes WHERE projectId = sent.projectId AND status != 'draft'
          AND (number > sent.number OR acceptedAt > sent.frozenAt))`,
    condition: `(projects.status NOT IN ('approved', 'delivered')
      OR EXISTS (SELECT 1 FROM quotes WHERE projectId = projects.id AND status = 'accepted'))`,
    columns: 'frozenAt, expiresOn, expiresOn < ?1 AS isExpired',
    order: 'isExpired, abs(julianday(expiresOn) - julianday(?1))',
  },
  // getProjectAccount gives the same balance for one project.
  toReceive: {
    source: `SELECT projectId, id AS acceptedQuoteId, number, totalCents, currency, acceptedAt,
        totalCents - (SELECT coalesce(sum(amountCents), 0) FROM payments
          WHERE projectId = quotes.projectId AND currency = quotes.currency) AS amountCents
      FROM quotes WHERE status = 'accepted' AND amountCents > 0 ${NO_FLATTENING}`,
    condition: `(acceptedAt IS NOT NULL OR amountCents < totalCents) AND NOT EXISTS (
      SELECT 1 FROM quotes
      WHERE status = 'accepted' AND projectId = source.projectId AND number > source.number)`,
    // The first day by which more is due than has been received.
    columns: `(SELECT min(day) FROM (
        SELECT day, sum(amountCents) OVER (ORDER BY day) AS runningTotalCents FROM (
          SELECT ${DUE_DAY_SQL} AS day, amountCents FROM instalments
          WHERE quoteId = acceptedQuoteId ${NO_FLATTENING})
        WHERE day IS NOT NULL)
      WHERE runningTotalCents > source.totalCents - source.amountCents) AS dueDay`,
    order: 'dueDay NULLS LAST',
  },
};

export const AMOUNT_FILTERS = Object.keys(FILTERS);

/**
 * Returns the projects of an entry of AMOUNT_FILTERS that match query, the most urgent first. Each
 * has the same totals: [{ currency, amountCents, projectCount }] of all matches, whatever the limit.
 */
export async function listOpenAmounts(connection, { filter, query = '', today, limit = -1 }) {
  const { source, condition, columns, order } = FILTERS[filter];
  const search = buildProjectSearch(query);
  const rows = await connection.getAllAsync(
    `WITH matches AS MATERIALIZED (
       SELECT projects.id, projects.name, updatedAt, clients.name AS clientName, amountCents, currency,
         ${columns}
       FROM (${source}) AS source CROSS JOIN projects ON projects.id = source.projectId
         JOIN clients ON clients.id = clientId
       WHERE ${condition} AND ${search.sql}),
     totals AS (
       SELECT json_object('currency', currency, 'amountCents', sum(amountCents), 'projectCount', count(*))
         AS totalJson
       FROM matches GROUP BY currency)
     SELECT *, (SELECT json_group_array(json(totalJson)) FROM totals) AS totalsJson
     FROM matches ORDER BY ${order}, updatedAt DESC LIMIT ?`,
    [today, ...search.parameters, limit],
  );
  return rows.map(({ totalsJson, ...row }) => ({ ...row, totals: JSON.parse(totalsJson) }));
}
