import {createIntegerSchema, createTextSchema, parseInteger} from './validation';

test.each([
  ['$1,000,000', 1_000_000],
  ['2.000.000', 2_000_000],
  [' 45 ', 45],
  ['', null],
  ['1.5', NaN],
  ['1M', NaN],
])('parseInteger(%j) is %s', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test('a title’s length counts code points', () => {
  expect(
    [120, 121].map(count => createTextSchema('Title').isValidSync('😀'.repeat(count))),
  ).toEqual([true, false]);
});

test('a duration has the server’s bounds', () => {
  expect(
    ['0', '1440', '1441', 'x'].map(text => createIntegerSchema('DurationMin').isValidSync(text)),
  ).toEqual([true, true, false, false]);
});
