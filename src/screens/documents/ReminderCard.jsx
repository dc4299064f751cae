import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useEventActions} from '../../hooks/useEventActions';
import {remindVendor} from '../../services/documentService';

export default function ReminderCard({submission, request}) {
  const {formatter} = useEvent();
  const {sendRequest} = useEventActions();
  const now = useCurrentTime();
  const {lastRemindedAt, remindableAt} = submission;
  const isInCooldown = Date.parse(remindableAt) > now;

  const sentences = [
    lastRemindedAt
      ? `Last reminded ${formatter.formatDateTime(lastRemindedAt)}.`
      : 'Not reminded yet.',
    isInCooldown && `You can remind again ${formatter.formatDateTime(remindableAt)}.`,
    request.remindersOn
      ? 'Automatic reminders go out 7, 3 and 1 days before the due date.'
      : 'Automatic reminders are off.',
  ];
  return (
    <Card title="Reminders">
      <Text secondary>{sentences.filter(Boolean).join(' ')}</Text>
      <Button
        compact
        icon="notifications-outline"
        label="Remind now"
        disabled={isInCooldown}
        onPress={() => sendRequest(remindVendor, {submissionId: submission.id}, ['documents'])}
      />
    </Card>
  );
}
