import {suggestTimeZone} from './timeZoneSuggestion';

test.each([
  ['1200 Main St, Napa, CA 94559', 'America/Los_Angeles'],
  ['12 Congress St, Portland, ME', 'America/New_York'],
  ['Scottsdale, Arizona', 'America/Phoenix'],
  ['Hauptstraße 5, München, Germany', 'Europe/Berlin'],
  ['Marienplatz 1, 80331 München, Deutschland', 'Europe/Berlin'],
  ['500 sw 5th ave, portland, or', 'America/Los_Angeles'],
  ['1 Civic Center Plaza El Paso TX 79901 USA', 'America/Denver'],
  ['10001 Research Blvd, Austin, TX', 'America/Chicago'],
  ['1600 Pennsylvania Ave NW, Washington, D.C.', 'America/New_York'],
  ['Santa Fe, New Mexico', 'America/Denver'],
  ['Savannah, Georgia', 'America/New_York'],
  ['Paris, Texas', 'America/Chicago'],
  ['Blvd. Kukulcan 12, Cancún, Mexico', 'America/Cancun'],
  ['999 Canada Pl, Vancouver, BC V6C 3T4', 'America/Vancouver'],
  ['21 Mounts Bay Rd, Perth WA 6000', 'Australia/Perth'],
  ['10 Downing St, London SW1A 2AA', 'Europe/London'],
  ['12 Oak Ct', undefined],
  ['The old barn', undefined],
  ['', undefined],
])('%j suggests %s', (address, expected) => {
  expect(suggestTimeZone(address)).toBe(expected);
});
