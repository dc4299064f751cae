/** Reacts to changes in the cache with notifications, row highlights and "Changed by" toasts. */
import {indexById} from '../../utils/collections';
import {createTimeFormatter} from '../../utils/timeFormat';
import {selectConfirmedEvents} from '../eventsSlice';
import {selectMembersById} from '../membersSlice';
import {addHighlights, removeHighlights, selectActiveRoute} from '../runtimeSlice';
import {selectNotificationPreferences} from '../settingsSlice';
import {
  detectBriefNotifications,
  detectDocumentNotifications,
  detectMessageNotifications,
  detectTimelineNotifications,
} from './changeNotifications';

const HIGHLIGHT_DURATION_MS = 5000;
const DETECTORS_BY_SLICE = {
  timeline: detectTimelineNotifications,
  documents: detectDocumentNotifications,
  briefs: detectBriefNotifications,
  messages: detectMessageNotifications,
};
const UPCOMING_INPUT_SELECTORS = [
  state => state.timeline,
  selectConfirmedEvents,
  selectNotificationPreferences,
];

function getRouteKey(route) {
  return [route?.name, route?.params?.eventId, route?.params?.threadKey].filter(Boolean).join('/');
}

/** Returns the function that ends the observation. */
export function observeChanges({store, device, scheduleUpcoming}) {
  const highlightTimeoutIds = new Set();
  let observedState = store.getState();

  function showNotification(notification, state) {
    const id = getRouteKey(notification.route);
    const isInView =
      device.lifecycle.isForeground() && id === getRouteKey(selectActiveRoute(state));
    if (!isInView && selectNotificationPreferences(state)[notification.category]) {
      device.notifications
        .showNotification({...notification, id})
        .catch(error => console.warn(`Notification ${id} was not shown: ${error.message}`));
    }
  }

  function highlightMoments(moments, revision) {
    const highlight = {momentIds: moments.map(moment => moment.id), revision};
    const timeoutId = setTimeout(() => {
      highlightTimeoutIds.delete(timeoutId);
      store.dispatch(removeHighlights(highlight));
    }, HIGHLIGHT_DURATION_MS);
    highlightTimeoutIds.add(timeoutId);
    store.dispatch(addHighlights(highlight));
  }

  function reportEditsByOthers(previous, current, {event, membersById}) {
    const previousById = indexById(previous.moments);
    const editedMoments = current.moments.filter(
      moment =>
        moment.updatedBy !== event.memberId &&
        moment.updatedAt !== previousById[moment.id]?.updatedAt,
    );
    if (editedMoments.length === 0) {
      return;
    }
    highlightMoments(editedMoments, current.revision);

    const activeParams = selectActiveRoute(store.getState())?.params;
    const overwritten = editedMoments.find(
      ({id}) => id === activeParams?.momentId || previousById[id]?.updatedBy === event.memberId,
    );
    if (overwritten && activeParams?.eventId === event.id) {
      device.showToast({
        title: `Changed by ${membersById[overwritten.updatedBy]?.displayName ?? 'another organizer'}`,
        text: overwritten.title,
      });
    }
  }

  function reportEventChanges(previousState, state, event) {
    for (const [slice, detectNotifications] of Object.entries(DETECTORS_BY_SLICE)) {
      const previous = previousState[slice][event.id];
      const current = state[slice][event.id];
      // The first load of a resource is not a change.
      if (previous && current && previous !== current) {
        const formatter = createTimeFormatter(event.timeZone, device.locale.uses24HourClock());
        const context = {event, formatter, membersById: selectMembersById(state, event.id)};
        detectNotifications(previous, current, context).forEach(notification =>
          showNotification(notification, state),
        );
        if (slice === 'timeline') {
          reportEditsByOthers(previous, current, context);
        }
      }
    }
  }

  const unsubscribe = store.subscribe(() => {
    const previousState = observedState;
    const state = store.getState();
    observedState = state;

    selectConfirmedEvents(state).forEach(event => reportEventChanges(previousState, state, event));
    if (
      UPCOMING_INPUT_SELECTORS.some(
        selectInput => selectInput(previousState) !== selectInput(state),
      )
    ) {
      scheduleUpcoming();
    }
  });

  return () => {
    unsubscribe();
    highlightTimeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
  };
}
