import {useDispatch, useSelector} from 'react-redux';
import {object} from 'yup';
import Form, {SubmitButton, SubmitError} from '../../components/forms/Form';
import TextField, {EMAIL_INPUT_PROPS} from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import {requestSignInCode} from '../../store/sessionActions';
import {selectUserWrites} from '../../store/writeQueueSlice';
import {formatCount} from '../../utils/text';
import {emailSchema} from '../../utils/validation';
import AuthLayout from './AuthLayout';

const schema = object({email: emailSchema});

export default function SignInScreen({navigation}) {
  const dispatch = useDispatch();
  const writeCount = useSelector(selectUserWrites).length;

  async function requestCode(values) {
    const email = values.email.trim();
    await dispatch(requestSignInCode(email));
    navigation.navigate('VerifyCode', {email});
  }

  return (
    <Form initialValues={{email: ''}} schema={schema} onSubmit={requestCode}>
      {({submitForm}) => (
        <AuthLayout
          title="Sign in or sign up"
          text="One place for an event’s planner, venue and vendors. We’ll email you a code, so there’s no password.">
          {writeCount > 0 && (
            <Notice
              tone="warning"
              text={`You were signed out. Use the same address to send ${formatCount(writeCount, 'waiting change')}.`}
            />
          )}
          <TextField
            name="email"
            label="Email"
            {...EMAIL_INPUT_PROPS}
            autoComplete="email"
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          <SubmitError />
          <SubmitButton label="Email me a code" />
        </AuthLayout>
      )}
    </Form>
  );
}
