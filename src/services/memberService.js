/** @returns {Promise<import('./apiTypes').Member[]>} */
export function fetchMembers(http, {eventId}) {
  return http.get(`/events/${eventId}/members`);
}

/** @param {{eventId: string, members: import('./apiTypes').NewInvitation[]}} parameters */
export function inviteMembers(http, {eventId, members}) {
  return http.post(`/events/${eventId}/members/batch`, {members});
}

export function resendInvitation(http, {eventId, memberId}) {
  return http.post(`/events/${eventId}/members/${memberId}/invitation`, {});
}

export function updateMember(http, {eventId, memberId, patch}) {
  return http.patch(`/events/${eventId}/members/${memberId}`, patch);
}

export function removeMember(http, {eventId, memberId, replacementId}) {
  return http.delete(`/events/${eventId}/members/${memberId}`, {params: {replacementId}});
}

export function setArrival(http, {eventId, memberId, arrivedAt}) {
  return http.put(`/events/${eventId}/members/${memberId}/arrival`, {arrivedAt});
}

/** @returns {Promise<import('./apiTypes').Invitation[]>} */
export function fetchInvitations(http) {
  return http.get('/invitations');
}

/** @returns {Promise<import('./apiTypes').EventSummary>} */
export function acceptInvitation(http, {code}) {
  return http.post('/invitations/accept', {code});
}
