import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ContactButtons from '../../components/ContactButtons';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import {Column} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollViews';
import Section from '../../components/Section';
import {useDevice} from '../../context/DeviceContext';
import {useEvent} from '../../context/EventContext';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectCurrentMembers} from '../../store/membersSlice';
import {selectMoments} from '../../store/timelineSlice';
import {createArrivalWrite, getArrival} from '../../utils/arrivals';
import {ROLES, TRADES, buildPhoneUrl, getMemberCategory, hasAccepted} from '../../utils/members';
import MemberStatus, {describeMember} from './MemberStatus';
import {useMemberActions} from './useMemberActions';

function MemberDetails({member}) {
  const {system} = useDevice();
  const {event, isOrganizer} = useEvent();
  const {enqueueWrites, openScreen} = useEventActions();
  const actions = useMemberActions(member);
  const moments = useEventSelector(selectMoments) ?? [];
  const now = useCurrentTime();

  const isSelf = member.id === event.memberId;
  const arrival = isOrganizer || isSelf ? getArrival(member, moments, event.timeZone, now) : null;
  const isOnSite = arrival?.status === 'onSite';
  const wasForwarded = member.invitedEmail && member.invitedEmail !== member.email;

  return (
    <ScrollBody>
      <Column>
        <ListRow
          leading={<Avatar icon={getMemberCategory(member).icon} />}
          title={member.displayName}
          detail={describeMember(member)}
          accessory={<ContactButtons member={member} />}>
          <MemberStatus member={member} arrival={arrival} />
        </ListRow>
        {member.isEmailRejected && (
          <Notice tone="error" text="Email to this address was refused. Check it for typos." />
        )}
        {member.email && (
          <ListRow
            icon="mail-outline"
            title={member.email}
            detail={wasForwarded && `Invited as ${member.invitedEmail}`}
          />
        )}
        {member.phone && (
          <ListRow
            icon="call-outline"
            title={member.phone}
            onPress={() => system.openUrl(buildPhoneUrl(member.phone))}
          />
        )}
      </Column>

      {arrival && (
        <Button
          variant={isOnSite ? 'secondary' : 'primary'}
          icon="location-outline"
          label={isOnSite ? 'Mark as not here' : 'Mark as on site'}
          onPress={() => enqueueWrites(createArrivalWrite(member, !isOnSite))}
        />
      )}

      {isOrganizer && !hasAccepted(member) && (
        <Section title="Invitation">
          {member.inviteState === 'pending' && (
            <ListRow
              icon="key-outline"
              title={`Share code ${member.inviteCode}`}
              detail="Works once, within 14 days."
              onPress={() =>
                system.shareText(
                  `Join ${event.name} in the Muster app with invite code ${member.inviteCode}`,
                )
              }
            />
          )}
          <ListRow
            icon="paper-plane-outline"
            title="Resend invitation"
            onPress={actions.resendInvitation}
          />
          <ListRow
            icon="at-outline"
            title="Change email"
            onPress={() => openScreen('ChangeEmail', {memberId: member.id, email: member.email})}
          />
        </Section>
      )}

      {isOrganizer && (
        <Section title="In this event">
          <ListRow
            icon="swap-horizontal-outline"
            title="Change role"
            detail={ROLES[member.role].label}
            onPress={actions.changeRole}
          />
          {member.role === 'vendor' && (
            <ListRow
              icon="pricetag-outline"
              title="Change trade"
              detail={TRADES[member.trade]?.label}
              onPress={actions.changeTrade}
            />
          )}
        </Section>
      )}
      {isSelf && (
        <Button variant="destructiveText" label="Leave event" onPress={actions.leaveEvent} />
      )}
      {!isSelf && isOrganizer && (
        <Button
          variant="destructiveText"
          label="Remove from event"
          onPress={actions.removeMember}
        />
      )}
    </ScrollBody>
  );
}

export default function MemberScreen({route}) {
  const {event} = useEvent();
  const member = useEventSelector(selectCurrentMembers).find(
    ({id}) => id === route.params.memberId,
  );
  return (
    <Screen>
      <Header title={member?.displayName ?? 'Person'} subtitle={event.name} />
      {member ? (
        <MemberDetails member={member} />
      ) : (
        <EmptyState icon="person-remove-outline" title="No longer part of this event" />
      )}
    </Screen>
  );
}
