import {useFormikContext} from 'formik';
import {useState} from 'react';
import {object, string} from 'yup';
import Button from '../../components/Button';
import ChoiceField from '../../components/forms/ChoiceField';
import DateTimeField from '../../components/forms/DateTimeField';
import {FieldPair} from '../../components/forms/FieldFrame';
import FormScreen from '../../components/forms/FormScreen';
import StepperField from '../../components/forms/StepperField';
import TextField from '../../components/forms/TextField';
import Section from '../../components/Section';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {VENUE_RESPONDENT, selectAnswers, selectQuestions} from '../../store/requirementsSlice';
import {STANDARD_QUESTIONS} from '../../utils/questions';
import {addMinutes, toWallClock} from '../../utils/time';
import {createTextSchema} from '../../utils/validation';

const DEFAULT_LOAD_IN_OFFSET_MIN = -180;
const BOOLEAN_OPTIONS = [
  {value: 'true', label: 'Yes'},
  {value: 'false', label: 'No'},
];
const EMPTY_RANGE = {start: '', end: ''};
const SCHEMAS_BY_ANSWER_TYPE = {
  number: string()
    .trim()
    .matches(/^\d{0,4}$/, 'Enter a whole number up to 9,999.'),
  boolean: string(),
  text: createTextSchema('Note'),
  timeRange: object({
    end: string().test('range', 'Choose a start and a different end.', (end, {parent: {start}}) =>
      start && end ? start !== end : !start && !end,
    ),
  }),
};

function toFormValue(answerType, value = '') {
  const [start, end = ''] = value.split('-');
  return answerType === 'timeRange' ? {start, end} : value;
}

function toAnswerValue(answerType, value) {
  return answerType === 'timeRange' ? value.start && `${value.start}-${value.end}` : value.trim();
}

function TimeRangeField({name, label}) {
  const {event} = useEvent();
  const {values, setFieldValue} = useFormikContext();
  const {start, end} = values[name];
  const defaultTime = toWallClock(
    addMinutes(event.startsAt, DEFAULT_LOAD_IN_OFFSET_MIN),
    event.timeZone,
  ).time;

  return (
    <Section title={`${label} (venue time)`}>
      <FieldPair>
        <DateTimeField name={`${name}.start`} mode="time" label="From" defaultValue={defaultTime} />
        <DateTimeField
          name={`${name}.end`}
          mode="time"
          label="Until"
          defaultValue={start || defaultTime}
        />
      </FieldPair>
      {Boolean(start || end) && (
        <Button
          compact
          variant="text"
          label="Clear times"
          onPress={() => setFieldValue(name, EMPTY_RANGE)}
        />
      )}
    </Section>
  );
}

function AnswerField({question: {id, label, answerType}}) {
  switch (answerType) {
    case 'number':
      return <StepperField name={id} label={label} placeholder="Not answered" />;
    case 'boolean':
      return <ChoiceField name={id} label={label} options={BOOLEAN_OPTIONS} />;
    case 'timeRange':
      return <TimeRangeField name={id} label={label} />;
    default:
      return <TextField name={id} label={label} multiline />;
  }
}

/** A venue answer is free text, whatever the question's answer type. */
function toVenueQuestion(question) {
  return {
    ...question,
    answerType: 'text',
    label: STANDARD_QUESTIONS[question.key]?.venueLabel ?? question.label,
  };
}

/** "My requirements" for a vendor, and the venue answers for an organizer. */
export default function AnswersScreen() {
  const {event, isOrganizer} = useEvent();
  const {enqueueWrites, closeScreen} = useEventActions();
  const currentQuestions = useEventSelector(selectQuestions);
  const answers = useEventSelector(selectAnswers);
  const vendorId = isOrganizer ? VENUE_RESPONDENT : event.memberId;

  // The form keeps the questions and answers with which it opened.
  const [questions] = useState(() =>
    currentQuestions.map(question => ({
      ...(isOrganizer ? toVenueQuestion(question) : question),
      savedValue:
        answers.find(answer => answer.questionId === question.id && answer.vendorId === vendorId)
          ?.value ?? '',
    })),
  );
  const mapQuestions = getValue =>
    Object.fromEntries(questions.map(question => [question.id, getValue(question)]));

  async function saveAnswers(values) {
    const writes = questions.flatMap(({id, label, answerType, savedValue}) => {
      const value = toAnswerValue(answerType, values[id]);
      return value === savedValue
        ? []
        : [
            {
              type: 'setAnswer',
              description: `Answer to “${label}”`,
              questionId: id,
              vendorId,
              value,
            },
          ];
    });
    await enqueueWrites(...writes);
    closeScreen();
  }

  return (
    <FormScreen
      title={isOrganizer ? 'Venue answers' : 'My requirements'}
      subtitle={isOrganizer ? 'Vendors get these in their brief.' : 'What you need on the day'}
      initialValues={mapQuestions(({answerType, savedValue}) =>
        toFormValue(answerType, savedValue),
      )}
      schema={object(mapQuestions(({answerType}) => SCHEMAS_BY_ANSWER_TYPE[answerType]))}
      onSubmit={saveAnswers}>
      {questions.map(question => (
        <AnswerField key={question.id} question={question} />
      ))}
    </FormScreen>
  );
}
