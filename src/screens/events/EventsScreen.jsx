import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {List} from '../../components/ScrollViews';
import Section from '../../components/Section';
import StatusBanners from '../../components/StatusBanners';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {selectAreEventsLoaded, selectEvents, selectInvitations} from '../../store/eventsSlice';
import {selectUser} from '../../store/sessionSlice';
import {sortBy} from '../../utils/collections';
import {isOrganizerRole} from '../../utils/members';
import {joinDetails, matchesQuery} from '../../utils/text';
import EventCard from './EventCard';
import HeroHeader from './HeroHeader';
import InvitationCard from './InvitationCard';

function buildListItems(invitations, events, now) {
  const sortedEvents = sortBy(events, event => Date.parse(event.startsAt));
  const hasEnded = event => Date.parse(event.endsAt) < now;
  const buildSection = (title, type, values) =>
    values.length === 0
      ? []
      : [{id: title, type: 'heading'}, ...values.map(value => ({id: value.id, type, value}))];

  return [
    ...buildSection('Invitations', 'invitation', invitations),
    ...buildSection(
      'Upcoming',
      'event',
      sortedEvents.filter(event => !hasEnded(event)),
    ),
    ...buildSection('Past', 'event', sortedEvents.filter(hasEnded).reverse()),
  ];
}

export default function EventsScreen({navigation}) {
  const events = useSelector(selectEvents);
  const invitations = useSelector(selectInvitations);
  const isLoaded = useSelector(selectAreEventsLoaded);
  const canCreateEvents = useSelector(state => isOrganizerRole(selectUser(state)?.role));
  const now = useCurrentTime();
  const [query, setQuery] = useState('');

  const isEmpty = events.length + invitations.length === 0;
  const matchingEvents = events.filter(event =>
    matchesQuery(joinDetails(event.name, event.venueName, event.venueAddress), query),
  );
  const actions = (
    <>
      {canCreateEvents && (
        <Button
          fill
          compact={!isEmpty}
          icon="add"
          label="New event"
          onPress={() => navigation.navigate('EventForm')}
        />
      )}
      <Button
        fill
        compact={!isEmpty}
        variant="secondary"
        icon="key-outline"
        label="Enter invite code"
        onPress={() => navigation.navigate('JoinEvent')}
      />
    </>
  );
  const emptyHint = canCreateEvents
    ? 'Create your first event, or join one with the code from your invitation.'
    : 'Join an event with the code from your invitation.';

  function renderItem({item: {id, type, value}}) {
    if (type === 'heading') {
      return <Section title={id} />;
    }
    return type === 'invitation' ? (
      <InvitationCard invitation={value} />
    ) : (
      <EventCard event={value} now={now} />
    );
  }

  return (
    <Screen>
      <HeroHeader query={query} onChangeQuery={setQuery} />
      <StatusBanners />
      {isLoaded ? (
        <List
          data={buildListItems(invitations, matchingEvents, now)}
          getItemType={item => item.type}
          renderItem={renderItem}
          header={!isEmpty && <Row wrap>{actions}</Row>}
          ListEmptyComponent={
            isEmpty ? (
              <EmptyState icon="calendar-outline" title="No events yet" hint={emptyHint}>
                {actions}
              </EmptyState>
            ) : (
              <EmptyState
                icon="search-outline"
                title="No events match"
                hint="Try the event’s name or its venue."
              />
            )
          }
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
