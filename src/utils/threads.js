/**
 * A thread key identifies a conversation before the server has created it: it is
 * `BROADCAST_THREAD_KEY` or the id of the other member.
 */
export const BROADCAST_THREAD_KEY = 'broadcast';

export function getThreadKey(conversation, ownMemberId) {
  return conversation.kind === 'broadcast'
    ? BROADCAST_THREAD_KEY
    : conversation.memberIds.find(id => id !== ownMemberId);
}

export function getMessagePreview(message) {
  return message.text || message.attachmentName || 'Attachment removed';
}
