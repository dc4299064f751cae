import {postMultipart} from './fileService';

/**
 * Resolves with null if the server is still at `revision`.
 * @returns {Promise<import('./apiTypes').Timeline | null>}
 */
export function fetchTimeline(http, {eventId, revision}) {
  return http.get(`/events/${eventId}/moments`, {
    headers: revision === undefined ? {} : {'If-None-Match': `"${revision}"`},
    validateStatus: status => status === 200 || status === 304,
  });
}

/** @param {{eventId: string, moments: import('./apiTypes').NewMoment[]}} parameters */
export function createMoments(http, {eventId, moments}) {
  return http.post(`/events/${eventId}/moments/batch`, {moments});
}

/** @returns {Promise<import('./apiTypes').MomentUpsert | null>} */
export async function updateMoment(http, parameters) {
  const response = await http.patch(
    `/events/${parameters.eventId}/moments/${parameters.momentId}`,
    parameters.patch,
  );
  if (!response) {
    return null;
  }
  const {eventId, revision, ...moment} = response;
  return {eventId, revision, moments: [moment]};
}

/** @param {{eventId: string, moves: import('./apiTypes').MomentMove[]}} parameters */
export function moveMoments(http, {eventId, moves}) {
  return http.patch(`/events/${eventId}/moments`, {moments: moves});
}

/** @returns {Promise<import('./apiTypes').MomentDeletion | null>} */
export function deleteMoment(http, {eventId, momentId}) {
  return http.delete(`/events/${eventId}/moments/${momentId}`);
}

/** @param {{eventId: string, moments: import('./apiTypes').MomentConfirmation[]}} parameters */
export function confirmMoments(http, {eventId, moments}) {
  return http.put(`/events/${eventId}/confirmations`, {moments});
}

/** @returns {Promise<import('./apiTypes').MomentChange[]>} */
export function fetchMomentChanges(http, {eventId, before}) {
  return http.get(`/events/${eventId}/moment-changes`, {params: {before}});
}

/** @returns {Promise<import('./apiTypes').ImportPreview>} */
export function previewImport(http, {eventId, filePart, fields = [], sheetName = ''}) {
  return postMultipart(http, `/events/${eventId}/timeline-import`, {
    file: filePart,
    columns: JSON.stringify(fields),
    sheetName,
  });
}
