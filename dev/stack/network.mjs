import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {HOST} from './environment.mjs';

const POLL_INTERVAL_MS = 10;

/** Binds and releases `port`, or any free port for 0, and resolves with it. Rejects if it is in use. */
export async function probePort(port = 0) {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${timeoutMs} ms waiting for ${getValue}`);
}
