import {useDispatch, useSelector} from 'react-redux';
import {version} from '../../../app.json';
import Avatar from '../../components/Avatar';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollViews';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import {useOverlays} from '../../context/OverlayContext';
import {signOut} from '../../store/sessionActions';
import {selectUser} from '../../store/sessionSlice';
import {selectNotificationPreferences, setNotificationPreference} from '../../store/settingsSlice';
import {enqueueWrites} from '../../store/writeActions';
import {selectUserWrites} from '../../store/writeQueueSlice';
import {formatCount} from '../../utils/text';
import PermissionNotices from './PermissionNotices';
import QueuedWriteRow from './QueuedWriteRow';

const NOTIFICATION_ROWS = {
  messages: {icon: 'chatbubbles-outline', title: 'Messages'},
  timeline: {icon: 'time-outline', title: 'Changes to my moments'},
  upcoming: {icon: 'alarm-outline', title: '15 minutes before my moments'},
  documents: {icon: 'shield-checkmark-outline', title: 'Documents'},
  briefs: {icon: 'reader-outline', title: 'Briefs'},
};

const EMAIL_ROWS = {
  messageEmailsOn: {
    icon: 'mail-unread-outline',
    title: 'Unread messages',
    detail: 'After 15 minutes, at most once an hour.',
  },
  timelineEmailsOn: {icon: 'calendar-outline', title: 'Timeline changes'},
};

export default function SettingsScreen({navigation}) {
  const dispatch = useDispatch();
  const {confirmAction} = useOverlays();
  const user = useSelector(selectUser);
  const preferences = useSelector(selectNotificationPreferences);
  const writes = useSelector(selectUserWrites);

  async function confirmSignOut() {
    const isConfirmed =
      writes.length === 0 ||
      (await confirmAction({
        title: 'Sign out anyway?',
        text: `${formatCount(writes.length, 'unsent change')} will be lost.`,
        confirmLabel: 'Sign out',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await dispatch(signOut());
    }
  }

  const saveEmailPreference = patch =>
    dispatch(enqueueWrites({type: 'updateProfile', description: 'Your email settings', patch}));

  return (
    <Screen palette="primary">
      <Header title="Settings" />
      <ScrollBody>
        <ListRow
          label="Edit profile"
          leading={<Avatar name={user.name} />}
          title={user.name}
          detail={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
        {user.role === 'venue' && (
          <ListRow
            icon="business-outline"
            title="Venue rules"
            detail="Documents and logistics for every event."
            onPress={() => navigation.navigate('VenueRules')}
          />
        )}
        <PermissionNotices />

        {writes.length > 0 && (
          <Section title="Waiting to send">
            {writes.map(write => (
              <QueuedWriteRow key={write.id} write={write} />
            ))}
          </Section>
        )}
        <Section title="Notifications">
          {Object.entries(NOTIFICATION_ROWS).map(([category, row]) => (
            <SwitchRow
              key={category}
              {...row}
              value={preferences[category]}
              onChange={isEnabled => dispatch(setNotificationPreference({category, isEnabled}))}
            />
          ))}
        </Section>
        <Section title="Email">
          {Object.entries(EMAIL_ROWS).map(([field, row]) => (
            <SwitchRow
              key={field}
              {...row}
              value={user[field]}
              onChange={isEnabled => saveEmailPreference({[field]: isEnabled})}
            />
          ))}
        </Section>
        <Section title="Account">
          <ListRow icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />
          <ListRow
            icon="trash-outline"
            title="Delete my account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Section>
        <Text variant="detail" secondary centered>
          Muster {version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
