import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScrollViews';
import {useEvent} from '../../context/EventContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {selectIsOffline} from '../../store/runtimeSlice';
import {STARTER_TIMELINES, buildStarterMoments} from './starterTimelines';

export default function EmptyTimeline() {
  const {event, isOrganizer} = useEvent();
  const {enqueueWrites, openScreen} = useEventActions();
  const {showMenu} = useOverlays();
  const isOffline = useSelector(selectIsOffline);

  const starterItems = Object.values(STARTER_TIMELINES).map(starter => ({
    label: starter.label,
    icon: starter.icon,
    detail: `${starter.moments.length} moments around your start time`,
    run: () =>
      enqueueWrites({
        type: 'createMoments',
        description: `${starter.label} timeline`,
        moments: buildStarterMoments(starter, event),
      }),
  }));

  return (
    <ScrollBody refreshable>
      <EmptyState
        icon="time-outline"
        title="No moments yet"
        hint={
          isOrganizer
            ? 'Build the run-of-show that everyone works from.'
            : 'The run-of-show appears here as the organizers build it.'
        }>
        {isOrganizer && !isOffline && (
          <>
            <Button icon="add" label="Add moment" onPress={() => openScreen('MomentForm')} />
            <Button
              variant="secondary"
              icon="download-outline"
              label="Import"
              onPress={() => openScreen('Import')}
            />
            <Button
              variant="secondary"
              icon="sparkles-outline"
              label="Use a starter timeline"
              onPress={() => showMenu('Starter timelines', starterItems)}
            />
          </>
        )}
      </EmptyState>
    </ScrollBody>
  );
}
