import {createTestDevice} from '../../../__tests__/support/testDevice';
import {ApiError, createNetworkError} from '../../utils/errors';
import {createStore} from '../createStore';
import {addWrites} from '../writeQueueSlice';
import {createWriteProcessor} from './writeProcessor';

const answerWrite = {
  id: 'answer',
  type: 'setAnswer',
  description: 'Answer to “Meals”',
  eventId: 'e',
  questionId: 'q',
  value: '4',
};
const uploadWrite = {
  id: 'upload',
  type: 'submitDocument',
  eventId: 'e',
  submissionId: 's',
  file: {id: 'f', name: 'coi.pdf'},
};

function createProcessor(writes) {
  const device = createTestDevice();
  const store = createStore({device});
  const {signal} = new AbortController();
  const http = {post: jest.fn(), put: jest.fn(), defaults: {signal}};
  const synchronizer = {refreshResources: jest.fn()};
  store.dispatch(addWrites(writes));
  const {flushQueue} = createWriteProcessor({
    store,
    device,
    http,
    synchronizer,
    signal,
    persistence: {saveState: jest.fn()},
  });
  return {
    flushQueue,
    http,
    device,
    listQueuedIds: () => store.getState().writeQueue.map(write => write.id),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([0, 401, 408, 429, 500, 503])(
  'status %i keeps the write and blocks those behind it',
  async status => {
    const {flushQueue, http, listQueuedIds} = createProcessor([
      answerWrite,
      {...answerWrite, id: 'next'},
    ]);
    http.put.mockRejectedValueOnce(new ApiError(status, {}));

    await flushQueue();

    expect(listQueuedIds()).toEqual(['answer', 'next']);
  },
);

test.each([403, 404, 409, 413, 422])('status %i drops the write with a toast', async status => {
  const {flushQueue, http, device, listQueuedIds} = createProcessor([answerWrite]);
  http.put.mockRejectedValueOnce(new ApiError(status, {code: 'forbidden'}));

  await flushQueue();

  expect(listQueuedIds()).toEqual([]);
  expect(device.showToast).toHaveBeenCalledWith({
    title: 'Not saved: Answer to “Meals”',
    text: 'You don’t have permission to do that.',
  });
});

test('retries continue without a limit under one idempotency key', async () => {
  const {flushQueue, http} = createProcessor([answerWrite]);
  http.put.mockRejectedValue(createNetworkError('timeout'));

  await flushQueue();
  await jest.advanceTimersByTimeAsync(30 * 60_000);

  const keys = http.put.mock.calls.map(([, , {headers}]) => headers['Idempotency-Key']);
  expect(keys.length).toBeGreaterThan(60);
  expect(new Set(keys)).toEqual(new Set(['answer']));
});

test('a failed upload blocks only the writes to its own submission', async () => {
  const relatedWrite = {...uploadWrite, id: 'related', file: undefined, fileKey: 'k'};
  const {flushQueue, http, listQueuedIds} = createProcessor([
    uploadWrite,
    relatedWrite,
    answerWrite,
  ]);
  http.post.mockRejectedValue(createNetworkError('timeout'));

  await flushQueue();

  expect(listQueuedIds()).toEqual(['upload', 'related']);
});

test('a retry does not upload a stored file again', async () => {
  const {flushQueue, http, listQueuedIds} = createProcessor([uploadWrite]);
  http.post.mockResolvedValue({fileKey: 'k'});
  http.put.mockRejectedValueOnce(createNetworkError('timeout'));

  await flushQueue();
  await flushQueue();

  expect(listQueuedIds()).toEqual([]);
  expect(http.post).toHaveBeenCalledTimes(1);
});
