import { openSqliteConnection } from './openSqliteConnection';

export async function executeSqlInFile(filePath, sql) {
  const connection = openSqliteConnection(filePath);
  await connection.execAsync(sql);
  await connection.closeAsync();
}
