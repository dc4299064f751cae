/** Keeps the cache equal to the server's state. */
import {createRetryTimer, createSerialTask} from '../../utils/async';
import {isCurrentEvent} from '../../utils/events';
import {selectConfirmedEvent, selectConfirmedEvents, setLastSyncedAt} from '../eventsSlice';
import {setConnectionStatus} from '../runtimeSlice';
import {ACCOUNT_REFRESHERS, EVENT_REFRESHERS} from './refreshers';

export function createSynchronizer({store, http, socket, signal, onSynchronized}) {
  const refreshTasks = new Map();
  /** Past events are synchronized only after the user has opened them. */
  const openedEventIds = new Set();
  /** The memberships whose room is joined and whose data is fetched since the last full run. */
  const synchronizedMemberIds = new Set();
  const retryTimer = createRetryTimer(synchronizeCache, signal);

  function getRefreshTask(resource, eventId) {
    const key = resource in ACCOUNT_REFRESHERS ? resource : `${resource}/${eventId}`;
    if (!refreshTasks.has(key)) {
      const refresh = ACCOUNT_REFRESHERS[resource] ?? EVENT_REFRESHERS[resource];
      refreshTasks.set(
        key,
        createSerialTask(() => refresh(store, http, eventId)),
      );
    }
    return refreshTasks.get(key);
  }

  /** A 404 below an event means that the membership has ended, which the list of events reflects. */
  async function handleEventError(error) {
    if (error.status !== 404) {
      throw error;
    }
    await getRefreshTask('event').run();
  }

  /** Resolves once `resources` are at least as new as the call. */
  async function refreshResources(resources, eventId) {
    await Promise.all(resources.map(resource => getRefreshTask(resource, eventId).run())).catch(
      handleEventError,
    );
    if (resources.includes('event')) {
      eventsTask.run().catch(handleFailure);
    }
  }

  function refreshInBackground(resources, eventId) {
    return refreshResources(resources, eventId).catch(handleFailure);
  }

  /** Joins the room before fetching, so that no change falls between the two. */
  async function synchronizeEvent({id: eventId, memberId}) {
    const isConnected = socket.isConnected();
    if (isConnected) {
      await socket.sendRequest('event:join', {eventId});
    }
    await refreshResources(Object.keys(EVENT_REFRESHERS), eventId);
    if (isConnected) {
      synchronizedMemberIds.add(memberId);
    }
  }

  let isFullRunRequested = false;
  const eventsTask = createSerialTask(async () => {
    if (isFullRunRequested) {
      isFullRunRequested = false;
      synchronizedMemberIds.clear();
    }
    for (const event of selectConfirmedEvents(store.getState())) {
      const isIncluded = isCurrentEvent(event, Date.now()) || openedEventIds.has(event.id);
      if (socket.isConnected() && isIncluded && !synchronizedMemberIds.has(event.memberId)) {
        await synchronizeEvent(event).catch(handleEventError);
      }
    }
  });

  const fullTask = createSerialTask(async () => {
    const wasConnected = socket.isConnected();
    await Promise.all(
      Object.keys(ACCOUNT_REFRESHERS).map(resource => getRefreshTask(resource).run()),
    );
    // The socket's next connect starts another run, which fetches the events' data.
    if (!wasConnected || !socket.isConnected()) {
      return;
    }
    isFullRunRequested = true;
    await eventsTask.run();

    if (socket.isConnected()) {
      retryTimer.reset();
      store.dispatch(setLastSyncedAt(new Date().toISOString()));
      store.dispatch(setConnectionStatus('online'));
      onSynchronized();
    }
  });

  function handleFailure() {
    if (!signal.aborted) {
      store.dispatch(setConnectionStatus('offline'));
      retryTimer.schedule();
    }
  }

  /** Serves start-up, reconnection and the return to the foreground. It never rejects. */
  function synchronizeCache() {
    return fullTask.run().catch(handleFailure);
  }

  /** Fetches an event ahead of the others, unless it is already live. It never rejects. */
  async function openEvent(eventId) {
    openedEventIds.add(eventId);
    const event = selectConfirmedEvent(store.getState(), eventId);
    if (event && !synchronizedMemberIds.has(event.memberId)) {
      await synchronizeEvent(event).catch(handleEventError).catch(handleFailure);
    }
  }

  return {
    synchronizeCache,
    openEvent,
    refreshResources,
    refreshInBackground,
    isRefreshing: (resource, eventId) => getRefreshTask(resource, eventId).isRunning(),
  };
}
