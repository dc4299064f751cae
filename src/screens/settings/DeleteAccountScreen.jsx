import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollViews';
import Section from '../../components/Section';
import {useOverlays} from '../../context/OverlayContext';
import {deleteAccount} from '../../store/sessionActions';

export default function DeleteAccountScreen({navigation}) {
  const dispatch = useDispatch();
  const {confirmAction} = useOverlays();
  const [blockingEvents, setBlockingEvents] = useState([]);

  async function confirmDeletion() {
    if (
      !(await confirmAction({
        title: 'Delete your account?',
        text: 'This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    ) {
      return;
    }
    try {
      await dispatch(deleteAccount());
    } catch (error) {
      if (error.code !== 'last_organizer') {
        throw error;
      }
      setBlockingEvents(error.events);
    }
  }

  return (
    <Screen palette="primary">
      <Header title="Delete account" />
      <ScrollBody>
        {blockingEvents.length > 0 && (
          <Section title="Hand over first">
            <Notice
              tone="warning"
              text="You’re the only organizer of these events. Make someone else a planner or venue, or mark the event completed or cancelled."
            />
            {blockingEvents.map(event => (
              <ListRow
                key={event.id}
                icon="people-outline"
                title={event.name}
                onPress={() => navigation.push('EventHome', {eventId: event.id, screen: 'People'})}
              />
            ))}
          </Section>
        )}
        <Section title="What happens">
          <ListRow
            icon="person-remove-outline"
            title="Your details go at once"
            detail="Your name, company, email and phone are erased, and you’re signed out everywhere."
          />
          <ListRow
            icon="document-outline"
            title="Your files go within an hour"
            detail="That includes documents, forms and attachments."
          />
          <ListRow
            icon="chatbubble-outline"
            title="Your messages stay"
            detail="Others see them as from “Deleted user”."
          />
        </Section>
        <Button variant="destructive" label="Delete my account" onPress={confirmDeletion} />
      </ScrollBody>
    </Screen>
  );
}
