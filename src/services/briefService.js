/** @returns {Promise<import('./apiTypes').BriefWithStatus[]>} */
export function fetchBriefs(http, {eventId}) {
  return http.get(`/events/${eventId}/briefs`);
}

/** @returns {Promise<import('./apiTypes').BriefWithStatus[]>} */
export function generateBriefs(http, {eventId, vendorIds}) {
  return http.post(`/events/${eventId}/briefs`, {vendorIds});
}

export function sendBriefs(http, {eventId, briefIds, confirmIncomplete}) {
  return http.post(`/events/${eventId}/briefs/send`, {briefIds, confirmIncomplete});
}
