import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

const SCHEMA_SQL = `
ALTER TABLE clients ADD COLUMN taxId TEXT;

ALTER TABLE settings ADD COLUMN clauses TEXT;
ALTER TABLE settings ADD COLUMN nextReceiptNumber INTEGER NOT NULL DEFAULT 1;
ALTER TABLE settings ADD COLUMN pixAccountJson TEXT NOT NULL DEFAULT 'null';
ALTER TABLE settings ADD COLUMN defaultPaymentPlanJson TEXT NOT NULL DEFAULT 'null';
-- A workshop that has written its own payment terms gets no plan that could contradict them.
UPDATE settings
  SET defaultPaymentPlanJson = '{"depositPct":50,"depositCents":0,"dues":["approval","delivery"]}'
  WHERE iif(json_valid(defaultTermsJson), defaultTermsJson ->> 'paymentTerms' IS NULL, 0);

CREATE TABLE quoteRooms (
  quoteId TEXT NOT NULL REFERENCES quotes ON DELETE CASCADE,
  roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
  isIncluded INTEGER NOT NULL DEFAULT 1,
  labourCents INTEGER NOT NULL DEFAULT 0,
  hardwareOverrideCents INTEGER,
  typedHardwareQty INTEGER,
  PRIMARY KEY (quoteId, roomId)
) STRICT;
CREATE INDEX quoteRoomsByRoom ON quoteRooms (roomId);
INSERT INTO quoteRooms (quoteId, roomId, labourCents, hardwareOverrideCents)
  SELECT id, (SELECT id FROM rooms WHERE projectId = quotes.projectId ORDER BY sortIndex),
    labourCents, hardwareOverrideCents
  FROM quotes;

CREATE TABLE quoteItems (
  quoteId TEXT NOT NULL REFERENCES quotes ON DELETE CASCADE,
  id TEXT NOT NULL,
  roomId TEXT REFERENCES rooms ON DELETE CASCADE,
  description TEXT NOT NULL,
  quantity REAL NOT NULL CHECK (quantity > 0),
  unit TEXT NOT NULL,
  unitCostCents INTEGER NOT NULL CHECK (unitCostCents >= 0),
  hasMargin INTEGER NOT NULL,
  PRIMARY KEY (quoteId, id)
) STRICT;
CREATE INDEX quoteItemsByRoom ON quoteItems (roomId);

CREATE TABLE rememberedItems (
  searchText TEXT PRIMARY KEY,
  description TEXT NOT NULL,
  unit TEXT NOT NULL,
  unitCostCents INTEGER NOT NULL,
  hasMargin INTEGER NOT NULL
) STRICT;

ALTER TABLE quotes DROP COLUMN hardwareOverrideCents;
ALTER TABLE quotes ADD COLUMN itemsCents INTEGER NOT NULL DEFAULT 0;
ALTER TABLE quotes ADD COLUMN discountPct REAL;
ALTER TABLE quotes ADD COLUMN discountCents INTEGER NOT NULL DEFAULT 0;
ALTER TABLE quotes ADD COLUMN discountNote TEXT;
ALTER TABLE quotes ADD COLUMN paymentPlanJson TEXT NOT NULL DEFAULT 'null';
ALTER TABLE quotes ADD COLUMN currency TEXT;
ALTER TABLE quotes ADD COLUMN expiresOn TEXT;
ALTER TABLE quotes ADD COLUMN acceptedAt TEXT;
ALTER TABLE quotes ADD COLUMN designSummary TEXT;
UPDATE quotes SET labourCents = 0 WHERE frozenAt IS NULL;

-- These cover the queries of the Projects list.
DROP INDEX quotesByProject;
CREATE INDEX quotesByProject ON quotes (projectId, number, status, acceptedAt, totalCents, currency);
CREATE INDEX quotesByStatus
  ON quotes (status, projectId, number, acceptedAt, totalCents, currency, frozenAt, expiresOn, id);

CREATE TABLE instalments (
  quoteId TEXT NOT NULL REFERENCES quotes ON DELETE CASCADE,
  sortIndex INTEGER NOT NULL,
  amountCents INTEGER NOT NULL CHECK (amountCents > 0),
  anchor TEXT NOT NULL,
  offsetDays INTEGER NOT NULL,
  PRIMARY KEY (quoteId, sortIndex)
) STRICT;
INSERT INTO instalments SELECT id, 1, totalCents, 'delivery', 0
  FROM quotes WHERE frozenAt IS NOT NULL AND totalCents > 0;

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  amountCents INTEGER NOT NULL CHECK (amountCents > 0),
  currency TEXT NOT NULL,
  paidOn TEXT NOT NULL,
  method TEXT NOT NULL,
  receiptNumber INTEGER NOT NULL UNIQUE,
  receiptPath TEXT
) STRICT;
CREATE INDEX paymentsByProject ON payments (projectId, currency, amountCents);
`;

const DEFAULT_VALIDITY_DAYS = 10;

// Only what the conversion reads.
const termsSchema = z.object({ validityDays: z.int().min(1).max(365) });
const snapshotSchema = z.object({
  currency: z.enum(['BRL', 'USD', 'EUR', 'GBP']),
  materialLines: z.array(z.looseObject({})),
  clientDocument: z.looseObject({
    labels: z.looseObject({}),
    furniture: z.array(z.looseObject({})),
  }),
});

function parseJson(schema, json) {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** summarizeDesign for version 1, which had one room and neither of the two priced options. */
async function summarizeDesign(connection, projectId) {
  const { summary } = await connection.getFirstAsync(
    `WITH partCounts AS (
       SELECT printf('%dx%dx%d %s %s %d%d%d%d %d%d%d %s %s %s 00', parts.widthMm, parts.heightMm,
         thicknessMm, finish, decorId, bandTop, bandRight, bandBottom, bandLeft, hasMirror, isDoubled,
         grainLocked, grainAxis, grooveEdge, hardwareItemsJson) AS description, sum(qty) AS qty
       FROM modules JOIN parts ON moduleId = modules.id WHERE projectId = ? GROUP BY description)
     SELECT printf('0.45 0.45 %s', group_concat(qty || ' ' || description, ';' ORDER BY description))
       AS summary
     FROM partCounts`,
    [projectId],
  );
  return summary;
}

/**
 * A snapshot kept no parts, but it did keep the size of each module, the boards and the length of
 * banding. If all three agree with the stored design, that design is taken as the quoted one.
 */
async function isSameDesign(connection, projectId, { materialLines, clientDocument }) {
  const modules = await connection.getAllAsync(
    `SELECT printf('%d × %d × %d', widthMm, heightMm, depthMm) AS size FROM modules WHERE projectId = ?`,
    [projectId],
  );
  const boards = await connection.getAllAsync(
    `SELECT thicknessMm, finish, sum(qty * ((bandTop + bandBottom) * parts.widthMm
       + (bandLeft + bandRight) * parts.heightMm)) AS lengthMm
     FROM modules JOIN parts ON moduleId = modules.id
     WHERE projectId = ? AND finish != 'metal' GROUP BY thicknessMm, finish`,
    [projectId],
  );
  const listSizes = (rows) => rows.map(({ size }) => size).sort();
  const sumLengths = (rows) => rows.reduce((totalMm, { lengthMm = 0 }) => totalMm + lengthMm, 0);
  const isStillUsed = (line) =>
    boards.some(
      ({ thicknessMm, finish }) => thicknessMm === line.thicknessMm && finish === line.finish,
    );
  return (
    isEqual(listSizes(modules), listSizes(clientDocument.furniture)) &&
    sumLengths(boards) === sumLengths(materialLines) &&
    materialLines.filter(({ priceType }) => priceType === 'sheet').every(isStillUsed)
  );
}

function convertSnapshot({ materialLines, clientDocument }, quote) {
  const { roomId, materialCents, hardwareCents, labourCents, totalCents } = quote;
  const { drawings, furniture, ...keptFields } = clientDocument;
  const name = clientDocument.projectName;
  const section = {
    roomId,
    title: clientDocument.labels.drawings,
    drawings,
    furniture,
    priceLines: [],
  };
  return {
    materialLines,
    prices: {
      rooms: [{ roomId, name, materialCents, hardwareCents, labourCents, priceCents: totalCents }],
      items: [],
    },
    clientDocument: {
      ...keptFields,
      rooms: furniture.length > 0 ? [section] : [],
      discountLines: [],
      paymentLines: [],
      paymentNote: null,
      pix: null,
      clauses: [],
    },
  };
}

async function convertFrozenQuote(connection, quoteId) {
  const quote = await connection.getFirstAsync(
    'SELECT quotes.*, roomId FROM quotes JOIN quoteRooms ON quoteId = id WHERE id = ?',
    [quoteId],
  );
  const snapshot = parseJson(snapshotSchema, quote.snapshotJson);
  const validityDays =
    parseJson(termsSchema, quote.termsJson)?.validityDays ?? DEFAULT_VALIDITY_DAYS;
  const hasChanged = snapshot && !(await isSameDesign(connection, quote.projectId, snapshot));
  await connection.runAsync(
    `UPDATE quotes SET snapshotJson = ?, expiresOn = ?, designSummary = ?,
       currency = coalesce(?, (SELECT currency FROM settings))
     WHERE id = ?`,
    [
      snapshot ? JSON.stringify(convertSnapshot(snapshot, quote)) : quote.snapshotJson,
      formatISO(addDays(quote.frozenAt, validityDays), { representation: 'date' }),
      // No design has an empty summary.
      hasChanged ? '' : await summarizeDesign(connection, quote.projectId),
      snapshot?.currency ?? null,
      quoteId,
    ],
  );
}

/** Gives quotes their rooms, items, discount and payment plan, and adds payments. */
export default async function addPayments(connection) {
  await connection.execAsync(SCHEMA_SQL);
  const frozenQuotes = await connection.getAllAsync(
    'SELECT id FROM quotes WHERE frozenAt IS NOT NULL',
  );
  for (const { id } of frozenQuotes) await convertFrozenQuote(connection, id);
}
