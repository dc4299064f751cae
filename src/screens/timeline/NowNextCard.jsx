import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import {Column} from '../../components/Layout';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectMembersById} from '../../store/membersSlice';
import {selectIsOffline} from '../../store/runtimeSlice';
import {selectMoments} from '../../store/timelineSlice';
import {radii, spacing} from '../../theme';
import {ARRIVAL_STATUSES, createArrivalWrite, getArrival} from '../../utils/arrivals';
import {getEndMs, getStartMs} from '../../utils/moments';
import {MINUTE_MS} from '../../utils/time';
import {formatDuration} from '../../utils/timeFormat';

function Entry({caption, moment}) {
  return (
    <Column gap="xxs">
      <Text variant="caption" secondary tabular maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {moment.title}
      </Text>
    </Column>
  );
}

function ArrivalControl({now}) {
  const {event} = useEvent();
  const {enqueueWrites} = useEventActions();
  const member = useEventSelector(selectMembersById)[event.memberId];
  const moments = useEventSelector(selectMoments);

  if (!member) {
    return null;
  }
  if (getArrival(member, moments, event.timeZone, now)?.status === 'onSite') {
    return <Chip {...ARRIVAL_STATUSES.onSite} />;
  }
  return (
    <Button
      compact
      icon="location-outline"
      label="I'm here"
      onPress={() => enqueueWrites(createArrivalWrite(member, true))}
    />
  );
}

export default function NowNextCard({current, next, ownNext, now}) {
  const {isOrganizer} = useEvent();
  const {openScreen} = useEventActions();
  const isOffline = useSelector(selectIsOffline);
  const formatTimeUntil = instantMs => formatDuration(Math.ceil((instantMs - now) / MINUTE_MS));

  return (
    <Card style={styles.card}>
      <Column fill>
        {ownNext && (
          <Entry
            caption={`Your next · in ${formatTimeUntil(getStartMs(ownNext))}`}
            moment={ownNext}
          />
        )}
        {current && (
          <Entry caption={`Now · ${formatTimeUntil(getEndMs(current))} left`} moment={current} />
        )}
        {next && next !== ownNext && (
          <Entry caption={`Next · in ${formatTimeUntil(getStartMs(next))}`} moment={next} />
        )}
      </Column>
      {isOrganizer && !isOffline && (
        <Button
          compact
          icon="timer-outline"
          label="Running late"
          onPress={() => openScreen('Shift', {momentId: (next ?? current).id})}
        />
      )}
      {!isOrganizer && <ArrivalControl now={now} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.ms,
    marginHorizontal: spacing.md,
    padding: spacing.ms,
    borderRadius: radii.lg,
  },
});
