import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {v7 as generateUuid} from 'uuid';
import {object, string} from 'yup';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import {useEvent} from '../../context/EventContext';
import {duplicateEvent} from '../../services/eventService';
import {requestNewEvent} from '../../store/requestActions';
import {toInstant, toWallClock} from '../../utils/time';
import {createTextSchema} from '../../utils/validation';
import TimeZoneField from './TimeZoneField';

const schema = object({
  name: createTextSchema('Title').required('Give the event a name.'),
  date: string().required('Choose the new date.'),
});

export default function DuplicateEventScreen({navigation}) {
  const dispatch = useDispatch();
  const {event, eventId} = useEvent();
  // One id per form, so that a retry after a lost response cannot create a second copy.
  const [id] = useState(() => generateUuid());
  const start = toWallClock(event.startsAt, event.timeZone);

  async function submitDuplication({name, date, timeZone}) {
    const duplication = {id, name, timeZone, startsAt: toInstant(date, start.time, timeZone)};
    await dispatch(requestNewEvent(duplicateEvent, {eventId, duplication}));
    navigation.reset({
      index: 1,
      routes: [{name: 'Events'}, {name: 'EventHome', params: {eventId: id}}],
    });
  }

  return (
    <FormScreen
      title="Duplicate event"
      submitLabel="Duplicate"
      initialValues={{name: event.name, date: '', timeZone: event.timeZone}}
      schema={schema}
      fieldAliases={{startsAt: 'date'}}
      onSubmit={submitDuplication}>
      <TextField name="name" label="Event name" autoCapitalize="words" />
      <DateTimeField name="date" mode="date" label="New date" defaultValue={start.date} />
      <TimeZoneField />
      <Notice text="The timeline, document requests, questions and venue answers are copied at the same times of day. People, uploads and messages are not." />
    </FormScreen>
  );
}
