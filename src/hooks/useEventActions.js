import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {useEvent} from '../context/EventContext';
import {sendRequest} from '../store/requestActions';
import {enqueueWrites, submitWrite} from '../store/writeActions';

/** Returns the write, request and navigation functions, bound to the event of the current screen. */
export function useEventActions() {
  const {eventId} = useEvent();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useMemo(
    () => ({
      enqueueWrites: (...writes) =>
        dispatch(enqueueWrites(...writes.map(write => ({...write, eventId})))),
      submitWrite: write => dispatch(submitWrite({...write, eventId})),
      sendRequest: (request, parameters, resources) =>
        dispatch(sendRequest(request, {...parameters, eventId}, resources)),
      openScreen: (name, parameters) => navigation.navigate(name, {...parameters, eventId}),
      closeScreen: () => navigation.isFocused() && navigation.goBack(),
    }),
    [dispatch, eventId, navigation],
  );
}
