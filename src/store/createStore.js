import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {briefsSlice} from './briefsSlice';
import {documentsSlice} from './documentsSlice';
import {draftsSlice} from './draftsSlice';
import {eventsSlice} from './eventsSlice';
import {membersSlice} from './membersSlice';
import {messagesSlice} from './messagesSlice';
import {createPersistence} from './persistence';
import {requirementsSlice} from './requirementsSlice';
import {runtimeSlice} from './runtimeSlice';
import {sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import {resetState} from './sharedActions';
import {timelineSlice} from './timelineSlice';
import {writeQueueSlice} from './writeQueueSlice';

const reduceSlices = combineSlices(
  briefsSlice,
  documentsSlice,
  draftsSlice,
  eventsSlice,
  membersSlice,
  messagesSlice,
  requirementsSlice,
  runtimeSlice,
  sessionSlice,
  settingsSlice,
  timelineSlice,
  writeQueueSlice,
);

function reduceState(state, action) {
  return reduceSlices(resetState.match(action) ? action.payload : state, action);
}

/** Thunks receive `context`, whose `connection` is set while a user is signed in. */
export function createStore({device, apiUrl}) {
  const context = {device, apiUrl, store: null, persistence: null, connection: null};
  context.store = configureStore({
    reducer: reduceState,
    // The development checks traverse the whole cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  context.persistence = createPersistence(context.store, device.storage);
  return context.store;
}
