import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import CheckboxRow from '../../components/CheckboxRow';
import IconButton from '../../components/IconButton';
import {Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {useFilePicker} from '../../hooks/useFilePicker';
import {selectDraft, setDraft} from '../../store/draftsSlice';
import {selectCurrentMembers} from '../../store/membersSlice';
import {colors, radii, sizes, spacing, typography} from '../../theme';
import limits from '../../utils/apiLimits.json';
import {hasAccepted} from '../../utils/members';
import {formatCount} from '../../utils/text';
import {BROADCAST_THREAD_KEY} from '../../utils/threads';

const MAX_DESCRIPTION_LENGTH = 60;

export default function Composer({thread: {key: threadKey, conversation}}) {
  const dispatch = useDispatch();
  const {eventId} = useEvent();
  const {enqueueWrites} = useEventActions();
  const pickFile = useFilePicker();
  const draft = useSelector(state => selectDraft(state, eventId, threadKey));
  const invitedCount = useEventSelector(selectCurrentMembers).filter(
    member => !hasAccepted(member),
  ).length;
  const [file, setFile] = useState(null);
  const [emailInvitedMembers, setEmailInvitedMembers] = useState(false);

  const isBroadcast = threadKey === BROADCAST_THREAD_KEY;
  const text = draft.trim();
  const excessLength = [...text].length - limits.MessageText.maxLength;
  const changeDraft = newText => dispatch(setDraft({eventId, threadKey, text: newText}));

  async function sendMessage() {
    const target = isBroadcast
      ? {conversationId: conversation.id, emailInvitedMembers}
      : {recipientMemberId: threadKey};
    const description = `Message “${[...(text || file.name)].slice(0, MAX_DESCRIPTION_LENGTH).join('')}”`;
    // Cleared first, so that text typed while the write is being stored is kept.
    changeDraft('');
    try {
      await enqueueWrites({
        type: 'sendMessage',
        description,
        threadKey,
        fields: {text, ...target},
        file,
      });
    } catch (error) {
      changeDraft(draft);
      throw error;
    }
    setFile(null);
    setEmailInvitedMembers(false);
  }

  return (
    <>
      {isBroadcast && invitedCount > 0 && (
        <CheckboxRow
          title="Also send by email"
          detail={`${formatCount(invitedCount, 'invited person hasn’t', 'invited people haven’t')} joined yet.`}
          isChecked={emailInvitedMembers}
          onPress={() => setEmailInvitedMembers(!emailInvitedMembers)}
        />
      )}
      {file && (
        <ListRow
          icon="attach"
          title={file.name}
          accessory={
            <IconButton icon="close" label="Remove attachment" onPress={() => setFile(null)} />
          }
        />
      )}
      {excessLength > 0 && (
        <Notice
          tone="error"
          text={`This message is ${formatCount(excessLength, 'character')} too long.`}
        />
      )}
      <Row style={styles.inputRow}>
        <IconButton
          icon="add"
          label="Attach a file"
          onPress={async () => setFile((await pickFile()) ?? file)}
        />
        <TextInput
          aria-label="Message"
          placeholder={isBroadcast ? 'Message everyone' : 'Message'}
          placeholderTextColor={colors.textSecondary}
          multiline
          value={draft}
          onChangeText={changeDraft}
          style={styles.input}
        />
        <IconButton
          filled
          icon="arrow-up"
          label="Send"
          disabled={excessLength > 0 || (text === '' && !file)}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: {alignItems: 'flex-end'},
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: spacing.md,
    borderRadius: radii.header,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
    color: colors.text,
    ...typography.input,
  },
});
