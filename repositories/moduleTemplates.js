import { listModuleDecors } from '../lib/materials/decors';
import { moduleTemplateSchema } from '../lib/records/module';
import {
  createDecorReviver,
  getDecorsById,
  insertNewDecors,
  stringifyWithDecorIds,
} from './decors';
import { deleteRow, insertRow, parseJsonColumn } from './sql';

const templateModuleSchema = moduleTemplateSchema.shape.module;

/** Returns the templates by name. One whose JSON cannot be read has no module. */
export async function listModuleTemplates(connection) {
  const reviveDecor = createDecorReviver(await getDecorsById(connection));
  const rows = await connection.getAllAsync(
    'SELECT * FROM moduleTemplates ORDER BY name COLLATE NOCASE, rowid',
  );
  return rows.map(({ id, name, moduleJson }) => ({
    id,
    name,
    module: parseJsonColumn(templateModuleSchema, moduleJson, reviveDecor),
  }));
}

/** module is a module of a design. Its position in the room and its parts are left out. */
export async function insertModuleTemplate(connection, { id, name, module }) {
  await insertNewDecors(connection, listModuleDecors([module]));
  const moduleJson = stringifyWithDecorIds(templateModuleSchema.parse(module));
  await insertRow(connection, 'moduleTemplates', { id, name, moduleJson });
}

export function deleteModuleTemplate(connection, id) {
  return deleteRow(connection, 'moduleTemplates', id);
}
