import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import FilePreview from '../../components/FilePreview';
import Icon from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import UploadStatus from '../../components/UploadStatus';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {selectMembersById} from '../../store/membersSlice';
import {colors, radii, shadow, spacing, tones} from '../../theme';
import {hasAccepted} from '../../utils/members';
import LinkedText from './LinkedText';
import ReadByButton from './ReadByButton';

const DELIVERY_STATES = {
  pending: {label: 'Pending', icon: 'time-outline', color: colors.textSecondary},
  sent: {label: 'Sent', icon: 'checkmark', color: colors.textSecondary},
  read: {label: 'Read', icon: 'checkmark-done', color: tones.information.color},
};

function DeliveryIcon({message, recipients}) {
  const isRead = recipients.length > 0 && recipients.every(recipient => recipient.hasRead);
  const confirmedState = isRead ? 'read' : 'sent';
  const {label, icon, color} = DELIVERY_STATES[message.queuedWrite ? 'pending' : confirmedState];
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={16} color={color} />
    </View>
  );
}

function Attachment({message}) {
  const {queuedWrite, attachmentKey, attachmentName, attachmentMime, attachmentSizeBytes} = message;
  if (queuedWrite) {
    return (
      <ListRow title={attachmentName}>
        <UploadStatus write={queuedWrite} />
      </ListRow>
    );
  }
  return (
    <FilePreview
      fileKey={attachmentKey}
      fileName={attachmentName}
      mime={attachmentMime}
      sizeBytes={attachmentSizeBytes}
    />
  );
}

function MessageBubble({message, conversation}) {
  const {event, isOrganizer} = useEvent();
  const {openScreen} = useEventActions();
  const {formatTime} = useTimeFormatter();
  const sender = useEventSelector(selectMembersById)[message.senderId];

  const isOwn = message.senderId === event.memberId;
  const isBroadcast = conversation?.kind === 'broadcast';
  const recipients = (conversation?.memberIds ?? [])
    .filter(id => id !== message.senderId)
    .map(id => ({id, hasRead: conversation.readSequences[id] >= message.sequence}));

  return (
    <View style={isOwn ? styles.ownMessage : styles.otherMessage}>
      <Column
        gap="xs"
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          message.attachmentName && styles.wideBubble,
        ]}>
        {isBroadcast && !isOwn && <Text variant="captionBold">{sender?.displayName}</Text>}
        {message.attachmentName && <Attachment message={message} />}
        {message.text !== '' && <LinkedText text={message.text} />}
        {message.text === '' && !message.attachmentName && (
          <Text secondary>Attachment removed</Text>
        )}
        <Row gap="xs" style={styles.metadata}>
          <Text variant="caption" secondary tabular>
            {formatTime(message.sentAt)}
          </Text>
          {isOwn && <DeliveryIcon message={message} recipients={recipients} />}
        </Row>
      </Column>
      {isBroadcast && isOrganizer && !message.queuedWrite && (
        <ReadByButton recipients={recipients} />
      )}
      {isBroadcast && !isOrganizer && !isOwn && sender && hasAccepted(sender) && (
        <Button
          compact
          variant="text"
          icon="arrow-undo-outline"
          label="Reply privately"
          onPress={() => openScreen('Thread', {threadKey: sender.id})}
        />
      )}
    </View>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  ownMessage: {alignItems: 'flex-end', marginVertical: spacing.xs},
  otherMessage: {alignItems: 'flex-start', marginVertical: spacing.xs},
  bubble: {
    maxWidth: '80%',
    paddingTop: 10,
    paddingBottom: 6,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.xl,
    ...shadow,
  },
  wideBubble: {width: '80%'},
  ownBubble: {borderBottomRightRadius: radii.bubbleTail, backgroundColor: colors.bubble},
  otherBubble: {borderBottomLeftRadius: radii.bubbleTail, backgroundColor: colors.white},
  metadata: {alignSelf: 'flex-end'},
});
