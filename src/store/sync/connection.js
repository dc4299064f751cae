/** Wires together everything that talks to the server during one signed-in session. */
import {createHttpClient} from '../../services/httpClient';
import {createSocketClient} from '../../services/socketClient';
import {setLastSyncedAt} from '../eventsSlice';
import {observeChanges} from '../notifications/changeObserver';
import {createUpcomingScheduler} from '../notifications/upcomingNotifications';
import {selectIsSynchronized, setConnectionStatus} from '../runtimeSlice';
import {clearFailures} from '../writeQueueSlice';
import {applyNewMessage, applyReadPosition, applyTimelineChange} from './liveUpdates';
import {createSynchronizer} from './synchronizer';
import {createWriteProcessor} from './writeProcessor';

export function openConnection({store, device, persistence, apiUrl}, token, onUnauthenticated) {
  const controller = new AbortController();
  const {signal} = controller;
  const markOffline = () => store.dispatch(setConnectionStatus('offline'));

  /** A fetch in flight may overwrite the applied change with older data, so it is repeated. */
  const createLiveHandler = (resource, applyChange) => payload => {
    if (!applyChange(store, payload) || synchronizer.isRefreshing(resource, payload.eventId)) {
      synchronizer.refreshInBackground([resource], payload.eventId);
    }
  };

  const http = createHttpClient({apiUrl, token, signal, onUnauthenticated});
  const socket = createSocketClient({
    apiUrl,
    token,
    signal,
    eventHandlers: {
      'moment:upsert': createLiveHandler('timeline', applyTimelineChange),
      'moment:delete': createLiveHandler('timeline', applyTimelineChange),
      'message:new': createLiveHandler('conversations', applyNewMessage),
      'message:read': createLiveHandler('conversations', applyReadPosition),
      'event:invalidate': ({resource, eventId}) =>
        synchronizer.refreshInBackground([resource], eventId),
    },
    onConnect: resumeTraffic,
    onDisconnect: markOffline,
    onHeartbeat() {
      if (selectIsSynchronized(store.getState())) {
        store.dispatch(setLastSyncedAt(new Date().toISOString()));
      }
    },
    onUnauthenticated,
  });
  const scheduleUpcoming = createUpcomingScheduler(store, device);
  const synchronizer = createSynchronizer({
    store,
    http,
    socket,
    signal,
    onSynchronized: scheduleUpcoming,
  });
  const writeProcessor = createWriteProcessor({
    store,
    device,
    persistence,
    http,
    socket,
    synchronizer,
    signal,
  });

  function resumeTraffic() {
    store.dispatch(clearFailures());
    writeProcessor.flushQueue();
    return synchronizer.synchronizeCache();
  }

  /** Reconnects if necessary and synchronizes. Lists load without waiting for the socket. */
  function resumeConnection() {
    if (!socket.isConnected()) {
      socket.reconnect();
    }
    return resumeTraffic();
  }

  function suspendConnection() {
    socket.disconnect();
    markOffline();
  }

  resumeConnection();
  const unsubscribeFunctions = [
    store.subscribe(persistence.scheduleSave),
    observeChanges({store, device, scheduleUpcoming}),
    device.network.subscribe(isConnected =>
      isConnected ? resumeConnection() : suspendConnection(),
    ),
    device.lifecycle.subscribe(isForeground =>
      isForeground ? resumeConnection() : persistence.saveState(),
    ),
  ];

  function close() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    controller.abort();
  }

  return {token, http, synchronizer, writeProcessor, scheduleUpcoming, resumeConnection, close};
}
