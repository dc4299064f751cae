import {ScrollView} from 'react-native';
import {object} from 'yup';
import ChoiceChips from '../../components/ChoiceChips';
import Form, {SubmitButton} from '../../components/forms/Form';
import TextField from '../../components/forms/TextField';
import {Column} from '../../components/Layout';
import Sheet from '../../components/overlays/Sheet';
import {createTextSchema} from '../../utils/validation';

const UNREADABLE_REASON = {
  label: 'Unreadable',
  value: 'The file is unreadable. Please send a clearer copy.',
};
const COI_REASONS = [
  {label: 'Wrong insured name', value: 'The insured name doesn’t match your business name.'},
  {label: 'Limits too low', value: 'The coverage limits are below what the venue requires.'},
  {label: 'Dates do not cover the event', value: 'The policy dates do not cover the event.'},
  {label: 'Additional insured missing', value: 'The additional insured is missing.'},
  UNREADABLE_REASON,
  {label: 'Wrong certificate holder', value: 'The certificate holder is wrong.'},
];
const DOCUMENT_REASONS = [
  UNREADABLE_REASON,
  {label: 'Not signed', value: 'The document isn’t signed.'},
];
const schema = object({reason: createTextSchema('Note').required('Tell the vendor what to fix.')});

/** Closes with the reason. */
export default function RejectionSheet({isCoi, onClose}) {
  return (
    <Form
      initialValues={{reason: ''}}
      schema={schema}
      onSubmit={({reason}) => onClose(reason.trim())}>
      {({values, setFieldValue}) => (
        <Sheet title="What needs fixing?" onDismiss={() => onClose()}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column gap="md">
              <TextField name="reason" label="Reason" multiline />
              <ChoiceChips
                label="Common reasons"
                options={isCoi ? COI_REASONS : DOCUMENT_REASONS}
                value={values.reason}
                onChange={reason => setFieldValue('reason', reason)}
              />
            </Column>
          </ScrollView>
          <SubmitButton variant="destructive" label="Reject and email the vendor" />
        </Sheet>
      )}
    </Form>
  );
}
