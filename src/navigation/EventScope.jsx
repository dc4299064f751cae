import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {EventContext} from '../context/EventContext';
import {useTimeFormatter} from '../hooks/useTimeFormatter';
import {selectEvent} from '../store/eventsSlice';
import {openEvent} from '../store/requestActions';
import {isOrganizerRole} from '../utils/members';

/** Provides the event `eventId` to a screen, or replaces the screen if the user has no access. */
export default function EventScope({eventId, children}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const event = useSelector(state => selectEvent(state, eventId));
  const formatter = useTimeFormatter(event?.timeZone);
  const scope = useMemo(
    () => ({event, eventId, formatter, isOrganizer: isOrganizerRole(event?.role)}),
    [event, eventId, formatter],
  );

  useEffect(() => {
    dispatch(openEvent(eventId));
  }, [dispatch, eventId]);

  if (!event) {
    return (
      <Screen palette="primary">
        <EmptyState
          icon="lock-closed-outline"
          title="This event isn’t available"
          hint="You’re no longer a member of it.">
          <Button label="Back to events" onPress={() => navigation.popToTop()} />
        </EmptyState>
      </Screen>
    );
  }
  return <EventContext value={scope}>{children}</EventContext>;
}
