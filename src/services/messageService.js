/** @returns {Promise<import('./apiTypes').Conversation[]>} */
export function fetchConversations(http, {eventId}) {
  return http.get(`/events/${eventId}/conversations`);
}

/**
 * Omits `readBy`, which the app derives from the conversation's live read positions.
 * @returns {Promise<import('./apiTypes').Message[]>}
 */
export async function fetchMessages(http, {eventId, conversationId, before}) {
  const messages = await http.get(`/events/${eventId}/conversations/${conversationId}/messages`, {
    params: {before},
  });
  return messages.map(({readBy, ...message}) => message);
}

/** @returns {Promise<import('./apiTypes').ReadPosition | null>} */
export function markRead(http, {eventId, conversationId, sequence}) {
  return http.put(`/events/${eventId}/conversations/${conversationId}/read?sequence=${sequence}`);
}

/** @returns {Promise<import('./apiTypes').Message>} */
export async function sendMessage(socket, {id, eventId, fields, fileKey}) {
  const {message} = await socket.sendRequest('message:send', {
    ...fields,
    id,
    eventId,
    attachmentKey: fileKey,
  });
  return message;
}
