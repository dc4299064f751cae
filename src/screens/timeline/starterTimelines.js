import {v7 as generateUuid} from 'uuid';
import {addMinutes} from '../../utils/time';

/** A moment is `[phase, minutes from the event's start, duration in minutes, title]`. */
export const STARTER_TIMELINES = {
  wedding: {
    label: 'Wedding',
    icon: 'heart-outline',
    moments: [
      ['load_in', -360, 90, 'Rentals delivery'],
      ['load_in', -240, 120, 'Florals and décor'],
      ['load_in', -180, 90, 'Catering load-in'],
      ['load_in', -120, 60, 'Sound check'],
      ['event', -30, 30, 'Guests arrive'],
      ['event', 0, 30, 'Ceremony'],
      ['event', 30, 60, 'Cocktail hour'],
      ['event', 90, 15, 'Entrance and first dance'],
      ['event', 105, 75, 'Dinner'],
      ['event', 180, 20, 'Toasts'],
      ['event', 200, 10, 'Cake cutting'],
      ['event', 210, 135, 'Dancing'],
      ['event', 345, 15, 'Send-off'],
      ['load_out', 360, 90, 'Strike and load-out'],
    ],
  },
  conference: {
    label: 'Conference',
    icon: 'mic-outline',
    moments: [
      ['load_in', -180, 90, 'Stage and AV set-up'],
      ['load_in', -90, 30, 'Speaker sound check'],
      ['event', -60, 60, 'Registration and coffee'],
      ['event', 0, 15, 'Welcome'],
      ['event', 15, 60, 'Keynote'],
      ['event', 75, 15, 'Break'],
      ['event', 90, 90, 'Morning sessions'],
      ['event', 180, 60, 'Lunch'],
      ['event', 240, 150, 'Afternoon sessions'],
      ['event', 390, 30, 'Closing remarks'],
      ['event', 420, 60, 'Networking reception'],
      ['load_out', 480, 90, 'Strike and load-out'],
    ],
  },
  gala: {
    label: 'Gala',
    icon: 'wine-outline',
    moments: [
      ['load_in', -360, 120, 'Staging and lighting'],
      ['load_in', -240, 120, 'Tables and florals'],
      ['load_in', -120, 60, 'Program rehearsal'],
      ['load_in', -30, 15, 'Staff briefing'],
      ['event', 0, 60, 'Reception and silent auction'],
      ['event', 60, 15, 'Welcome'],
      ['event', 75, 60, 'Dinner'],
      ['event', 135, 30, 'Awards'],
      ['event', 165, 30, 'Live auction and appeal'],
      ['event', 195, 105, 'Dancing'],
      ['load_out', 300, 120, 'Strike and load-out'],
    ],
  },
};

export function buildStarterMoments(starter, event) {
  return starter.moments.map(([phase, offsetMin, durationMin, title]) => ({
    id: generateUuid(),
    phase,
    startsAt: addMinutes(event.startsAt, offsetMin),
    durationMin,
    title,
  }));
}
