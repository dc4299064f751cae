import {splitLinks} from './links';

test.each([
  ['Call (707) 555-0121.', ['tel:7075550121']],
  ['Or +44 (0)20 7946 0958', ['tel:+442079460958']],
  ['Map at example.com/map, thanks', ['https://example.com/map']],
  ['Mail ann@example.com', ['mailto:ann@example.com']],
  ['On 2027-06-12 from 10:30-11:45, 120 guests', []],
  ['Open file://etc/hosts', []],
])('%j links to %j', (text, expected) => {
  expect(splitLinks(text).flatMap(segment => segment.url ?? [])).toEqual(expected);
});
