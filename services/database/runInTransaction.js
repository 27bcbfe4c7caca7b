/**
 * Runs task in a transaction and returns its result. expo-sqlite's withTransactionAsync is not
 * used: SQLite rolls back by itself on a full disk, and its second ROLLBACK then hides that error.
 */
export async function runInTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
