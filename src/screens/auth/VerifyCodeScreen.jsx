import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {object, string} from 'yup';
import Button from '../../components/Button';
import CodeField, {CODE_LENGTH} from '../../components/forms/CodeField';
import Form, {SubmitButton, SubmitError} from '../../components/forms/Form';
import {Row} from '../../components/Layout';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {requestSignInCode, signIn} from '../../store/sessionActions';
import AuthLayout from './AuthLayout';

const RESEND_DELAY_S = 30;
const schema = object({code: string().ensure().length(CODE_LENGTH, 'Enter all six digits.')});

function ResendButton({email, onResend}) {
  const dispatch = useDispatch();
  const now = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_S - Math.round((now - sentAt) / 1000);

  async function resendCode() {
    await dispatch(requestSignInCode(email));
    setSentAt(now);
    onResend();
  }

  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      compact
      fill
      variant="text"
      disabled={isWaiting}
      label={isWaiting ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      onPress={resendCode}
    />
  );
}

export default function VerifyCodeScreen({navigation, route}) {
  const dispatch = useDispatch();
  const {email} = route.params;

  return (
    <Form
      initialValues={{code: ''}}
      schema={schema}
      onSubmit={({code}) => dispatch(signIn(email, code))}>
      {({resetForm}) => (
        <AuthLayout title="Check your email" text={`We sent a six-digit code to ${email}.`}>
          <CodeField
            name="code"
            label="Sign-in code"
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <SubmitError />
          <SubmitButton label="Sign in" />
          <Row wrap>
            <Button
              compact
              fill
              variant="text"
              label="Change email"
              onPress={() => navigation.goBack()}
            />
            <ResendButton email={email} onResend={resetForm} />
          </Row>
        </AuthLayout>
      )}
    </Form>
  );
}
