import { Database } from 'node-sqlite3-wasm';

/** Opens real SQLite behind the part of expo-sqlite's interface that the app uses. */
export function openSqliteConnection(filePath = ':memory:') {
  const database = new Database(filePath);
  // Otherwise the library creates and deletes a lock directory for each statement.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => database.close(),
  };
}

export async function executeSqlInFile(filePath, sql) {
  const connection = openSqliteConnection(filePath);
  await connection.execAsync(sql);
  await connection.closeAsync();
}
