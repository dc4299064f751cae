/**
 * Applies the changes that arrive as socket events or as responses to writes. Each function
 * returns whether the cache now holds the change; otherwise the caller refetches the resource.
 */
import {selectOwnMemberId} from '../eventsSlice';
import {addMessage, getLastSequence, selectCachedMessages, setReadPosition} from '../messagesSlice';
import {applyRevision, selectRevision} from '../timelineSlice';

export function applyTimelineChange(store, change) {
  store.dispatch(applyRevision(change));
  return selectRevision(store.getState(), change.eventId) >= change.revision;
}

export function applyNewMessage(store, message) {
  store.dispatch(
    addMessage({message, ownMemberId: selectOwnMemberId(store.getState(), message.eventId)}),
  );
  return isMessageCached(store, message);
}

export function applyReadPosition(store, position) {
  store.dispatch(
    setReadPosition({position, ownMemberId: selectOwnMemberId(store.getState(), position.eventId)}),
  );
  return isMessageCached(store, position);
}

function isMessageCached(store, {eventId, conversationId, sequence}) {
  const messages = selectCachedMessages(store.getState(), eventId, conversationId);
  return messages[0]?.sequence <= sequence && sequence <= getLastSequence(messages);
}
