/** The notifications that the system fires before a vendor's moments, even with the app closed. */
import {createSerialTask} from '../../utils/async';
import {isDeepEqual, sortBy} from '../../utils/collections';
import {getStartMs, isTagged} from '../../utils/moments';
import {MINUTE_MS} from '../../utils/time';
import {createTimeFormatter} from '../../utils/timeFormat';
import {selectConfirmedEvents, selectLastSyncedAt} from '../eventsSlice';
import {selectNotificationPreferences} from '../settingsSlice';
import {selectMoments} from '../timelineSlice';

const LEAD_TIME_MS = 15 * MINUTE_MS;
/** Android keeps at most 50 scheduled notifications, and iOS 64. */
const MAX_SCHEDULED_COUNT = 48;

function listUpcomingNotifications(state, now, uses24HourClock) {
  if (!selectNotificationPreferences(state).upcoming) {
    return [];
  }
  const syncedAt = selectLastSyncedAt(state) ?? now;

  const notifications = selectConfirmedEvents(state)
    .filter(event => event.role === 'vendor' && event.status === 'active')
    .flatMap(event => {
      const formatter = createTimeFormatter(event.timeZone, uses24HourClock);
      return (selectMoments(state, event.id) ?? [])
        .filter(
          moment => isTagged(moment, event.memberId) && getStartMs(moment) - LEAD_TIME_MS > now,
        )
        .map(moment => ({
          id: moment.id,
          category: 'upcoming',
          firesAt: getStartMs(moment) - LEAD_TIME_MS,
          title: `${moment.title} at ${formatter.formatTime(moment.startsAt)}`,
          body: `${event.name}. Timeline as of ${formatter.formatRelativeTo(syncedAt, moment.startsAt)}; open Muster to check for changes.`,
          route: {name: 'Timeline', params: {eventId: event.id}},
        }));
    });
  return sortBy(notifications, notification => notification.firesAt).slice(0, MAX_SCHEDULED_COUNT);
}

/** Returns a function that makes the device's scheduled notifications match the store. */
export function createUpcomingScheduler(store, device) {
  let appliedSchedule = null;

  const task = createSerialTask(async () => {
    // A permission that was granted since the last run needs the same notifications again.
    const permissions = await device.notifications.getPermissions();
    const notifications = listUpcomingNotifications(
      store.getState(),
      Date.now(),
      device.locale.uses24HourClock(),
    );
    const schedule = {permissions, notifications};
    if (!isDeepEqual(schedule, appliedSchedule)) {
      await device.notifications.replaceScheduledNotifications(notifications);
      appliedSchedule = schedule;
    }
  });
  return () =>
    task.run().catch(error => console.warn(`Notifications were not scheduled: ${error.message}`));
}
