/** Thunks that start and end a session. */
import * as accountService from '../services/accountService';
import {createHttpClient} from '../services/httpClient';
import {sendRequest} from './requestActions';
import {setUser} from './sessionSlice';
import {resetState} from './sharedActions';
import {openConnection} from './sync/connection';

function startConnection(token) {
  return (dispatch, _, context) => {
    context.connection = openConnection(context, token, () => dispatch(expireSession()));
  };
}

export function closeConnection() {
  return (_, __, context) => {
    context.connection?.close();
    context.connection = null;
  };
}

/** Deletes the files that were picked in a form that was never submitted. */
async function deleteUnqueuedFiles(files, writes = []) {
  const ids = await files.listFileIds();
  await Promise.all(
    ids
      .filter(id => !writes.some(write => write.file?.id === id))
      .map(id => files.deleteFile({id})),
  );
}

/** Loads the stored state and, if it has a session, connects. It needs no network. */
export function restoreSession() {
  return async (dispatch, _, {device, persistence}) => {
    const [storedState, token] = await Promise.all([
      persistence.loadState(),
      device.keystore.getToken(),
    ]);
    await deleteUnqueuedFiles(device.files, storedState.writeQueue);
    if (token && storedState.session?.user) {
      dispatch(resetState(storedState));
      dispatch(startConnection(token));
    } else if (storedState.session) {
      dispatch(resetState(pickUnsentState(storedState)));
    }
  };
}

export function requestSignInCode(email) {
  return (_, __, {apiUrl}) => accountService.requestSignInCode(createHttpClient({apiUrl}), email);
}

export function signIn(email, code) {
  return async (dispatch, getState, {apiUrl, device, persistence}) => {
    const {token, user} = await accountService.verifySignInCode(
      createHttpClient({apiUrl}),
      email,
      code,
    );
    if (getState().session.userId !== user.id) {
      await dispatch(eraseLocalData());
    }
    await device.keystore.setToken(token);
    dispatch(startConnection(token));
    dispatch(setUser(user));
    await persistence.saveState();
  };
}

export function signOut() {
  return async (dispatch, _, {apiUrl, connection}) => {
    // Signing out works offline; the server then expires the unused session.
    accountService
      .deleteSession(createHttpClient({apiUrl, token: connection.token}))
      .catch(() => {});
    await dispatch(eraseLocalData());
  };
}

export function deleteAccount() {
  return async dispatch => {
    await dispatch(sendRequest(accountService.deleteAccount));
    await dispatch(eraseLocalData());
  };
}

/** Keeps only what the user has not sent, until the same user signs in again. */
function pickUnsentState({session, writeQueue, drafts}) {
  return {session: {userId: session.userId, user: null}, writeQueue, drafts};
}

function expireSession() {
  return (dispatch, getState) => dispatch(endSession(pickUnsentState(getState())));
}

function eraseLocalData() {
  return async (dispatch, _, {device}) => {
    await dispatch(endSession({}));
    await device.files.deleteAllFiles();
  };
}

function endSession(remainingState) {
  return async (dispatch, _, {device, persistence, connection}) => {
    dispatch(closeConnection());
    dispatch(resetState(remainingState));
    await Promise.all([device.keystore.clearToken(), persistence.saveState()]);
    // Waits for a scheduling run in progress, which would otherwise outlast the cancellation.
    await connection?.scheduleUpcoming();
    await device.notifications.cancelAllNotifications();
  };
}
