import { createDatabase } from '../../services/database/createDatabase';
import { openSqliteConnection } from './openSqliteConnection';

export async function createTestDatabase(filePath) {
  const database = createDatabase(async () => openSqliteConnection(filePath));
  await database.openConnection();
  return database;
}
