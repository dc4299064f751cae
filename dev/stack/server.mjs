import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';
import {SetupError, environment} from './environment.mjs';
import {waitUntil} from './network.mjs';

/** Runs Cargo in `server/`. */
export function runCargo(args, variables = {}) {
  const {error, status} = spawnSync('cargo', args, {
    cwd: 'server',
    stdio: 'inherit',
    env: {...environment, ...variables},
  });
  if (error) {
    throw new SetupError(`Cannot run cargo (${error.code}): install Rust.`);
  }
  if (status !== 0) {
    throw new SetupError(`cargo ${args.join(' ')} exited with status ${status}.`);
  }
}

export function getServerBinaryPath(profile = 'debug') {
  return resolve('server', environment.CARGO_TARGET_DIR ?? 'target', profile, 'muster-server');
}

/**
 * Starts `muster-server serve` with the environment `variables` and resolves once it listens.
 * `launcher` is a command prefix, such as one that sets a resource limit.
 */
export async function startServer(variables, {profile, launcher = []} = {}) {
  const [command, ...args] = [...launcher, getServerBinaryPath(profile), 'serve'];
  const child = spawn(command, args, {
    env: {PATH: environment.PATH, ...variables},
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'close');
  const killChild = () => child.kill();
  process.on('exit', killChild);

  let log = '';
  child.stderr.on('data', chunk => (log += chunk));
  await waitUntil(() => log.includes('listening on') || child.exitCode !== null);
  if (child.exitCode !== null) {
    await exit;
    throw new SetupError(log.trim());
  }

  /** Resolves with the exit code. */
  async function stop(signal = 'SIGKILL') {
    process.off('exit', killChild);
    child.kill(signal);
    return (await exit)[0];
  }
  return {child, stop, getLog: () => log};
}
