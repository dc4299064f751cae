import {useDispatch, useSelector} from 'react-redux';
import {object} from 'yup';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import {selectVenueRules} from '../../store/settingsSlice';
import {submitWrite} from '../../store/writeActions';
import {STANDARD_QUESTIONS} from '../../utils/questions';
import {createTextSchema} from '../../utils/validation';
import {VENUE_RULES_WRITE} from './VenueRulesScreen';

const KEYS = Object.keys(STANDARD_QUESTIONS);
const schema = object(Object.fromEntries(KEYS.map(key => [key, createTextSchema('Note')])));

export default function VenueAnswersScreen({navigation}) {
  const dispatch = useDispatch();
  const rules = useSelector(selectVenueRules);

  async function saveAnswers(answers) {
    await dispatch(submitWrite({...VENUE_RULES_WRITE, rules: {...rules, answers}}));
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Venue answers"
      initialValues={Object.fromEntries(KEYS.map(key => [key, rules.answers[key] ?? '']))}
      schema={schema}
      onSubmit={saveAnswers}>
      {KEYS.map(key => (
        <TextField key={key} name={key} label={STANDARD_QUESTIONS[key].venueLabel} multiline />
      ))}
    </FormScreen>
  );
}
