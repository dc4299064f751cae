import {summarizeQuestion} from './answers';

const vendors = ['a', 'b', 'c'].map(id => ({id, trade: 'av'}));

function summarizeValues(answerType, values) {
  const answers = values.map((value, index) => ({
    questionId: 'q',
    vendorId: vendors[index].id,
    value,
  }));
  return summarizeQuestion({id: 'q', trade: 'all', answerType}, vendors, [
    ...answers,
    {questionId: 'q', vendorId: 'venue', value: '9'},
  ]);
}

test('numbers add up without the venue answer', () => {
  expect(summarizeValues('number', ['4', '3']).total).toBe(7);
});

test('0 is an answer', () => {
  expect(summarizeValues('number', ['4', '0']).unansweredVendors).toEqual([vendors[2]]);
});

test('windows are ordered, and only intersecting ones overlap', () => {
  expect(
    summarizeValues('timeRange', ['23:00-01:00', '00:30-02:00', '02:00-03:00']).responses,
  ).toMatchObject([
    {value: '00:30-02:00', hasOverlap: true},
    {value: '02:00-03:00', hasOverlap: false},
    {value: '23:00-01:00', hasOverlap: true},
  ]);
});
