import {useState} from 'react';
import {v7 as generateUuid} from 'uuid';
import {object} from 'yup';
import {toOptions} from '../../components/ChoiceChips';
import ChoiceField from '../../components/forms/ChoiceField';
import DateTimeField from '../../components/forms/DateTimeField';
import {FieldPair} from '../../components/forms/FieldFrame';
import FormScreen from '../../components/forms/FormScreen';
import StepperField from '../../components/forms/StepperField';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import VendorsField from '../../components/forms/VendorsField';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectMoments} from '../../store/timelineSlice';
import {pickChangedFields, sortBy} from '../../utils/collections';
import {PHASES, getEndMs} from '../../utils/moments';
import {toInstant, toWallClock} from '../../utils/time';
import {createIntegerSchema, createTextSchema, parseInteger} from '../../utils/validation';

const schema = object({
  title: createTextSchema('Title').required('Give the moment a title.'),
  durationMin: createIntegerSchema('DurationMin').required('Enter a duration.'),
  note: createTextSchema('Note'),
});

/** A new moment follows the one that was added last, which suits entering them in order. */
function createDefaultMoment(event, moments) {
  const previous = sortBy(moments, moment => moment.sortKey).pop();
  return {
    title: '',
    phase: previous?.phase ?? 'event',
    startsAt: previous ? getEndMs(previous) : event.startsAt,
    durationMin: 30,
    taggedVendorIds: [],
  };
}

function toFormValues(
  {title, phase, startsAt, durationMin, note, isFixed = false, taggedVendorIds},
  timeZone,
) {
  return {
    title,
    phase,
    ...toWallClock(startsAt, timeZone),
    durationMin: String(durationMin),
    note: note ?? '',
    isFixed,
    taggedVendorIds,
  };
}

function toMomentFields({date, time, durationMin, title, ...fields}, timeZone) {
  return {
    ...fields,
    title: title.trim(),
    startsAt: toInstant(date, time, timeZone),
    durationMin: parseInteger(durationMin),
  };
}

export default function MomentFormScreen({route}) {
  const {momentId} = route.params;
  const {event} = useEvent();
  const {submitWrite, closeScreen} = useEventActions();
  const moments = useEventSelector(selectMoments);
  const [initialValues] = useState(() =>
    toFormValues(
      moments.find(moment => moment.id === momentId) ?? createDefaultMoment(event, moments),
      event.timeZone,
    ),
  );

  async function saveMoment(values) {
    const fields = toMomentFields(values, event.timeZone);
    const patch = pickChangedFields(toMomentFields(initialValues, event.timeZone), fields);
    if (!momentId) {
      await submitWrite({
        type: 'createMoments',
        description: `New moment “${fields.title}”`,
        moments: [{id: generateUuid(), ...fields}],
      });
    } else if (Object.keys(patch).length > 0) {
      await submitWrite({
        type: 'updateMoment',
        description: `Changes to “${fields.title}”`,
        momentId,
        patch,
      });
    }
    closeScreen();
  }

  return (
    <FormScreen
      title={momentId ? 'Edit moment' : 'New moment'}
      subtitle={`Times in ${event.timeZone.replace(/_/g, ' ')}`}
      initialValues={initialValues}
      schema={schema}
      fieldAliases={{startsAt: 'date'}}
      onSubmit={saveMoment}>
      <TextField name="title" label="Title" />
      <FieldPair>
        <DateTimeField name="date" mode="date" label="Date" />
        <DateTimeField name="time" mode="time" label="Starts" />
      </FieldPair>
      <StepperField name="durationMin" label="Duration in minutes" step={5} />
      <VendorsField name="taggedVendorIds" label="Vendors" />
      <ChoiceField name="phase" label="Phase" options={toOptions(PHASES)} />
      <TextField name="note" label="Location and notes" multiline />
      <SwitchField
        name="isFixed"
        label="Fixed time"
        hint="Stays put when things run late, like a curfew or sunset."
      />
    </FormScreen>
  );
}
