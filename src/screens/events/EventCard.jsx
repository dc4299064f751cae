import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Card from '../../components/Card';
import Chip, {PENDING_STATUS} from '../../components/Chip';
import {Row} from '../../components/Layout';
import Text from '../../components/Text';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {selectAttentionCounts} from '../../store/attentionCounts';
import {EVENT_STATUSES} from '../../utils/events';
import {ROLES} from '../../utils/members';

function listOpenTasks({Documents, Timeline, Briefs, Messages}, role) {
  return [
    {count: Documents, icon: 'document-text', text: role === 'vendor' ? 'to upload' : 'to review'},
    {count: Timeline, icon: 'time', text: 'to confirm'},
    {count: Briefs, icon: 'clipboard', text: 'to answer'},
    {count: Messages, icon: 'chatbubble', text: 'unread'},
  ].filter(task => task.count > 0);
}

function getComplianceTone({approvedCount, requiredCount}) {
  if (requiredCount === 0) {
    return 'neutral';
  }
  return approvedCount === requiredCount ? 'success' : 'warning';
}

export default function EventCard({event, now}) {
  const navigation = useNavigation();
  const {formatEventDates} = useTimeFormatter(event.timeZone);
  const counts = useSelector(state => selectAttentionCounts(state, event.id));

  const {compliance, status} = event;
  const isOpen = status !== 'cancelled' && now <= Date.parse(event.endsAt);
  const openTasks = listOpenTasks(isOpen ? counts : {Messages: counts.Messages}, event.role);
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
        <Chip icon="calendar-outline" label={formatEventDates(event)} />
        {event.venueName !== '' && <Chip icon="location-outline" label={event.venueName} />}
        <Chip {...ROLES[event.role]} />
        <Chip
          icon="shield-checkmark"
          tone={getComplianceTone(compliance)}
          label={`${compliance.approvedCount}/${compliance.requiredCount} documents`}
        />
        {event.isPending && <Chip {...PENDING_STATUS} />}
      </Row>
      {openTasks.length > 0 && (
        <Row wrap>
          {openTasks.map(({count, icon, text}) => (
            <Chip key={icon} icon={icon} tone="information" label={`${count} ${text}`} />
          ))}
        </Row>
      )}
    </Card>
  );
}
