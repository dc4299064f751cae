import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import Form, {SubmitButton, SubmitError} from '../../components/forms/Form';
import ProfileFields, {
  profileSchema,
  toProfileValues,
  toProfileWrite,
} from '../../components/forms/ProfileFields';
import {signOut} from '../../store/sessionActions';
import {selectUser} from '../../store/sessionSlice';
import {enqueueWrites} from '../../store/writeActions';
import AuthLayout from './AuthLayout';

export default function ProfileSetupScreen() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);

  return (
    <Form
      initialValues={toProfileValues(user)}
      schema={profileSchema}
      onSubmit={values => dispatch(enqueueWrites(toProfileWrite(values)))}>
      <AuthLayout title="About you" text="This is how the people you work with will see you.">
        <ProfileFields />
        <SubmitError />
        <SubmitButton label="Continue" />
        <Button
          compact
          variant="text"
          label="Use a different email"
          onPress={() => dispatch(signOut())}
        />
      </AuthLayout>
    </Form>
  );
}
