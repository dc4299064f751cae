/** @returns {Promise<import('./apiTypes').EventSummary[]>} */
export function fetchEvents(http) {
  return http.get('/events');
}

/** @param {{event: import('./apiTypes').NewEvent}} parameters */
export function createEvent(http, {event}) {
  return http.post('/events', event);
}

/** @param {{eventId: string, patch: import('./apiTypes').EventPatch}} parameters */
export function updateEvent(http, {eventId, patch}) {
  return http.patch(`/events/${eventId}`, patch);
}

/**
 * @param {{eventId: string, duplication: import('./apiTypes').EventDuplication}} parameters
 * @returns {Promise<import('./apiTypes').EventSummary>}
 */
export function duplicateEvent(http, {eventId, duplication}) {
  return http.post(`/events/${eventId}/duplicate`, duplication);
}

/** @returns {Promise<import('./apiTypes').AppliedVenueRules>} */
export function applyVenueRules(http, {eventId}) {
  return http.post(`/events/${eventId}/venue-rules`, {});
}

/** @returns {Promise<import('./apiTypes').CalendarSubscription>} */
export function fetchCalendarSubscription(http, {eventId}) {
  return http.get(`/events/${eventId}/calendar-subscription`);
}
