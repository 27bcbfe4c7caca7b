import { fromByteArray, toByteArray } from 'base64-js';

export function encodeBytesUri(bytes, mimeType = 'application/octet-stream') {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}

export function encodeTextUri(text, mimeType = 'text/plain') {
  return encodeBytesUri(new TextEncoder().encode(text), `${mimeType};charset=utf-8`);
}

export function getUriBase64(dataUri) {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

export function decodeUriBytes(dataUri) {
  return toByteArray(getUriBase64(dataUri));
}

export async function convertToDataUri(uri) {
  if (uri.startsWith('data:')) return uri;
  const blob = await (await fetch(uri)).blob();
  return encodeBytesUri(new Uint8Array(await blob.arrayBuffer()), blob.type);
}
