/** @returns {Promise<{requests: import('./apiTypes').AssignedRequest[], submissions: import('./apiTypes').Submission[]}>} */
export async function fetchDocuments(http, {eventId}) {
  const [requests, submissions] = await Promise.all([
    http.get(`/events/${eventId}/document-requests`),
    http.get(`/events/${eventId}/submissions`),
  ]);
  return {requests, submissions};
}

export function createRequest(http, {eventId, requestId, fields, fileKey}) {
  return http.post(`/events/${eventId}/document-requests`, {
    ...fields,
    id: requestId,
    formFileKey: fileKey,
  });
}

export function updateRequest(http, {eventId, requestId, patch, fileKey}) {
  return http.patch(`/events/${eventId}/document-requests/${requestId}`, {
    ...patch,
    formFileKey: fileKey ?? patch.formFileKey,
  });
}

export function deleteRequest(http, {eventId, requestId}) {
  return http.delete(`/events/${eventId}/document-requests/${requestId}`);
}

export function submitDocument(http, {eventId, submissionId, fileKey, expiresOn}) {
  return http.put(`/events/${eventId}/submissions/${submissionId}/upload`, {fileKey, expiresOn});
}

/** @param {{eventId: string, submissionId: string, review: import('./apiTypes').Review}} parameters */
export function reviewSubmission(http, {eventId, submissionId, review}) {
  return http.put(`/events/${eventId}/submissions/${submissionId}/review`, review);
}

export function remindVendor(http, {eventId, submissionId}) {
  return http.post(`/events/${eventId}/submissions/${submissionId}/reminders`, {});
}

/** @returns {Promise<import('./apiTypes').Reminder[]>} */
export function remindVendors(http, {eventId, requestId}) {
  return http.post(`/events/${eventId}/reminders`, {requestId});
}

/** @returns {Promise<import('./apiTypes').ReusableFile[]>} */
export function fetchReusableFiles(http, {eventId}) {
  return http.get(`/events/${eventId}/reusable-files`);
}
