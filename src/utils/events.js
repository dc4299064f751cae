import {DAY_MS} from './time';

/** Load-out can start a day after the event and last another day. */
const LOAD_OUT_PERIOD_MS = 2 * DAY_MS;

export const EVENT_STATUSES = {
  draft: {label: 'Draft', icon: 'create-outline', tone: 'neutral'},
  active: {label: 'Active', icon: 'radio-button-on', tone: 'success'},
  completed: {label: 'Completed', icon: 'checkmark-done', tone: 'neutral'},
  cancelled: {label: 'Cancelled', icon: 'close-circle', tone: 'error'},
};

/** Returns whether `event` is synchronized without being opened. */
export function isCurrentEvent(event, now) {
  return now < Date.parse(event.endsAt) + LOAD_OUT_PERIOD_MS;
}
