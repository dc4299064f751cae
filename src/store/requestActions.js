/** Thunks for the requests that need a connection and are not queued. */
import {fetchMessages} from '../services/messageService';
import {previewImport} from '../services/timelineService';
import {ApiError} from '../utils/errors';
import {addEvent} from './eventsSlice';
import {addMessagePage, selectCachedMessages} from './messagesSlice';
import {selectIsOffline} from './runtimeSlice';

/** Calls the service function `request` and, after it succeeds, refetches `resources`. */
export function sendRequest(request, parameters = {}, resources = []) {
  return async (_, getState, {connection}) => {
    if (selectIsOffline(getState())) {
      throw new ApiError(0, {code: 'offline', message: `${request.name} requires a connection`});
    }
    const result = await request(connection.http, parameters);
    await connection.synchronizer.refreshInBackground(resources, parameters.eventId);
    return result;
  };
}

/** Sends a `request` that responds with a new event, which is stored even if the refetch fails. */
export function requestNewEvent(request, parameters) {
  return async dispatch => {
    const event = await dispatch(sendRequest(request, parameters, ['event', 'invitations']));
    dispatch(addEvent(event));
    return event;
  };
}

export function synchronizeNow() {
  return (_, __, {connection}) => connection?.resumeConnection();
}

export function openEvent(eventId) {
  return (_, __, {connection}) => connection?.synchronizer.openEvent(eventId);
}

export function refreshBriefs(eventId) {
  return (_, __, {connection}) => connection?.synchronizer.refreshInBackground(['briefs'], eventId);
}

export function loadOlderMessages(eventId, conversationId) {
  return async (dispatch, getState) => {
    const before = selectCachedMessages(getState(), eventId, conversationId)[0]?.sequence;
    const messages = await dispatch(sendRequest(fetchMessages, {eventId, conversationId, before}));
    dispatch(addMessagePage({eventId, conversationId, messages}));
  };
}

export function requestImportPreview({file, ...parameters}) {
  return async (dispatch, _, {device}) =>
    dispatch(
      sendRequest(previewImport, {
        ...parameters,
        filePart: await device.files.createUploadPart(file),
      }),
    );
}

/** Asks for the notification permission, which the system prompts for only once. */
export function requestNotificationPermission() {
  return async (_, __, context) => {
    await context.device.notifications.requestPermission();
    await context.connection?.scheduleUpcoming();
  };
}
