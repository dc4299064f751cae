import {v7 as generateUuid} from 'uuid';
import {object} from 'yup';
import {toOptions} from '../../components/ChoiceChips';
import ChoiceField from '../../components/forms/ChoiceField';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import {useEventActions} from '../../hooks/useEventActions';
import {pickChangedFields} from '../../utils/collections';
import {TRADES} from '../../utils/members';
import {createTextSchema} from '../../utils/validation';
import {ANSWER_TYPES} from './answers';

export const TRADE_SCOPE_OPTIONS = toOptions({all: {label: 'All trades'}, ...TRADES}).map(
  ({value, label}) => ({value, label}),
);

const schema = object({label: createTextSchema('Title').required('Enter the question.')});

export default function QuestionFormScreen({route}) {
  const {id: questionId, trade, label = '', answerType = 'text'} = route.params.question;
  const {submitWrite, closeScreen} = useEventActions();
  const initialValues = {label, answerType, trade};

  async function saveQuestion(values) {
    await submitWrite(
      questionId
        ? {
            type: 'updateQuestion',
            description: `Changes to “${label}”`,
            questionId,
            patch: pickChangedFields(initialValues, values),
          }
        : {
            type: 'createQuestion',
            description: `New question “${values.label}”`,
            question: {id: generateUuid(), ...values},
          },
    );
    closeScreen();
  }

  return (
    <FormScreen
      title={questionId ? 'Edit question' : 'New question'}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveQuestion}>
      {({values}) => (
        <>
          <TextField name="label" label="Question" />
          <ChoiceField name="answerType" label="Answer" options={toOptions(ANSWER_TYPES)} />
          {questionId && values.answerType !== answerType && (
            <Notice
              tone="warning"
              text="Changing the kind of answer deletes what vendors have answered so far."
            />
          )}
          <ChoiceField name="trade" label="Ask" options={TRADE_SCOPE_OPTIONS} />
        </>
      )}
    </FormScreen>
  );
}
