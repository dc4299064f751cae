import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import {List} from '../../components/ScrollViews';
import {useEvent} from '../../context/EventContext';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectIsOffline} from '../../store/runtimeSlice';
import {selectMoments} from '../../store/timelineSlice';
import {groupBy} from '../../utils/collections';
import {isTagged} from '../../utils/moments';
import EmptyTimeline from './EmptyTimeline';
import MomentRow from './MomentRow';
import NowNextCard from './NowNextCard';
import {findOverlaps} from './overlaps';
import {DayHeading, NowMarker, PhaseHeading} from './TimelineHeadings';
import {buildTimelineItems, getLiveState} from './timelineItems';
import TimelineToolbar from './TimelineToolbar';
import {useMomentActions} from './useMomentActions';

const STICKY_HEADING_HEIGHT = 40;

function MomentList({moments, markerTime}) {
  const {event, isOrganizer} = useEvent();
  const isReadOnly = useSelector(selectIsOffline);
  const actions = useMomentActions();

  const items = useMemo(
    () => buildTimelineItems(moments, event.timeZone, markerTime),
    [event.timeZone, markerTime, moments],
  );
  const overlapsByMomentId = useMemo(
    () => groupBy(isOrganizer ? findOverlaps(moments) : [], overlap => overlap.second.id),
    [isOrganizer, moments],
  );
  // The list opens one row above the marker, where the current moment is.
  const [initialIndex] = useState(() => items.findIndex(item => item.type === 'now') - 1);

  function renderItem({item}) {
    switch (item.type) {
      case 'phase':
        return <PhaseHeading phase={item.id} />;
      case 'day':
        return <DayHeading date={item.date} />;
      case 'now':
        return <NowMarker now={markerTime} />;
      default: {
        const [overlap] = overlapsByMomentId.get(item.id) ?? [];
        return (
          <MomentRow
            moment={item.moment}
            isReadOnly={isReadOnly}
            actions={actions}
            overlapVendorId={overlap?.vendorId}
            overlapTitle={overlap?.first.title}
          />
        );
      }
    }
  }

  return (
    <List
      edgeToEdge
      data={items}
      getItemType={item => item.type}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      stickyHeaderIndices={items.flatMap((item, index) => (item.type === 'phase' ? [index] : []))}
      initialScrollIndex={initialIndex > 1 ? initialIndex : undefined}
      initialScrollIndexParams={{viewOffset: -STICKY_HEADING_HEIGHT}}
      ListEmptyComponent={
        <EmptyState
          icon="time-outline"
          title="No moments for you yet"
          hint="They appear here when an organizer tags you."
        />
      }
    />
  );
}

export default function TimelineScreen({route, navigation}) {
  const {event} = useEvent();
  const moments = useEventSelector(selectMoments);
  const now = useCurrentTime();
  const {filter = 'all'} = route.params;

  const visibleMoments = useMemo(
    () => moments?.filter(moment => filter === 'all' || isTagged(moment, event.memberId)),
    [event.memberId, filter, moments],
  );
  if (!moments) {
    return <LoadingState />;
  }
  if (moments.length === 0) {
    return <EmptyTimeline />;
  }

  const liveState = getLiveState(event, moments, now);
  return (
    <>
      {liveState && <NowNextCard {...liveState} now={now} />}
      <TimelineToolbar
        moments={moments}
        filter={filter}
        onChangeFilter={value => navigation.setParams({filter: value})}
      />
      <MomentList key={filter} moments={visibleMoments} markerTime={liveState && now} />
    </>
  );
}
