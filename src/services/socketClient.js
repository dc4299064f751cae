import {io} from 'socket.io-client';
import {createRetryTimer} from '../utils/async';
import {ApiError, createNetworkError} from '../utils/errors';
import {REQUEST_TIMEOUT_MS} from './httpClient';

/**
 * Owns the Socket.IO connection of one session, until `signal` aborts.
 * `eventHandlers` maps the name of a server event to its handler.
 */
export function createSocketClient({
  apiUrl,
  token,
  signal,
  eventHandlers,
  onConnect,
  onDisconnect,
  onHeartbeat,
  onUnauthenticated,
}) {
  const socket = io(apiUrl, {
    auth: {token},
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: REQUEST_TIMEOUT_MS,
    autoConnect: false,
    forceNew: true,
  });
  const retryTimer = createRetryTimer(() => socket.connect(), signal);

  function handleConnectionLoss() {
    onDisconnect();
    // socket.io-client does not reconnect after the server has refused or closed the connection.
    if (!socket.active) {
      retryTimer.schedule();
    }
  }

  function disconnect() {
    retryTimer.reset();
    socket.disconnect();
  }

  socket.on('connect', () => {
    retryTimer.reset();
    onConnect();
  });
  socket.on('connect_error', error =>
    error.message === 'unauthenticated' ? onUnauthenticated() : handleConnectionLoss(),
  );
  socket.on('disconnect', reason => {
    if (reason !== 'io client disconnect') {
      handleConnectionLoss();
    }
  });
  socket.io.on('ping', onHeartbeat);
  Object.entries(eventHandlers).forEach(([name, handler]) => socket.on(name, handler));
  signal.addEventListener('abort', disconnect);

  /** Emits a client event and resolves with its acknowledgement. */
  async function sendRequest(name, payload) {
    // An emit while disconnected would be buffered, which would duplicate the write queue.
    if (!socket.connected) {
      throw createNetworkError(`cannot emit ${name}: socket is disconnected`);
    }
    const acknowledgement = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(name, payload)
      .catch(error => {
        throw createNetworkError(`${name}: ${error.message}`);
      });
    if (acknowledgement.error) {
      throw new ApiError(acknowledgement.status, acknowledgement.error);
    }
    return acknowledgement;
  }

  return {
    sendRequest,
    disconnect,
    isConnected: () => socket.connected,
    /** Connects at once, without waiting for the current backoff delay. */
    reconnect: () => socket.disconnect().connect(),
  };
}
