// [id, finish, colour, the folded English and Portuguese names]
const SWATCHES = [
  ['offWhite', 'coloured', '#ECE7DC', ['off-white']],
  ['sand', 'coloured', '#D9CBB4', ['sand', 'areia']],
  ['taupe', 'coloured', '#A39282', ['taupe', 'fendi']],
  ['lightGrey', 'coloured', '#C5C8CC', ['light grey', 'cinza-claro']],
  ['graphite', 'coloured', '#5A5E64', ['graphite', 'grafite']],
  ['black', 'coloured', '#2A2B2E', ['black', 'preto']],
  ['sage', 'coloured', '#A3B18F', ['sage', 'salvia']],
  ['green', 'coloured', '#4F6F58', ['green', 'verde']],
  ['blue', 'coloured', '#5B7FA6', ['blue', 'azul']],
  ['navy', 'coloured', '#34465F', ['navy', 'azul-marinho']],
  ['rose', 'coloured', '#D6AFA6', ['rose', 'rosa']],
  ['terracotta', 'coloured', '#B8694D', ['terracotta', 'terracota']],
  ['wine', 'coloured', '#71333C', ['wine', 'vinho']],
  ['mustard', 'coloured', '#CDA03F', ['mustard', 'mostarda']],
  ['maple', 'woodgrain', '#E2CBA4', ['maple', 'marfim']],
  ['oak', 'woodgrain', '#BF9C6B', ['oak', 'carvalho']],
  ['greyOak', 'woodgrain', '#A2978A', ['grey oak', 'carvalho cinza']],
  ['teak', 'woodgrain', '#AD7B48', ['teak', 'teca']],
  ['cherry', 'woodgrain', '#9E5B3A', ['cherry', 'cerejeira']],
  ['walnut', 'woodgrain', '#6F4E37', ['walnut', 'nogueira']],
  ['ebony', 'woodgrain', '#40332C', ['ebony', 'ebano']],
];

// The colours in which version 1 drew a finish without a shade.
const FINISH_COLORS = { white: '#F8FAFC', coloured: '#8FA8A0', woodgrain: '#C9A27A' };

const SCHEMA_SQL = `
CREATE TABLE decors (
  id TEXT PRIMARY KEY,
  finish TEXT NOT NULL CHECK (finish IN ('white', 'coloured', 'woodgrain')),
  name TEXT,
  color TEXT NOT NULL,
  sheetPricesJson TEXT NOT NULL DEFAULT '{}',
  bandPricesJson TEXT NOT NULL DEFAULT '{}',
  isArchived INTEGER NOT NULL DEFAULT 0
) STRICT;

-- A CHECK cannot be altered, so the column is replaced.
DROP INDEX partsByMaterial;
ALTER TABLE parts RENAME COLUMN finish TO oldFinish;
ALTER TABLE parts ADD COLUMN finish TEXT NOT NULL DEFAULT 'white'
  CHECK (finish IN ('white', 'coloured', 'woodgrain', 'metal', 'glass', 'mirror'));
UPDATE parts SET finish = oldFinish WHERE oldFinish != 'white';
ALTER TABLE parts DROP COLUMN oldFinish;
ALTER TABLE parts ADD COLUMN decorId TEXT REFERENCES decors;
ALTER TABLE parts ADD COLUMN hasMirror INTEGER NOT NULL DEFAULT 0;
ALTER TABLE parts ADD COLUMN isDoubled INTEGER NOT NULL DEFAULT 0;
ALTER TABLE parts ADD COLUMN hingeCount INTEGER CHECK (hingeCount >= 1);
CREATE INDEX partsByMaterial ON parts (thicknessMm, finish, isDoubled);

ALTER TABLE projects ADD COLUMN frontBandThicknessMm REAL NOT NULL DEFAULT 0.45;
ALTER TABLE projects ADD COLUMN otherBandThicknessMm REAL NOT NULL DEFAULT 0.45;

ALTER TABLE settings ADD COLUMN frontBandThicknessMm REAL NOT NULL DEFAULT 0.45;
ALTER TABLE settings ADD COLUMN otherBandThicknessMm REAL NOT NULL DEFAULT 0.45;
ALTER TABLE settings ADD COLUMN bandOverlengthMm INTEGER NOT NULL DEFAULT 0;
ALTER TABLE settings ADD COLUMN bandPricesJson TEXT NOT NULL DEFAULT '{}';
ALTER TABLE settings ADD COLUMN glassPriceCentsPerM2 INTEGER;
ALTER TABLE settings ADD COLUMN mirrorPriceCentsPerM2 INTEGER;
`;

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the object in json, or null if it holds none. */
function parseObject(json) {
  try {
    const value = JSON.parse(json);
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** Returns the { finish, decorName, shade } of the 'front' or 'carcass' material in options. */
function getMaterialSurface(options, material) {
  return {
    finish: options[`${material}Finish`],
    decorName: options[`${material}DecorName`],
    shade: options[`${material}Shade`],
  };
}

function isOfFrontMaterial(module, { role, key, zMm }) {
  if (role === 'drawerFront') return zMm >= module.depthMm;
  if (role === 'filler') return !key.includes('SpacerStrip');
  return ['door', 'cover', 'slat'].includes(role) || key.startsWith('frontPlinth');
}

/** A part has the shade of the material with its finish and decor name, its own material first. */
function getPartSurface(module, options, part) {
  const materials = isOfFrontMaterial(module, part) ? ['front', 'carcass'] : ['carcass', 'front'];
  const surfaces = materials.map((material) => getMaterialSurface(options, material));
  const { finish, decorName } = part;
  const { shade } =
    surfaces.find((surface) => surface.finish === finish && surface.decorName === decorName) ??
    surfaces[0];
  return { finish, decorName, shade };
}

/**
 * Returns the id of the decor of a surface, or null for a plain finish. A decor that is not a swatch
 * is added to the Map newDecors.
 */
function resolveDecorId(newDecors, { finish, decorName, shade }) {
  if (!(finish in FINISH_COLORS)) return null;
  const color = finish === 'coloured' && /^#[0-9A-F]{6}$/i.test(shade) ? shade : null;
  const typedName = typeof decorName === 'string' ? decorName.trim() : '';
  if (typedName === '') {
    if (color === null || color === FINISH_COLORS.coloured) return null;
    const swatch = SWATCHES.find(([, , swatchColor]) => swatchColor === color);
    if (swatch) return swatch[0];
  }

  const name = typedName || color;
  const id = `${finish}:${foldText(name)}`;
  const decor = newDecors.get(id) ?? { id, finish, name, color };
  // Of several spellings, version 1 printed the first in code point order.
  newDecors.set(id, { ...decor, name: [decor.name, name].sort()[0], color: decor.color ?? color });
  return id;
}

function convertOptions(options, newDecors) {
  const { frontDecorName, frontShade, carcassDecorName, carcassShade, ...otherOptions } = options;
  const { sheetLengthMm, sheetWidthMm, ...keptOptions } = otherOptions;
  return {
    ...keptOptions,
    frontDecor: resolveDecorId(newDecors, getMaterialSurface(options, 'front')),
    carcassDecor: resolveDecorId(newDecors, getMaterialSurface(options, 'carcass')),
    maxPieceLengthMm: sheetLengthMm,
    maxPieceWidthMm: sheetWidthMm,
  };
}

function hasSurfaceEdit(override) {
  return isObject(override) && ('finish' in override || 'decorName' in override);
}

/** An edit of the finish or decor takes the decorId of its part, or of its board's unedited pieces. */
function convertOverrides(overrides, parts) {
  const entries = Object.entries(overrides).map(([key, override]) => {
    if (!hasSurfaceEdit(override)) return [key, override];
    const editedPart = parts.find(
      (part) =>
        part.key === key ||
        (part.key.startsWith(`${key}.piece`) && !hasSurfaceEdit(overrides[part.key])),
    );
    const { decorName, ...fields } = override;
    return [key, { ...fields, decor: editedPart?.decorId ?? null }];
  });
  return Object.fromEntries(entries);
}

async function convertModule(connection, module, newDecors) {
  const options = parseObject(module.constructionOptionsJson);
  const overrides = parseObject(module.partOverridesJson);
  const partRows = await connection.getAllAsync(
    `SELECT id, key, role, zMm, finish, decorName FROM parts
     WHERE moduleId = ? AND (finish = 'coloured' OR decorName IS NOT NULL)`,
    [module.id],
  );
  const parts = partRows.map((part) => ({
    id: part.id,
    key: part.key,
    decorId: resolveDecorId(newDecors, getPartSurface(module, options ?? {}, part)),
  }));
  await connection.runAsync(
    `UPDATE parts SET decorId = entry.value ->> 'decorId' FROM json_each(?) AS entry
     WHERE parts.id = entry.value ->> 'id'`,
    [JSON.stringify(parts)],
  );
  await connection.runAsync(
    'UPDATE modules SET constructionOptionsJson = ?, partOverridesJson = ? WHERE id = ?',
    [
      options?.variant
        ? JSON.stringify(convertOptions(options, newDecors))
        : module.constructionOptionsJson,
      overrides ? JSON.stringify(convertOverrides(overrides, parts)) : module.partOverridesJson,
      module.id,
    ],
  );
}

async function insertDecors(connection, newDecors) {
  const swatches = SWATCHES.map(([id, finish, color, names]) => ({
    id,
    finish,
    name: null,
    color,
    // The joiner's own decor of that name is offered instead.
    isArchived: names.some((name) => newDecors.has(`${finish}:${name}`)),
  }));
  for (const { id, finish, name, color, isArchived } of [...swatches, ...newDecors.values()]) {
    await connection.runAsync(
      'INSERT INTO decors (id, finish, name, color, isArchived) VALUES (?, ?, ?, ?, ?)',
      [id, finish, name, color ?? FINISH_COLORS[finish], isArchived ? 1 : 0],
    );
  }
}

/** A frozen line keeps the name that it was issued with. Its banding was not divided by band. */
function convertMaterialLine({ decorName, ...line }) {
  if (line.priceType === 'banding') return { ...line, bands: [] };
  return { ...line, decor: decorName ? { id: null, name: decorName } : null };
}

async function convertSnapshot(connection, quoteId) {
  const { snapshotJson } = await connection.getFirstAsync(
    'SELECT snapshotJson FROM quotes WHERE id = ?',
    [quoteId],
  );
  const snapshot = parseObject(snapshotJson);
  const lines = snapshot?.materialLines;
  if (!Array.isArray(lines) || !lines.every(isObject)) return;
  await connection.runAsync('UPDATE quotes SET snapshotJson = ? WHERE id = ?', [
    JSON.stringify({ ...snapshot, materialLines: lines.map(convertMaterialLine) }),
    quoteId,
  ]);
}

/** Turns decor names and shades into decor records, and adds glazing, doubled boards and bands. */
export default async function addMaterials(connection) {
  await connection.execAsync(SCHEMA_SQL);

  const newDecors = new Map();
  const modules = await connection.getAllAsync(
    'SELECT id, depthMm, constructionOptionsJson, partOverridesJson FROM modules ORDER BY rowid',
  );
  for (const module of modules) await convertModule(connection, module, newDecors);
  await insertDecors(connection, newDecors);
  await connection.execAsync('ALTER TABLE parts DROP COLUMN decorName');

  for (const { id } of await connection.getAllAsync('SELECT id FROM quotes')) {
    await convertSnapshot(connection, id);
  }
}
