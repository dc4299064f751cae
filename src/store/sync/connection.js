/** Wires together everything that talks to the server during one signed-in session. */
import {createHttpClient} from '../../services/httpClient';
import {createSocketClient} from '../../services/socketClient';
import {setLastSyncedAt} from '../eventsSlice';
import {observeChanges} from '../notifications/changeObserver';
import {createUpcomingScheduler} from '../notifications/upcomingNotifications';
import {selectIsOffline, setConnectionStatus} from '../runtimeSlice';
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
      if (!selectIsOffline(store.getState())) {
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
    return synchronizer.synchronize();
  }

  /** Reconnects if necessary and synchronizes. Lists load without waiting for the socket. */
  function resume() {
    if (!socket.isConnected()) {
      socket.reconnect();
    }
    return resumeTraffic();
  }

  function suspend() {
    socket.disconnect();
    markOffline();
  }

  resume();
  const unsubscribeFunctions = [
    store.subscribe(persistence.scheduleSave),
    observeChanges({store, device, scheduleUpcoming}),
    device.network.subscribe(isConnected => (isConnected ? resume() : suspend())),
    device.lifecycle.subscribe(isForeground => (isForeground ? resume() : persistence.saveState())),
  ];

  function close() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    controller.abort();
  }

  return {token, http, synchronizer, writeProcessor, scheduleUpcoming, resume, close};
}
