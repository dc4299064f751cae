/**
 * A stored file is `{id, name, mime, sizeBytes}`. It holds no absolute path, because the iOS
 * container moves when the app is updated.
 */
import {viewDocument} from '@react-native-documents/viewer';
import BlobUtil from 'react-native-blob-util';
import {Image} from 'react-native-compressor';
import Share from 'react-native-share';
import {v7 as generateUuid} from 'uuid';

const {fs} = BlobUtil;
const UPLOAD_DIRECTORY = `${fs.dirs.DocumentDir}/uploads`;
/** react-native-share serves files only from the cache directory on Android. */
const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/downloads`;
/** Keeps the small print of a photographed letter-size page legible. */
const COMPRESSION_OPTIONS = {
  compressionMethod: 'manual',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.75,
  output: 'jpg',
};

function toUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function toPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/*/, '/'));
}

async function ensureDirectory(path) {
  await fs.mkdir(path).catch(error => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
}

async function removeIfPresent(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export async function compressImage({uri, name}) {
  const compressedUri = await Image.compress(uri, COMPRESSION_OPTIONS);
  await removeIfPresent(toPath(uri));
  return {uri: compressedUri, name: name.replace(/(\.\w+)?$/, '.jpg'), mime: 'image/jpeg'};
}

async function describeStoredFile(id, name, mime) {
  const {size} = await fs.stat(`${UPLOAD_DIRECTORY}/${id}`);
  return {id, name, mime, sizeBytes: Number(size)};
}

/** Moves the picker's temporary copy into app storage. */
export async function storeFile({uri, name, mime}, id) {
  await ensureDirectory(UPLOAD_DIRECTORY);
  await fs.mv(toPath(uri), `${UPLOAD_DIRECTORY}/${id}`);
  return describeStoredFile(id, name, mime);
}

export async function storeText(text, id) {
  await ensureDirectory(UPLOAD_DIRECTORY);
  await fs.writeFile(`${UPLOAD_DIRECTORY}/${id}`, text, 'utf8');
  return describeStoredFile(id, 'text.txt', 'text/plain');
}

export async function createUploadPart({id, name, mime}) {
  return {uri: toUri(`${UPLOAD_DIRECTORY}/${id}`), name, type: mime};
}

export async function listFileIds() {
  await ensureDirectory(UPLOAD_DIRECTORY);
  return fs.ls(UPLOAD_DIRECTORY);
}

export function deleteFile({id}) {
  return removeIfPresent(`${UPLOAD_DIRECTORY}/${id}`);
}

export async function deleteAllFiles() {
  await Promise.all([UPLOAD_DIRECTORY, DOWNLOAD_DIRECTORY].map(removeIfPresent));
}

export async function findDownload({cacheKey, fileName}) {
  const path = `${DOWNLOAD_DIRECTORY}/${cacheKey}/${fileName}`;
  return (await fs.exists(path)) ? toUri(path) : null;
}

/** Resolves with `{status, uri}`. Only a complete 200 response gets the final name. */
export async function downloadFile({url, headers, cacheKey, fileName, signal, onProgress}) {
  const directory = `${DOWNLOAD_DIRECTORY}/${cacheKey}`;
  const partialPath = `${directory}/${generateUuid()}.partial`;
  await ensureDirectory(directory);

  const task = BlobUtil.config({path: partialPath}).fetch('GET', url, headers).progress(onProgress);
  signal.addEventListener('abort', () => task.cancel());
  try {
    const {status} = (await task).info();
    if (status !== 200) {
      return {status};
    }
    await removeIfPresent(`${directory}/${fileName}`);
    await fs.mv(partialPath, `${directory}/${fileName}`);
    return {status, uri: toUri(`${directory}/${fileName}`)};
  } finally {
    await removeIfPresent(partialPath);
  }
}

export async function openFile({uri, mime}) {
  await viewDocument({uri, mimeType: mime});
}

export async function shareFile({uri, mime}) {
  await Share.open({url: uri, type: mime, failOnCancel: false});
}
