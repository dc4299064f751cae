import {runWithIdleTimeout} from '../utils/async';
import {ApiError, createNetworkError} from '../utils/errors';
import {REQUEST_TIMEOUT_MS} from './httpClient';

/** Posts `parts` as a multipart form. It times out only if the transfer stalls. */
export function postMultipart(http, path, parts, onProgress) {
  const form = new FormData();
  Object.entries(parts).forEach(([name, value]) => form.append(name, value));

  return runWithIdleTimeout(REQUEST_TIMEOUT_MS, http.defaults.signal, (signal, reportProgress) =>
    http.post(path, form, {
      // Android fails to send the form without this header.
      headers: {'Content-Type': 'multipart/form-data'},
      timeout: 0,
      signal,
      onUploadProgress({progress = 0}) {
        reportProgress();
        onProgress?.(progress);
      },
    }),
  );
}

/** @returns {Promise<import('./apiTypes').StoredFile>} */
export function uploadFile(http, filePart, onProgress) {
  return postMultipart(http, '/files', {file: filePart}, onProgress);
}

/** Downloads `path` through the `files` adapter and resolves with the local URI. */
export async function downloadFile(http, files, {path, cacheKey, fileName}) {
  const {baseURL, headers, signal: sessionSignal} = http.defaults;
  const {status, uri} = await runWithIdleTimeout(
    REQUEST_TIMEOUT_MS,
    sessionSignal,
    (signal, onProgress) =>
      files.downloadFile({
        url: `${baseURL}${path}`,
        headers: {Authorization: headers.Authorization},
        cacheKey,
        fileName,
        signal,
        onProgress,
      }),
  ).catch(error => {
    throw createNetworkError(`GET ${path}: ${error.message}`);
  });

  if (status !== 200) {
    throw new ApiError(status, {
      code: status === 404 ? 'not_found' : 'internal',
      message: `GET ${path} responded with ${status}`,
    });
  }
  return uri;
}
