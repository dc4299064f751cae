import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {v7 as generateUuid} from 'uuid';
import {object, string} from 'yup';
import {toOptions} from '../../components/ChoiceChips';
import ChoiceField from '../../components/forms/ChoiceField';
import DateTimeField from '../../components/forms/DateTimeField';
import {FieldPair} from '../../components/forms/FieldFrame';
import FormScreen from '../../components/forms/FormScreen';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import {useDevice} from '../../context/DeviceContext';
import {useEvent} from '../../context/EventContext';
import {selectUser} from '../../store/sessionSlice';
import {submitWrite} from '../../store/writeActions';
import {pickChangedFields} from '../../utils/collections';
import {describeError} from '../../utils/errors';
import {EVENT_STATUSES} from '../../utils/events';
import {addDays, toDate} from '../../utils/time';
import {createTextSchema} from '../../utils/validation';
import {
  getEndDate,
  isRescheduling,
  moveToDate,
  toScheduleFields,
  toScheduleValues,
} from './eventSchedule';
import TimeZoneField from './TimeZoneField';
import {suggestTimeZone} from './timeZoneSuggestion';

const DEFAULT_DAYS_AHEAD = 30;

const schema = object({
  name: createTextSchema('Title').required('Give the event a name.'),
  venueName: createTextSchema('Label'),
  venueAddress: createTextSchema('Address'),
  endTime: string().test('afterStart', describeError({code: 'end_before_start'}), (_, {parent}) => {
    const {startsAt, endsAt} = toScheduleFields(parent);
    return endsAt > startsAt;
  }),
});

function createDefaultValues(timeZone) {
  const date = addDays(toDate(Date.now(), timeZone), DEFAULT_DAYS_AHEAD);
  return {
    name: '',
    venueName: '',
    venueAddress: '',
    status: 'active',
    date,
    startTime: '16:00',
    endDate: addDays(date, 1),
    endTime: '23:00',
    isMultiDay: false,
    timeZone,
  };
}

function toFormValues(event) {
  const {name, venueName, venueAddress, status} = event;
  return {name, venueName, venueAddress, status, ...toScheduleValues(event)};
}

function toEventFields(values) {
  const {name, venueName, venueAddress, status} = values;
  return {
    name: name.trim(),
    venueName: venueName.trim(),
    venueAddress,
    status,
    ...toScheduleFields(values),
  };
}

export default function EventFormScreen({navigation}) {
  const dispatch = useDispatch();
  const {locale} = useDevice();
  const {event} = useEvent();
  const role = useSelector(state => selectUser(state)?.role);
  const [initialValues] = useState(() =>
    event ? toFormValues(event) : createDefaultValues(locale.getTimeZone()),
  );
  // The address sets the zone of a new event only until the user chooses one.
  const [isZoneChosen, setIsZoneChosen] = useState(Boolean(event));

  async function createEvent(values) {
    const eventId = generateUuid();
    const fields = toEventFields(values);
    await dispatch(
      submitWrite({
        type: 'createEvent',
        description: `New event “${fields.name}”`,
        eventId,
        role,
        event: {id: eventId, ...fields},
      }),
    );
    navigation.replace('EventHome', {eventId});
  }

  async function updateEvent(values) {
    const patch = pickChangedFields(toEventFields(initialValues), toEventFields(values));
    // With a new zone, the server would otherwise move an omitted instant.
    const schedule = patch.timeZone ? toScheduleFields(values) : {};
    await dispatch(
      submitWrite({
        type: 'updateEvent',
        description: `Changes to “${event.name}”`,
        eventId: event.id,
        patch: {...patch, ...schedule},
      }),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title={event ? 'Edit event' : 'New event'}
      submitLabel={event ? 'Save' : 'Create event'}
      initialValues={initialValues}
      schema={schema}
      fieldAliases={{startsAt: 'date', endsAt: 'endTime'}}
      onSubmit={event ? updateEvent : createEvent}>
      {({values, setValues}) => {
        const changeAddress = venueAddress => {
          const timeZone = isZoneChosen
            ? values.timeZone
            : (suggestTimeZone(venueAddress) ?? initialValues.timeZone);
          setValues({...values, venueAddress, timeZone});
        };
        const chooseZone = timeZone => {
          setIsZoneChosen(true);
          setValues({...values, timeZone});
        };
        const endsNextDay = !values.isMultiDay && getEndDate(values) !== values.date;

        return (
          <>
            <TextField name="name" label="Event name" autoCapitalize="words" />
            <DateTimeField
              name="date"
              mode="date"
              label={values.isMultiDay ? 'First day' : 'Date'}
              onChange={date => setValues(moveToDate(values, date))}
            />
            {values.isMultiDay && <DateTimeField name="endDate" mode="date" label="Last day" />}
            <FieldPair>
              <DateTimeField name="startTime" mode="time" label="Starts" />
              <DateTimeField
                name="endTime"
                mode="time"
                label="Ends"
                hint={endsNextDay && 'Ends the next day'}
              />
            </FieldPair>
            {event && isRescheduling(initialValues, values) && (
              <Notice
                tone="warning"
                text="Saving moves every moment and due date with the event, clears confirmations and emails everyone."
              />
            )}
            <SwitchField name="isMultiDay" label="Runs over several days" />
            <TextField name="venueName" label="Venue name" autoCapitalize="words" />
            <TextField
              name="venueAddress"
              label="Venue address"
              autoCapitalize="words"
              onChangeText={changeAddress}
            />
            <TimeZoneField
              suggestion={suggestTimeZone(values.venueAddress)}
              value={values.timeZone}
              onChange={chooseZone}
            />
            <ChoiceField
              name="status"
              label="Status"
              options={toOptions(EVENT_STATUSES).slice(0, event ? undefined : 2)}
            />
            {values.status === 'cancelled' && initialValues.status !== 'cancelled' && (
              <Notice
                tone="warning"
                text="Saving emails everyone that the event is cancelled, and stops all reminders."
              />
            )}
          </>
        );
      }}
    </FormScreen>
  );
}
