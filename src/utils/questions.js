/** The questions of every new event, by key. `venueLabel` says what the venue answers. */
export const STANDARD_QUESTIONS = {
  load_in: {icon: 'enter-outline', venueLabel: 'Load-in dock'},
  parking: {icon: 'car-outline', venueLabel: 'Parking location'},
  wifi: {icon: 'wifi-outline', venueLabel: 'Wi-Fi network and password'},
  meals: {icon: 'restaurant-outline', venueLabel: 'Where and when meals are served'},
};

export function getQuestionIcon({key}) {
  return STANDARD_QUESTIONS[key]?.icon ?? 'help-circle-outline';
}
