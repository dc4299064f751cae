import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Pattern from '../../components/Pattern';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {loadOlderMessages} from '../../store/requestActions';
import {selectIsOffline} from '../../store/runtimeSlice';
import {colors, radii, spacing} from '../../theme';
import {BROADCAST_THREAD_KEY} from '../../utils/threads';
import MessageBubble from './MessageBubble';

export default function MessageList({thread: {key, conversation, messages}}) {
  const dispatch = useDispatch();
  const {eventId} = useEvent();
  const {formatDate} = useTimeFormatter();
  const isOffline = useSelector(selectIsOffline);
  const {runAction: loadOlderPage, isRunning} = useAsyncAction(() =>
    dispatch(loadOlderMessages(eventId, conversation.id)),
  );

  const newestFirst = [...messages].reverse();
  const hasOlderMessages = messages[0]?.sequence > 1;

  function renderMessage({item: message, index}) {
    const date = formatDate(message.sentAt);
    const previous = newestFirst[index + 1];
    return (
      <View>
        {(!previous || formatDate(previous.sentAt) !== date) && (
          <View style={styles.datePill}>
            <Text variant="captionBold">{date === formatDate(Date.now()) ? 'Today' : date}</Text>
          </View>
        )}
        <MessageBubble message={message} conversation={conversation} />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <Pattern color={colors.divider} />
      {messages.length === 0 ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          hint={
            key === BROADCAST_THREAD_KEY
              ? 'What organizers post here reaches everyone in the event.'
              : 'Only the two of you can read this conversation.'
          }
        />
      ) : (
        <FlatList
          inverted
          data={newestFirst}
          keyExtractor={message => `${message.senderId}/${message.id}`}
          windowSize={5}
          renderItem={renderMessage}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          onEndReached={hasOlderMessages && !isOffline ? loadOlderPage : undefined}
          ListFooterComponent={
            isRunning ? (
              <ActivityIndicator aria-label="Loading older messages" color={colors.primary} />
            ) : null
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, marginTop: spacing.xs},
  content: {paddingVertical: spacing.sm, paddingHorizontal: spacing.md},
  datePill: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
});
