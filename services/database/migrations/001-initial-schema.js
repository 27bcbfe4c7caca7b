// Timestamps are ISO 8601 in UTC. Columns named *Path are relative to the document directory.
// searchText is the folded copy of a record's searchable fields; it also gives the sort order.
export default `
CREATE TABLE clients (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  phone TEXT,
  address TEXT,
  city TEXT,
  notes TEXT,
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX clientsBySearchText ON clients (searchText);

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
  name TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'measured', 'designed', 'quoted', 'approved', 'delivered')),
  roomWidthMm INTEGER,
  roomDepthMm INTEGER,
  roomHeightMm INTEGER,
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX projectsByClient ON projects (clientId);
CREATE INDEX projectsByUpdatedAt ON projects (updatedAt);

CREATE TABLE measurementNotes (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  title TEXT NOT NULL,
  photoPath TEXT,
  sketchJson TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX measurementNotesByProject ON measurementNotes (projectId);

CREATE TABLE dimensions (
  id TEXT PRIMARY KEY,
  noteId TEXT NOT NULL REFERENCES measurementNotes ON DELETE CASCADE,
  number INTEGER NOT NULL,
  label TEXT NOT NULL,
  valueMm INTEGER CHECK (valueMm BETWEEN 1 AND 10000),
  source TEXT NOT NULL CHECK (source IN ('laser', 'manual')),
  capturedAt TEXT
) STRICT;
CREATE INDEX dimensionsByNote ON dimensions (noteId);

CREATE TABLE modules (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  number INTEGER NOT NULL,
  kind TEXT NOT NULL,
  xMm INTEGER NOT NULL,
  yMm INTEGER NOT NULL,
  zMm INTEGER NOT NULL,
  rotationDeg INTEGER NOT NULL CHECK (rotationDeg IN (0, 90, 180, 270)),
  widthMm INTEGER NOT NULL CHECK (widthMm >= 1),
  heightMm INTEGER NOT NULL CHECK (heightMm >= 1),
  depthMm INTEGER NOT NULL CHECK (depthMm >= 1),
  leftCover INTEGER NOT NULL,
  rightCover INTEGER NOT NULL,
  railClearanceMm INTEGER CHECK (railClearanceMm BETWEEN 0 AND 100),
  constructionOptionsJson TEXT NOT NULL,
  partOverridesJson TEXT NOT NULL
) STRICT;
CREATE INDEX modulesByProject ON modules (projectId);

CREATE TABLE parts (
  id TEXT PRIMARY KEY DEFAULT (lower(printf('%s-%s-4%.3s-8%.3s-%s',
    hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))),
  moduleId TEXT NOT NULL REFERENCES modules ON DELETE CASCADE,
  sortIndex INTEGER NOT NULL,
  key TEXT NOT NULL,
  role TEXT NOT NULL,
  name TEXT,
  widthMm INTEGER NOT NULL CHECK (widthMm >= 1),
  heightMm INTEGER NOT NULL CHECK (heightMm >= 1),
  thicknessMm INTEGER NOT NULL CHECK (thicknessMm >= 1),
  xMm INTEGER NOT NULL,
  yMm INTEGER NOT NULL,
  zMm INTEGER NOT NULL,
  plane TEXT NOT NULL CHECK (plane IN ('front', 'side', 'horizontal')),
  finish TEXT NOT NULL CHECK (finish IN ('white', 'coloured', 'woodgrain', 'metal')),
  decorName TEXT,
  bandTop INTEGER NOT NULL,
  bandRight INTEGER NOT NULL,
  bandBottom INTEGER NOT NULL,
  bandLeft INTEGER NOT NULL,
  grainLocked INTEGER NOT NULL,
  grainAxis TEXT NOT NULL CHECK (grainAxis IN ('width', 'height')),
  qty INTEGER NOT NULL CHECK (qty >= 1),
  groupKey TEXT,
  grooveEdge TEXT,
  motionJson TEXT,
  hardwareItemsJson TEXT
) STRICT;
CREATE INDEX partsByModule ON parts (moduleId, sortIndex);
CREATE INDEX partsByMaterial ON parts (thicknessMm, finish);

CREATE TABLE sheetPrices (
  thicknessMm INTEGER NOT NULL,
  finish TEXT NOT NULL CHECK (finish IN ('white', 'coloured', 'woodgrain')),
  priceCents INTEGER CHECK (priceCents >= 0),
  sheetWidthMm INTEGER NOT NULL,
  sheetHeightMm INTEGER NOT NULL,
  PRIMARY KEY (thicknessMm, finish)
) STRICT;
INSERT INTO sheetPrices VALUES
  (15, 'white', NULL, 2750, 1840), (15, 'coloured', NULL, 2750, 1840), (15, 'woodgrain', NULL, 2750, 1840),
  (18, 'white', NULL, 2750, 1840), (18, 'coloured', NULL, 2750, 1840), (18, 'woodgrain', NULL, 2750, 1840);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  workshopName TEXT NOT NULL DEFAULT '',
  logoPath TEXT,
  phone TEXT,
  address TEXT,
  taxId TEXT,
  currency TEXT NOT NULL DEFAULT 'BRL',
  language TEXT,
  bandPriceCentsPerM INTEGER,
  kerfMm INTEGER NOT NULL DEFAULT 3,
  trimMm INTEGER NOT NULL DEFAULT 0,
  defaultLeadMin INTEGER NOT NULL DEFAULT 1440,
  defaultMarginPct REAL NOT NULL DEFAULT 0,
  nextQuoteNumber INTEGER NOT NULL DEFAULT 1,
  lastBackupAt TEXT,
  standardThicknessesJson TEXT NOT NULL DEFAULT '[15,18]',
  hardwarePricesJson TEXT NOT NULL DEFAULT '{}',
  defaultTermsJson TEXT NOT NULL DEFAULT '{}',
  constructionDefaultsJson TEXT NOT NULL DEFAULT '{}'
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE quotes (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  number INTEGER NOT NULL UNIQUE,
  materialCents INTEGER NOT NULL DEFAULT 0,
  labourCents INTEGER NOT NULL DEFAULT 0,
  hardwareCents INTEGER NOT NULL DEFAULT 0,
  hardwareOverrideCents INTEGER,
  marginPct REAL NOT NULL,
  totalCents INTEGER NOT NULL DEFAULT 0,
  status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'accepted', 'rejected')),
  termsJson TEXT NOT NULL DEFAULT '{}',
  snapshotJson TEXT,
  pdfPath TEXT,
  logoPath TEXT,
  frozenAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX quotesByProject ON quotes (projectId);

CREATE TABLE appointments (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
  projectId TEXT REFERENCES projects ON DELETE SET NULL,
  type TEXT NOT NULL CHECK (type IN ('delivery', 'visit', 'measuring')),
  startsAt TEXT NOT NULL,
  leadMin INTEGER NOT NULL CHECK (leadMin >= 0),
  notificationId TEXT,
  done INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX appointmentsByStartsAt ON appointments (startsAt);
CREATE INDEX appointmentsByClient ON appointments (clientId, startsAt);
CREATE INDEX appointmentsByReminderTime ON appointments (unixepoch(startsAt) - leadMin * 60)
  WHERE NOT done;
CREATE INDEX appointmentsByProject ON appointments (projectId);
`;
