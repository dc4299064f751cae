import {useSelector} from 'react-redux';
import {useEvent} from '../context/EventContext';

/** Calls `selector(state, eventId)` for the event of the current screen. */
export function useEventSelector(selector) {
  const {eventId} = useEvent();
  return useSelector(state => selector(state, eventId));
}
