import {once} from 'node:events';
import {readdirSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {get} from 'node:https';
import {join} from 'node:path';
import {generate as generateCertificate} from 'selfsigned';
import {ApiClient, MemberClient} from '../../dev/stack/apiClient.mjs';
import {HOST} from '../../dev/stack/environment.mjs';
import {probePort, waitUntil} from '../../dev/stack/network.mjs';
import {
  connectSocket,
  createEmailAddress,
  createEvent,
  stack,
  startProxy,
} from '../support/fixtures';

afterEach(() => stack.restartServer());

describe('with a certificate', () => {
  async function restartWithTls() {
    const pems = generateCertificate([{name: 'commonName', value: HOST}], {
      keySize: 2048,
      algorithm: 'sha256',
      extensions: [{name: 'subjectAltName', altNames: [{type: 7, ip: HOST}]}],
    });
    const path = join(stack.variables.UPLOAD_DIRECTORY, 'test.pem');
    writeFileSync(path, pems.cert + pems.private);
    await stack.restartServer({variables: {TLS_CERTIFICATE_PATH: path, TLS_KEY_PATH: path}});
    return {ca: pems.cert, secureUrl: stack.apiUrl.replace('http', 'https')};
  }

  test('HTTPS works', async () => {
    const {ca, secureUrl} = await restartWithTls();

    const [response] = await once(get(`${secureUrl}/health`, {ca}), 'response');

    expect(response.resume().statusCode).toBe(200);
  });

  test('WSS works', async () => {
    const {token, event} = await createEvent();
    const {ca, secureUrl} = await restartWithTls();

    const socket = await connectSocket(new MemberClient(new ApiClient(secureUrl, token), event), {
      ca,
    });

    expect(socket.connected).toBe(true);
  });
});

test('SIGTERM finishes an upload in flight', async () => {
  const planner = await createEvent();
  const socket = await connectSocket(planner);
  const headers = {
    Authorization: `Bearer ${planner.token}`,
    'Content-Type': 'multipart/form-data; boundary=b',
  };
  const upload = request(`${stack.apiUrl}/files`, {method: 'POST', headers});
  upload.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4',
  );
  await waitUntil(() => readdirSync(join(stack.variables.UPLOAD_DIRECTORY, 'tmp')).length > 0);

  const exitCode = stack.server.stop('SIGTERM');
  await waitUntil(() => socket.disconnected);
  const [response] = await once(upload.end('\r\n--b--\r\n'), 'response');

  expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);
});

test('an unreachable database stops start-up with a message that names the variable', async () => {
  const variables = {DATABASE_URL: `mysql://root@${HOST}:${await probePort()}/muster`};

  await expect(stack.restartServer({variables})).rejects.toThrow(
    'cannot connect to the database at DATABASE_URL',
  );
});

test('the log of a failed vendor page request has the route but not the token', async () => {
  const email = createEmailAddress();
  await (await createEvent()).create('/members', {email, role: 'vendor'});
  const [link] = (await stack.inbox.takeEmail(email, /invited/)).text.match(/^http.*$/m);
  const databaseProxy = await startProxy(stack.databaseUrl);
  await stack.restartServer({variables: {DATABASE_URL: databaseProxy.url}});
  databaseProxy.setReachable(false);

  await fetch(link);

  await waitUntil(() => stack.server.getLog().includes('/v/{token}'));
  expect(stack.server.getLog()).not.toContain(link.split('/').pop());
});
