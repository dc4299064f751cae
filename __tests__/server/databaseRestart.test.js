import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir, userInfo} from 'node:os';
import {join} from 'node:path';
import {createDatabase} from '../../dev/stack/database.mjs';
import {HOST, environment} from '../../dev/stack/environment.mjs';
import {probePort, waitUntil} from '../../dev/stack/network.mjs';
import {startWriters} from '../support/durableWriter';
import {connectSocket, createEvent, registerCleanup, stack} from '../support/fixtures';

/** The server at `DATABASE_URL` is not this test's to restart, so it runs one of its own. */
async function createPrivateMysql() {
  const directory = mkdtempSync(join(tmpdir(), 'muster-mysql-'));
  const port = await probePort();
  const databaseUrl = `mysql://root@${HOST}:${port}/muster`;
  const args = ['--no-defaults', `--user=${userInfo().username}`, `--datadir=${directory}`];
  execFileSync(environment.MYSQLD_PATH, [...args, '--initialize-insecure'], {stdio: 'ignore'});

  let child;
  async function start() {
    const listenArgs = [
      `--bind-address=${HOST}`,
      `--port=${port}`,
      `--socket=${directory}/socket`,
      '--mysqlx=OFF',
    ];
    child = spawn(environment.MYSQLD_PATH, [...args, ...listenArgs], {stdio: 'ignore'});
    await waitUntil(() => createDatabase(databaseUrl).catch(() => false));
  }

  async function stop() {
    if (child.kill()) {
      await once(child, 'exit');
    }
  }

  registerCleanup(() => rmSync(directory, {recursive: true}));
  registerCleanup(stop);
  await start();
  return {databaseUrl, start, stop};
}

const testWithMysqld = environment.MYSQLD_PATH ? test : test.skip;

testWithMysqld(
  'the server responds with 503 during a MySQL restart and then recovers',
  async () => {
    const mysql = await createPrivateMysql();
    await stack.restartServer({variables: {DATABASE_URL: mysql.databaseUrl}});
    const planner = await createEvent();
    const writers = startWriters(planner);
    await writers.waitForProgress();

    await mysql.stop();
    await expect(connectSocket(planner)).rejects.toThrow('unavailable');
    await mysql.start();
    await writers.waitForProgress();
    await writers.stop();

    expect([...writers.statuses].filter(status => !(status < 300))).toEqual([503]);
    expect((await planner.get('/moments')).moments).toHaveLength(writers.momentIds.length);
    expect((await connectSocket(planner)).connected).toBe(true);
  },
);
