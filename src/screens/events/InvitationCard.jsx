import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import {Row} from '../../components/Layout';
import Text from '../../components/Text';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {ROLES} from '../../utils/members';
import {useJoinEvent} from './useJoinEvent';

export default function InvitationCard({invitation}) {
  const joinEvent = useJoinEvent();
  const {formatDate} = useTimeFormatter(invitation.timeZone);
  return (
    <Card>
      <Text variant="dialogTitle" numberOfLines={3}>
        {invitation.eventName}
      </Text>
      <Row wrap>
        <Chip icon="calendar-outline" label={formatDate(invitation.startsAt)} />
        {invitation.venueName !== '' && (
          <Chip icon="location-outline" label={invitation.venueName} />
        )}
        <Chip {...ROLES[invitation.role]} />
      </Row>
      <Button
        compact
        label="Accept"
        accessibilityLabel={`Accept ${invitation.eventName}`}
        onPress={() => joinEvent(invitation.code)}
      />
    </Card>
  );
}
