import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {useEvent} from '../../context/EventContext';
import {selectBriefSources, selectBriefs} from '../../store/briefsSlice';
import {refreshBriefs} from '../../store/requestActions';

/** Returns the briefs, and keeps their "Out of date" flags current while the screen is in view. */
export function useLatestBriefs() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const {eventId} = useEvent();
  const sources = useSelector(state => selectBriefSources(state, eventId), shallowEqual);

  useEffect(() => {
    if (isFocused) {
      dispatch(refreshBriefs(eventId));
    }
  }, [dispatch, eventId, isFocused, sources]);

  return useSelector(state => selectBriefs(state, eventId));
}
