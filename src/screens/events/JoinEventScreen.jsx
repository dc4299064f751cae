import {object, string} from 'yup';
import CodeField, {CODE_LENGTH} from '../../components/forms/CodeField';
import FormScreen from '../../components/forms/FormScreen';
import {useJoinEvent} from './useJoinEvent';

const schema = object({code: string().ensure().length(CODE_LENGTH, 'Enter all six characters.')});

export default function JoinEventScreen({route}) {
  const joinEvent = useJoinEvent();
  const code = route.params?.code ?? '';
  return (
    <FormScreen
      key={code}
      title="Enter invite code"
      submitLabel="Join event"
      initialValues={{code}}
      schema={schema}
      onSubmit={values => joinEvent(values.code)}>
      <CodeField
        name="code"
        label="Invite code"
        hint="You’ll find the six characters in your invitation email."
        autoCapitalize="characters"
        autoComplete="off"
      />
    </FormScreen>
  );
}
