import {useFormikContext} from 'formik';
import {object, string} from 'yup';
import {ROLES, TRADES} from '../../utils/members';
import {createTextSchema} from '../../utils/validation';
import {toOptions} from '../ChoiceChips';
import ChoiceField from './ChoiceField';
import TextField from './TextField';

export const profileSchema = object({
  role: string().required('Choose your role.'),
  name: createTextSchema('Title').required('Enter your name.'),
  company: createTextSchema('Label'),
  trade: string().when('role', {
    is: 'vendor',
    then: schema => schema.required('Choose your trade.'),
  }),
  phone: createTextSchema('PhoneNumber'),
});

export function toProfileValues({role, name, company, trade, phone}) {
  return {role: role ?? '', name, company, trade: trade ?? '', phone: phone ?? ''};
}

export function toProfileWrite(values) {
  const patch = {...values, trade: values.role === 'vendor' ? values.trade : null};
  return {type: 'updateProfile', description: 'Your profile', patch};
}

export default function ProfileFields() {
  const {values} = useFormikContext();
  return (
    <>
      <ChoiceField name="role" label="Your role" options={toOptions(ROLES)} />
      {values.role === 'vendor' && (
        <ChoiceField name="trade" label="Your trade" options={toOptions(TRADES)} />
      )}
      <TextField name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
      <TextField
        name="company"
        label="Company"
        textContentType="organizationName"
        autoCapitalize="words"
      />
      <TextField
        name="phone"
        label="Phone (optional)"
        hint="So you can be reached on the day."
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
