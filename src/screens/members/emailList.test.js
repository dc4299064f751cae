import {parseEmailList} from './emailList';

test.each([
  ['"Lee, Ann" <Ann@Example.com>; Bob <bob@example.com>'],
  ['Bloom\tann@example.com\r\nBand\tbob@example.com\r\n'],
  ['Please add ann@example.com, mailto:bob@example.com and ann@example.com.'],
])('%j holds two addresses', text => {
  expect(parseEmailList(text)).toEqual({
    emails: ['ann@example.com', 'bob@example.com'],
    invalidEntries: [],
  });
});

test('a mistyped address is reported', () => {
  expect(parseEmailList('ann@example.com bob@example').invalidEntries).toEqual(['bob@example']);
});
