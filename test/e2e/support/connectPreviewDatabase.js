/**
 * Returns a database for the functions of seedRecords.js that writes to the preview's. Each
 * statement is its own transaction.
 */
export async function connectPreviewDatabase(page) {
  await page.getByRole('tab').first().waitFor();

  function createRemoteMethod(methodName) {
    return (...parameters) =>
      page.evaluate(
        (call) =>
          globalThis.previewServices.database.runTransaction((connection) =>
            connection[call.methodName](...call.parameters),
          ),
        { methodName, parameters },
      );
  }

  const remoteConnection = {
    runAsync: createRemoteMethod('runAsync'),
    getFirstAsync: createRemoteMethod('getFirstAsync'),
    getAllAsync: createRemoteMethod('getAllAsync'),
  };
  return { runTransaction: (task, ...parameters) => task(remoteConnection, ...parameters) };
}
