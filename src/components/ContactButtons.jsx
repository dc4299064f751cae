import {useDevice} from '../context/DeviceContext';
import {useEvent} from '../context/EventContext';
import {useEventActions} from '../hooks/useEventActions';
import {buildPhoneUrl, hasAccepted} from '../utils/members';
import IconButton from './IconButton';

/** Call and message buttons for `member`. A member who has not joined is emailed instead. */
export default function ContactButtons({member}) {
  const {system} = useDevice();
  const {event} = useEvent();
  const {openScreen} = useEventActions();
  const {id, displayName, phone, email} = member;

  if (id === event.memberId) {
    return null;
  }
  return (
    <>
      {phone && (
        <IconButton
          icon="call-outline"
          label={`Call ${displayName}`}
          onPress={() => system.openUrl(buildPhoneUrl(phone))}
        />
      )}
      {hasAccepted(member) && (
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${displayName}`}
          onPress={() => openScreen('Thread', {threadKey: id})}
        />
      )}
      {!hasAccepted(member) && email && (
        <IconButton
          icon="mail-outline"
          label={`Email ${displayName}`}
          onPress={() => system.openUrl(`mailto:${encodeURIComponent(email)}`)}
        />
      )}
    </>
  );
}
