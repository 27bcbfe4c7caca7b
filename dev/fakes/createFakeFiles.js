import {
  convertToDataUri,
  decodeUriBytes,
  encodeBytesUri,
  encodeTextUri,
  getUriBase64,
} from './dataUris';

const FREE_BYTES = 64e9;
// The fake printer's "PDF" is HTML.
const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png', pdf: 'text/html;charset=utf-8' };

/** Keeps each file as a data URI. onWrite(path, uri) and onDelete(path) can persist the entries. */
export function createFakeFiles({ entries = [], onWrite, onDelete } = {}) {
  const urisByPath = new Map(entries);

  function getStoredUri(path) {
    if (!urisByPath.has(path)) throw new Error(`No file exists at path ${path}`);
    return urisByPath.get(path);
  }

  async function storeUri(path, uri) {
    urisByPath.set(path, uri);
    await onWrite?.(path, uri);
  }

  return {
    urisByPath,
    getUri: (path) => urisByPath.get(path) ?? `file:///missing/${path}`,
    hasFile: (path) => urisByPath.has(path),
    getFileSize: (path) => (urisByPath.has(path) ? decodeUriBytes(getStoredUri(path)).length : 0),
    getFreeBytes: () => FREE_BYTES,
    listPaths: (directory) =>
      [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
    readBase64: async (path) => getUriBase64(getStoredUri(path)),
    readBytes: async (path) => decodeUriBytes(getStoredUri(path)),
    writeBytes: (path, bytes) =>
      storeUri(path, encodeBytesUri(bytes, MIME_TYPES[path.split('.').at(-1)])),
    writeTemporaryFile: async (text) => encodeTextUri(text),
    // A temporary file is only a data URI, so there is nothing to delete.
    deleteTemporaryFiles: () => Promise.resolve(),

    async importFile(sourceUri, { directory, extension }) {
      const path = `${directory}/${globalThis.crypto.randomUUID()}.${extension}`;
      await storeUri(path, await convertToDataUri(sourceUri));
      return path;
    },

    async deleteFile(path) {
      urisByPath.delete(path);
      await onDelete?.(path);
    },
  };
}
