import {createTestDevice} from '../../__tests__/support/testDevice';
import {createStore} from './createStore';
import {createPersistence} from './persistence';
import {setUser} from './sessionSlice';
import {enqueueWrites} from './writeActions';

function loadEntries(entries) {
  const {storage} = createTestDevice();
  Object.entries(entries).forEach(([key, value]) => storage.entries.set(key, value));
  return createPersistence(null, storage).loadState();
}

test('format v1 loads into the slices', async () => {
  const state = await loadEntries({
    'v1/writeQueue': '[{"id":"w"}]',
    'v1/timeline/e': '{"revision":3,"moments":[]}',
  });

  expect(state).toEqual({writeQueue: [{id: 'w'}], timeline: {e: {revision: 3, moments: []}}});
});

test('a corrupt cache entry does not affect the write queue', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await loadEntries({'v1/writeQueue': '[{"id":"w"}]', 'v1/timeline/e': '{'})).toEqual({
    writeQueue: [{id: 'w'}],
  });
});

test('a write that cannot be stored is reported and not queued', async () => {
  const device = createTestDevice();
  const store = createStore({device});
  store.dispatch(setUser({id: 'u'}));
  device.storage.setItem.mockRejectedValue(new Error('disk full'));

  await expect(store.dispatch(enqueueWrites({type: 'setAnswer'}))).rejects.toThrow('disk full');

  expect(store.getState().writeQueue).toEqual([]);
});
