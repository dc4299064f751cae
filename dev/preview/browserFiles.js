/** The `files` adapter on the Cache API, so that a queued upload survives a reload. */
const MAX_IMAGE_SIDE = 2400;
const JPEG_QUALITY = 0.75;

// `window.name` is per tab and outlives a reload.
window.name ||= crypto.randomUUID();
const openCache = () => caches.open(window.name);
const downloadUris = new Map();

const readBlob = async uri => (await fetch(uri)).blob();

export async function compressImage({uri, name}) {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  return {uri: URL.createObjectURL(blob), name, mime: blob.type};
}

async function storeBlob(blob, id, name) {
  await (await openCache()).put(`/${id}`, new Response(blob));
  return {id, name, mime: blob.type, sizeBytes: blob.size};
}

export async function storeFile({uri, name}, id) {
  return storeBlob(await readBlob(uri), id, name);
}

export function storeText(text, id) {
  return storeBlob(new Blob([text], {type: 'text/plain'}), id, 'text.txt');
}

export async function createUploadPart({id, name, mime}) {
  const response = await (await openCache()).match(`/${id}`);
  return new File([await response.blob()], name, {type: mime});
}

export async function listFileIds() {
  const requests = await (await openCache()).keys();
  return requests.map(request => request.url.split('/').pop());
}

export async function deleteFile({id}) {
  await (await openCache()).delete(`/${id}`);
}

export async function deleteAllFiles() {
  downloadUris.clear();
  await caches.delete(window.name);
}

export async function findDownload({cacheKey}) {
  return downloadUris.get(cacheKey) ?? null;
}

export async function downloadFile({url, headers, cacheKey, signal}) {
  const response = await fetch(url, {headers, signal});
  if (response.ok) {
    downloadUris.set(cacheKey, URL.createObjectURL(await response.blob()));
  }
  return {status: response.status, uri: downloadUris.get(cacheKey)};
}

export async function openFile({uri}) {
  window.open(uri);
}

export async function shareFile({uri, fileName}) {
  Object.assign(document.createElement('a'), {href: uri, download: fileName}).click();
}
