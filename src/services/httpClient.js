import axios from 'axios';
import {ApiError, createNetworkError} from '../utils/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Creates an axios client that resolves with the response body and rejects with an `ApiError`. */
export function createHttpClient({apiUrl, token, signal, onUnauthenticated}) {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    signal,
  });

  http.interceptors.response.use(
    response => {
      // A captive portal responds with its own page, which must not count as a saved write.
      if (typeof response.data === 'string' && response.data !== '') {
        throw createNetworkError(`response of ${response.config.url} is not JSON`);
      }
      return response.data || null;
    },
    ({response, message}) => {
      // A response without an error code comes from a proxy, and must not drop a queued write.
      if (!response?.data?.code) {
        throw createNetworkError(message);
      }
      if (response.status === 401) {
        onUnauthenticated?.();
      }
      throw new ApiError(response.status, response.data);
    },
  );
  return http;
}

/** Returns the write methods of `http`, each sending `key` as its `Idempotency-Key`. */
export function bindIdempotencyKey(http, key) {
  const headers = {'Idempotency-Key': key};
  return {
    post: (url, body = {}) => http.post(url, body, {headers}),
    put: (url, body = {}) => http.put(url, body, {headers}),
    patch: (url, body) => http.patch(url, body, {headers}),
    delete: url => http.delete(url, {headers}),
  };
}
