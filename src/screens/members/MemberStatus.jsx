import Chip, {PENDING_STATUS} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {useEvent} from '../../context/EventContext';
import {ARRIVAL_STATUSES} from '../../utils/arrivals';
import {getMemberCategory, hasAccepted} from '../../utils/members';
import {joinDetails} from '../../utils/text';

const INVITE_STATUSES = {
  pending: {label: 'Invited', icon: 'mail', tone: 'information'},
  accepted: {label: 'Accepted', icon: 'checkmark-circle', tone: 'success'},
  expired: {label: 'Invite expired', icon: 'alert-circle', tone: 'warning'},
};

export function describeMember(member) {
  const otherName = [member.name, member.company].find(name => name && name !== member.displayName);
  return joinDetails(getMemberCategory(member).label, otherName);
}

export default function MemberStatus({member, arrival}) {
  const {formatter} = useEvent();
  const arrivalStatus = ARRIVAL_STATUSES[arrival?.status];
  return (
    <Row wrap gap="xs">
      {arrival && (
        <Chip
          {...arrivalStatus}
          label={joinDetails(arrivalStatus.label, formatter.formatTime(arrival.instant))}
        />
      )}
      {!(arrival && hasAccepted(member)) && <Chip {...INVITE_STATUSES[member.inviteState]} />}
      {member.isEmailRejected && <Chip label="Email bounced" icon="alert-circle" tone="error" />}
      {member.isPending && <Chip {...PENDING_STATUS} />}
    </Row>
  );
}
