/** Per event: `{conversations, messagesByConversationId}`. A cached message list has no gaps. */
import {createSelector} from '@reduxjs/toolkit';
import {groupBy, sortBy} from '../utils/collections';
import {BROADCAST_THREAD_KEY, getThreadKey} from '../utils/threads';
import {createEventCacheSlice} from './eventCache';
import {selectOwnMemberId} from './eventsSlice';
import {selectQueuedWrites} from './writeQueueSlice';

const NO_MESSAGES = [];

export function getLastSequence(messages) {
  return messages[messages.length - 1]?.sequence ?? 0;
}

/** Returns the newest gapless run of the messages in `cached` and `page`. */
function mergeMessages(cached, page) {
  const messagesBySequence = new Map(
    [...cached, ...page].map(message => [message.sequence, message]),
  );
  const run = [];
  for (
    let sequence = Math.max(getLastSequence(cached), getLastSequence(page));
    messagesBySequence.has(sequence);
    sequence--
  ) {
    run.push(messagesBySequence.get(sequence));
  }
  return run.reverse();
}

function findConversation(cache, conversationId) {
  return cache?.conversations.find(conversation => conversation.id === conversationId);
}

function addToCache(cache, conversationId, page) {
  cache.messagesByConversationId[conversationId] = mergeMessages(
    cache.messagesByConversationId[conversationId] ?? [],
    page,
  );
}

export const messagesSlice = createEventCacheSlice('messages', {
  setConversations(state, {payload: {eventId, data: conversations}}) {
    state[eventId] = {
      conversations,
      messagesByConversationId: state[eventId]?.messagesByConversationId ?? {},
    };
  },

  addMessagePage(state, {payload: {eventId, conversationId, messages}}) {
    if (state[eventId]) {
      addToCache(state[eventId], conversationId, messages);
    }
  },

  clearMessages(state, {payload: {eventId, conversationId}}) {
    delete state[eventId]?.messagesByConversationId[conversationId];
  },

  /** Adds `message` if it is the next one of a known conversation. */
  addMessage(state, {payload: {message, ownMemberId}}) {
    const conversation = findConversation(state[message.eventId], message.conversationId);
    if (conversation && message.sequence === (conversation.lastMessage?.sequence ?? 0) + 1) {
      conversation.lastMessage = message;
      conversation.unreadCount += message.senderId === ownMemberId ? 0 : 1;
      addToCache(state[message.eventId], conversation.id, [message]);
    }
  },

  setReadPosition(state, {payload: {position, ownMemberId}}) {
    const {eventId, conversationId, memberId, sequence} = position;
    const conversation = findConversation(state[eventId], conversationId);
    if (!conversation || sequence <= conversation.readSequences[memberId]) {
      return;
    }
    conversation.readSequences[memberId] = sequence;
    if (memberId === ownMemberId) {
      conversation.unreadCount = countUnread(
        state[eventId].messagesByConversationId[conversationId] ?? [],
        sequence,
        ownMemberId,
      );
    }
  },
});

export const {setConversations, addMessagePage, clearMessages, addMessage, setReadPosition} =
  messagesSlice.actions;

export const selectCachedMessages = (state, eventId, conversationId) =>
  state.messages[eventId]?.messagesByConversationId[conversationId] ?? NO_MESSAGES;

function countUnread(messages, readSequence, ownMemberId) {
  return messages.filter(
    message => message.sequence > readSequence && message.senderId !== ownMemberId,
  ).length;
}

function toPendingMessage(write, senderId) {
  const {id, fields, file, createdAt} = write;
  return {
    id,
    senderId,
    text: fields.text,
    sentAt: createdAt,
    attachmentName: file?.name,
    queuedWrite: write,
  };
}

/** `conversation` is undefined for a direct thread whose first message is still queued. */
function buildThread({key, conversation, cache, writes, ownMemberId}) {
  const confirmedMessages = cache.messagesByConversationId[conversation?.id] ?? NO_MESSAGES;
  const pendingMessages = writes
    .filter(
      write =>
        write.type === 'sendMessage' && !confirmedMessages.some(message => message.id === write.id),
    )
    .map(write => toPendingMessage(write, ownMemberId));
  const queuedRead = writes.filter(write => write.type === 'markRead').pop();

  return {
    key,
    conversation,
    messages:
      pendingMessages.length > 0 ? [...confirmedMessages, ...pendingMessages] : confirmedMessages,
    lastMessage: pendingMessages[pendingMessages.length - 1] ?? conversation?.lastMessage,
    unreadCount: queuedRead
      ? countUnread(confirmedMessages, queuedRead.sequence, ownMemberId)
      : (conversation?.unreadCount ?? 0),
  };
}

/** Selects the threads with their queued messages: the broadcast first, then by recency. */
export const selectThreads = createSelector(
  [
    (state, eventId) => state.messages[eventId],
    selectQueuedWrites,
    selectOwnMemberId,
    (_, eventId) => eventId,
  ],
  (cache, writes, ownMemberId, eventId) => {
    if (!cache) {
      return undefined;
    }
    const conversationsByKey = new Map(
      cache.conversations.map(conversation => [
        getThreadKey(conversation, ownMemberId),
        conversation,
      ]),
    );
    const writesByKey = groupBy(
      writes.filter(write => write.eventId === eventId && write.threadKey),
      write => write.threadKey,
    );

    const threads = [...new Set([...conversationsByKey.keys(), ...writesByKey.keys()])].map(key =>
      buildThread({
        key,
        conversation: conversationsByKey.get(key),
        cache,
        writes: writesByKey.get(key) ?? [],
        ownMemberId,
      }),
    );
    return sortBy(
      threads,
      thread => thread.key !== BROADCAST_THREAD_KEY,
      thread => -Date.parse(thread.lastMessage?.sentAt) || 0,
    );
  },
);
