import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Card from '../../components/Card';
import Chip, {PENDING_STATUS} from '../../components/Chip';
import {Row} from '../../components/Layout';
import Text from '../../components/Text';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {selectAttentionCounts} from '../../store/attentionCounts';
import {tones} from '../../theme';
import {EVENT_STATUSES} from '../../utils/events';
import {ROLES} from '../../utils/members';
import {formatCount, joinDetails} from '../../utils/text';

function describeOpenTasks({Documents, Timeline, Briefs, Messages}, role) {
  return joinDetails(
    Documents &&
      `${formatCount(Documents, 'document')} to ${role === 'vendor' ? 'upload' : 'review'}`,
    Timeline && `${formatCount(Timeline, 'moment')} to confirm`,
    Briefs && `${formatCount(Briefs, 'question')} to answer`,
    Messages && formatCount(Messages, 'unread message'),
  );
}

function getComplianceTone({approvedCount, requiredCount}) {
  if (requiredCount === 0) {
    return 'neutral';
  }
  return approvedCount === requiredCount ? 'success' : 'warning';
}

export default function EventCard({event, now}) {
  const navigation = useNavigation();
  const {formatDate} = useTimeFormatter(event.timeZone);
  const counts = useSelector(state => selectAttentionCounts(state, event.id));

  const {compliance, status} = event;
  const isOpen = status !== 'cancelled' && now <= Date.parse(event.endsAt);
  const openTasks = describeOpenTasks(isOpen ? counts : {Messages: counts.Messages}, event.role);
  return (
    <Card onPress={() => navigation.navigate('EventHome', {eventId: event.id})}>
      <Text variant="dialogTitle" numberOfLines={3}>
        {event.name}
      </Text>
      <Row wrap>
        {status === 'active' && isOpen && now >= Date.parse(event.startsAt) && (
          <Chip {...EVENT_STATUSES.active} label="Happening now" />
        )}
        {status !== 'active' && <Chip {...EVENT_STATUSES[status]} />}
        <Chip icon="calendar-outline" label={formatDate(event.startsAt)} />
        {event.venueName !== '' && <Chip icon="location-outline" label={event.venueName} />}
        <Chip {...ROLES[event.role]} />
        <Chip
          icon="shield-checkmark"
          tone={getComplianceTone(compliance)}
          label={`${compliance.approvedCount}/${compliance.requiredCount} documents`}
        />
        {event.isPending && <Chip {...PENDING_STATUS} />}
      </Row>
      {openTasks !== '' && (
        <Text variant="detail" color={tones.information.color}>
          {openTasks}
        </Text>
      )}
    </Card>
  );
}
