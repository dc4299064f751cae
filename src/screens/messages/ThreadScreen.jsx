import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import Footer from '../../components/Footer';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useDevice} from '../../context/DeviceContext';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectMembersById} from '../../store/membersSlice';
import {getLastSequence, selectThreads} from '../../store/messagesSlice';
import {buildPhoneUrl, hasAccepted} from '../../utils/members';
import {BROADCAST_THREAD_KEY} from '../../utils/threads';
import Composer from './Composer';
import MessageList from './MessageList';

/** Marks the loaded messages as read while the thread is in view. */
function useReadReceipts({key, conversation, messages, unreadCount}) {
  const {lifecycle} = useDevice();
  const {enqueueWrites} = useEventActions();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);

  const conversationId = conversation?.id;
  const sequence = getLastSequence(messages.filter(message => !message.queuedWrite));
  const shouldMarkRead =
    isFocused && isForeground && unreadCount > 0 && sequence === conversation.lastMessage.sequence;

  useEffect(() => {
    if (shouldMarkRead) {
      enqueueWrites({type: 'markRead', threadKey: key, conversationId, sequence});
    }
  }, [conversationId, enqueueWrites, key, sequence, shouldMarkRead]);
}

export default function ThreadScreen({route}) {
  const {threadKey} = route.params;
  const {system} = useDevice();
  const {event, isOrganizer} = useEvent();
  const threads = useEventSelector(selectThreads);
  const otherMember = useEventSelector(selectMembersById)[threadKey];
  const thread = threads?.find(({key}) => key === threadKey) ?? {
    key: threadKey,
    messages: [],
    unreadCount: 0,
  };
  useReadReceipts(thread);

  const isBroadcast = threadKey === BROADCAST_THREAD_KEY;
  const isLoaded = threads && (isBroadcast || otherMember);
  const canWrite = isLoaded && (isBroadcast ? isOrganizer : hasAccepted(otherMember));
  const readOnlyText = isBroadcast
    ? 'Only organizers post here. You can reply privately.'
    : 'This person is no longer part of the event.';

  return (
    <Screen>
      <Header title={isBroadcast ? 'Everyone' : otherMember?.displayName} subtitle={event.name}>
        {otherMember?.phone && (
          <IconButton
            icon="call-outline"
            label="Call"
            onPress={() => system.openUrl(buildPhoneUrl(otherMember.phone))}
          />
        )}
      </Header>
      {isLoaded ? <MessageList thread={thread} /> : <LoadingState />}
      {isLoaded && (
        <Footer>
          {canWrite ? (
            <Composer thread={thread} />
          ) : (
            <Text variant="detail" secondary centered>
              {readOnlyText}
            </Text>
          )}
        </Footer>
      )}
    </Screen>
  );
}
