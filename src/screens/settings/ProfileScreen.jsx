import {useDispatch, useSelector} from 'react-redux';
import FormScreen from '../../components/forms/FormScreen';
import ProfileFields, {
  profileSchema,
  toProfileValues,
  toProfileWrite,
} from '../../components/forms/ProfileFields';
import {selectUser} from '../../store/sessionSlice';
import {submitWrite} from '../../store/writeActions';

export default function ProfileScreen({navigation}) {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);

  async function saveProfile(values) {
    await dispatch(submitWrite(toProfileWrite(values)));
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Profile"
      subtitle={user.email}
      initialValues={toProfileValues(user)}
      schema={profileSchema}
      onSubmit={saveProfile}>
      <ProfileFields />
    </FormScreen>
  );
}
