import {markChanges} from './briefStatus';

test('items are marked against the previous version', () => {
  const previous = [{id: 1}, {id: 2, title: 'Vows'}, {id: 3}];
  const current = [{id: 1}, {id: 2, title: 'Ceremony'}, {id: 4}];

  expect(markChanges(current, previous).map(({item, change}) => [item.id, change])).toEqual([
    [1, null],
    [2, 'Changed'],
    [4, 'New'],
    [3, 'Removed'],
  ]);
});

test('a first version has no marks', () => {
  expect(markChanges([{id: 1}], undefined)).toEqual([{item: {id: 1}, change: null}]);
});
