import {createSerialTask, runWithIdleTimeout} from './async';

test('calls during a run share one following run', async () => {
  let runCount = 0;
  const {run} = createSerialTask(async () => ++runCount);

  expect(await Promise.all([run(), run(), run()])).toEqual([1, 2, 2]);
});

test('a failed run does not fail the following one', async () => {
  const {run} = createSerialTask(jest.fn().mockRejectedValueOnce(new Error('first run')));

  expect(await Promise.allSettled([run(), run()])).toMatchObject([
    {status: 'rejected'},
    {status: 'fulfilled'},
  ]);
});

test('a transfer times out only after a period without progress', async () => {
  jest.useFakeTimers();

  await runWithIdleTimeout(1000, new AbortController().signal, (signal, reportProgress) => {
    jest.advanceTimersByTime(900);
    reportProgress();
    jest.advanceTimersByTime(900);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(100);
    expect(signal.aborted).toBe(true);
  });

  jest.useRealTimers();
});
