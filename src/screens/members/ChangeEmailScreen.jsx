import {object} from 'yup';
import FormScreen from '../../components/forms/FormScreen';
import TextField, {EMAIL_INPUT_PROPS} from '../../components/forms/TextField';
import {useEventActions} from '../../hooks/useEventActions';
import {updateMember} from '../../services/memberService';
import {emailSchema} from '../../utils/validation';

const schema = object({email: emailSchema});

export default function ChangeEmailScreen({route}) {
  const {sendRequest, closeScreen} = useEventActions();
  const {memberId, email} = route.params;

  async function changeEmail(patch) {
    await sendRequest(updateMember, {memberId, patch}, ['members']);
    closeScreen();
  }

  return (
    <FormScreen
      title="Change email"
      submitLabel="Send invitation"
      initialValues={{email}}
      schema={schema}
      onSubmit={changeEmail}>
      <TextField
        name="email"
        label="Email"
        hint="Their moments and requests stay. The old code and link stop working."
        autoFocus
        {...EMAIL_INPUT_PROPS}
      />
    </FormScreen>
  );
}
