import {useMemo, useState} from 'react';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ContactButtons from '../../components/ContactButtons';
import {Column, Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import {List} from '../../components/ScrollViews';
import SearchInput from '../../components/SearchInput';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectCurrentMembers} from '../../store/membersSlice';
import {selectMoments} from '../../store/timelineSlice';
import {ARRIVAL_STATUSES, getArrival} from '../../utils/arrivals';
import {sortBy} from '../../utils/collections';
import {getMemberCategory} from '../../utils/members';
import {createVendorMomentLookup} from '../../utils/moments';
import {formatCount, joinDetails, matchesQuery} from '../../utils/text';
import MemberStatus, {describeMember} from './MemberStatus';

const MIN_SEARCHABLE_MEMBER_COUNT = 12;

function summarizeArrivals(rows) {
  const parts = Object.entries(ARRIVAL_STATUSES).map(([status, {label}]) => {
    const count = rows.filter(row => row.arrival?.status === status).length;
    return count > 0 && `${count} ${label.toLowerCase()}`;
  });
  return joinDetails(...parts);
}

export default function PeopleScreen() {
  const {event, isOrganizer} = useEvent();
  const {openScreen} = useEventActions();
  const members = useEventSelector(selectCurrentMembers);
  const moments = useEventSelector(selectMoments);
  const now = useCurrentTime();
  const [query, setQuery] = useState('');

  const rows = useMemo(() => {
    const showsArrival = member =>
      event.status === 'active' && (isOrganizer || member.id === event.memberId);
    const getVendorMoments = createVendorMomentLookup(moments ?? []);
    const unsortedRows = members.map(member => ({
      id: member.id,
      member,
      arrival: showsArrival(member)
        ? getArrival(member, getVendorMoments(member.id), event.timeZone, now)
        : null,
    }));
    return sortBy(
      unsortedRows,
      row => row.arrival?.status !== 'late',
      row => row.member.role === 'vendor',
    );
  }, [event, isOrganizer, members, moments, now]);

  if (members.length === 0) {
    return <LoadingState />;
  }

  const arrivalSummary = isOrganizer ? summarizeArrivals(rows) : '';
  return (
    <List
      data={rows.filter(({member}) =>
        matchesQuery(joinDetails(member.displayName, describeMember(member)), query),
      )}
      header={
        <>
          <Row>
            <Column fill gap="xxs">
              <Text role="heading" variant="heading">
                {formatCount(members.length, 'person', 'people')}
              </Text>
              {arrivalSummary !== '' && (
                <Text variant="detail" secondary>
                  {arrivalSummary}
                </Text>
              )}
            </Column>
            {isOrganizer && (
              <Button
                compact
                icon="person-add-outline"
                label="Invite"
                onPress={() => openScreen('Invite')}
              />
            )}
          </Row>
          {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
            <SearchInput label="Search people" value={query} onChangeText={setQuery} />
          )}
        </>
      }
      renderItem={({item: {member, arrival}}) => (
        <ListRow
          leading={<Avatar icon={getMemberCategory(member).icon} />}
          title={member.id === event.memberId ? `${member.displayName} (you)` : member.displayName}
          detail={describeMember(member)}
          detailLineCount={2}
          accessory={member.id !== event.memberId && <ContactButtons member={member} />}
          onPress={() => openScreen('Member', {memberId: member.id})}>
          <MemberStatus member={member} arrival={arrival} />
        </ListRow>
      )}
    />
  );
}
