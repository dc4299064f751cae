/** For each resource, the function that fetches it and stores the result. */
import {fetchProfile, fetchVenueRules} from '../../services/accountService';
import {fetchBriefs} from '../../services/briefService';
import {fetchDocuments} from '../../services/documentService';
import {fetchEvents} from '../../services/eventService';
import {fetchInvitations, fetchMembers} from '../../services/memberService';
import {fetchConversations, fetchMessages} from '../../services/messageService';
import {fetchRequirements} from '../../services/requirementService';
import {fetchTimeline} from '../../services/timelineService';
import {setBriefs} from '../briefsSlice';
import {setDocuments} from '../documentsSlice';
import {selectConfirmedEvent, setInvitations} from '../eventsSlice';
import {setMembers} from '../membersSlice';
import {
  addMessagePage,
  clearMessages,
  getLastSequence,
  selectCachedMessages,
  setConversations,
} from '../messagesSlice';
import {setRequirements} from '../requirementsSlice';
import {setUser} from '../sessionSlice';
import {setVenueRules} from '../settingsSlice';
import {setEvents} from '../sharedActions';
import {selectRevision, setTimeline} from '../timelineSlice';

const MESSAGE_PAGE_SIZE = 50;

/** Discards a response that arrives after the user was removed from the event. */
function storeEventData(store, createAction, eventId, data) {
  if (selectConfirmedEvent(store.getState(), eventId)) {
    store.dispatch(createAction({eventId, data}));
  }
}

function createEventRefresher(fetchData, createAction) {
  return async (store, http, eventId) =>
    storeEventData(store, createAction, eventId, await fetchData(http, {eventId}));
}

function createAccountRefresher(fetchData, createAction) {
  return async (store, http) => store.dispatch(createAction(await fetchData(http)));
}

async function refreshTimeline(store, http, eventId) {
  const revision = selectRevision(store.getState(), eventId);
  const timeline = await fetchTimeline(http, {eventId, revision});

  // Socket events may have advanced the cache past the response during the request.
  const currentRevision = selectRevision(store.getState(), eventId);
  if (timeline && (currentRevision === revision || timeline.revision > currentRevision)) {
    storeEventData(store, setTimeline, eventId, timeline);
  }
}

async function refreshConversations(store, http, eventId) {
  const stateBeforeFetch = store.getState();
  const conversations = await fetchConversations(http, {eventId});
  storeEventData(store, setConversations, eventId, conversations);

  for (const {id: conversationId, lastMessage} of conversations) {
    const lastSequence = lastMessage?.sequence ?? 0;
    // A server that was restored from a backup reuses sequences that the cache holds.
    const [lastCached] = selectCachedMessages(stateBeforeFetch, eventId, conversationId).slice(-1);
    if (lastCached?.sequence >= lastSequence && lastCached.id !== lastMessage?.id) {
      store.dispatch(clearMessages({eventId, conversationId}));
    }

    const cached = selectCachedMessages(store.getState(), eventId, conversationId);
    const hasLatestPage =
      getLastSequence(cached) >= lastSequence &&
      cached.length >= Math.min(lastSequence, MESSAGE_PAGE_SIZE);
    if (!hasLatestPage) {
      store.dispatch(
        addMessagePage({
          eventId,
          conversationId,
          messages: await fetchMessages(http, {eventId, conversationId}),
        }),
      );
    }
  }
}

export const ACCOUNT_REFRESHERS = {
  event: createAccountRefresher(fetchEvents, setEvents),
  invitations: createAccountRefresher(fetchInvitations, setInvitations),
  profile: createAccountRefresher(fetchProfile, setUser),
  venueRules: createAccountRefresher(fetchVenueRules, setVenueRules),
};

export const EVENT_REFRESHERS = {
  members: createEventRefresher(fetchMembers, setMembers),
  timeline: refreshTimeline,
  documents: createEventRefresher(fetchDocuments, setDocuments),
  requirements: createEventRefresher(fetchRequirements, setRequirements),
  briefs: createEventRefresher(fetchBriefs, setBriefs),
  conversations: refreshConversations,
};
