import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import FormScreen from '../../components/forms/FormScreen';
import StepperField from '../../components/forms/StepperField';
import {selectVenueRules} from '../../store/settingsSlice';
import {submitWrite} from '../../store/writeActions';
import {createIntegerSchema, parseInteger} from '../../utils/validation';
import RequestFields, {
  getNewFormFile,
  requestSchema,
  toRequestFields,
  toRequestValues,
} from './RequestFields';
import {VENUE_RULES_WRITE} from './VenueRulesScreen';

const DEFAULT_DUE_DAYS_BEFORE = 14;
const schema = requestSchema.shape({
  dueDaysBefore: createIntegerSchema('DayCount').required('Enter a number of days.'),
});

export default function VenueRuleFormScreen({navigation, route}) {
  const {ruleIndex} = route.params;
  const dispatch = useDispatch();
  const rules = useSelector(selectVenueRules);
  const [rule] = useState(rules.documentRules[ruleIndex]);

  async function saveRule(values) {
    const documentRules = [...rules.documentRules];
    documentRules[ruleIndex] = {
      ...toRequestFields(values),
      formFileName: values.form?.name,
      dueDaysBefore: parseInteger(values.dueDaysBefore),
    };
    await dispatch(
      submitWrite({
        ...VENUE_RULES_WRITE,
        rules: {...rules, documentRules},
        ruleIndex,
        file: getNewFormFile(values),
      }),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title={rule ? 'Edit document' : 'Add document'}
      initialValues={{
        ...toRequestValues(rule),
        dueDaysBefore: String(rule?.dueDaysBefore ?? DEFAULT_DUE_DAYS_BEFORE),
      }}
      schema={schema}
      fieldAliases={{file: 'form'}}
      onSubmit={saveRule}>
      <RequestFields isTypeEditable>
        <StepperField name="dueDaysBefore" label="Days before the event" />
      </RequestFields>
    </FormScreen>
  );
}
