import {StyleSheet} from 'react-native';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import {Column, Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import {List} from '../../components/ScrollViews';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {selectCurrentMembers, selectMembersById} from '../../store/membersSlice';
import {selectThreads} from '../../store/messagesSlice';
import {hasAccepted, toMemberOption} from '../../utils/members';
import {BROADCAST_THREAD_KEY, getMessagePreview} from '../../utils/threads';

function ConversationRow({thread: {key, lastMessage, unreadCount}}) {
  const {event} = useEvent();
  const {openScreen} = useEventActions();
  const {formatDate, formatShortDate, formatTime} = useTimeFormatter();
  const membersById = useEventSelector(selectMembersById);

  const isBroadcast = key === BROADCAST_THREAD_KEY;
  const name = isBroadcast ? 'Everyone' : (membersById[key]?.displayName ?? '');
  const formatSentAt = sentAt =>
    formatDate(sentAt) === formatDate(Date.now()) ? formatTime(sentAt) : formatShortDate(sentAt);
  const prefix = lastMessage?.senderId === event.memberId ? 'You: ' : '';

  return (
    <ListRow
      leading={<Avatar size={50} name={name} icon={isBroadcast && 'megaphone'} />}
      title={name}
      detail={
        lastMessage
          ? `${prefix}${getMessagePreview(lastMessage)}`
          : 'Announcements from the organizers'
      }
      detailLineCount={1}
      trailing={
        <Column gap="xs" style={styles.status}>
          {lastMessage && (
            <Text variant="caption" secondary>
              {lastMessage.queuedWrite ? 'Pending' : formatSentAt(lastMessage.sentAt)}
            </Text>
          )}
          <Badge count={unreadCount} />
        </Column>
      }
      onPress={() => openScreen('Thread', {threadKey: key})}
    />
  );
}

export default function ConversationsScreen() {
  const {event} = useEvent();
  const {openScreen} = useEventActions();
  const {chooseOption} = useOverlays();
  const threads = useEventSelector(selectThreads);
  const members = useEventSelector(selectCurrentMembers);

  async function startThread() {
    const options = members
      .filter(member => hasAccepted(member) && member.id !== event.memberId)
      .map(toMemberOption);
    const threadKey = await chooseOption({
      title: 'New message',
      options,
      emptyText: 'Nobody found. People appear here once they join.',
    });
    return threadKey && openScreen('Thread', {threadKey});
  }

  if (!threads) {
    return <LoadingState />;
  }
  return (
    <List
      data={threads}
      keyExtractor={thread => thread.key}
      header={
        <Row style={styles.heading}>
          <Text role="heading" variant="heading">
            Conversations
          </Text>
          <Button compact icon="create-outline" label="New message" onPress={startThread} />
        </Row>
      }
      renderItem={({item}) => <ConversationRow thread={item} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: {justifyContent: 'space-between'},
  status: {alignItems: 'flex-end'},
});
