import { convertToDataUri, encodeTextUri, getUriBase64 } from './dataUris';

/** Keeps each file as a data URI. onWrite(path, uri) and onDelete(path) can persist the entries. */
export function createFakeFiles({ entries = [], onWrite, onDelete } = {}) {
  const urisByPath = new Map(entries);

  return {
    urisByPath,
    getUri: (path) => urisByPath.get(path) ?? `file:///missing/${path}`,
    hasFile: (path) => urisByPath.has(path),
    writeTemporaryFile: async (text) => encodeTextUri(text),

    async importFile(sourceUri, { directory, extension }) {
      const path = `${directory}/${globalThis.crypto.randomUUID()}.${extension}`;
      urisByPath.set(path, await convertToDataUri(sourceUri));
      await onWrite?.(path, urisByPath.get(path));
      return path;
    },

    async readBase64(path) {
      if (!urisByPath.has(path)) throw new Error(`No file exists at path ${path}`);
      return getUriBase64(urisByPath.get(path));
    },

    async deleteFile(path) {
      urisByPath.delete(path);
      await onDelete?.(path);
    },
  };
}
