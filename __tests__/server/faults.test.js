import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {ApiClient, MemberClient, createFileForm} from '../../dev/stack/apiClient.mjs';
import {waitUntil} from '../../dev/stack/network.mjs';
import {createStore} from '../../src/store/createStore';
import {closeConnection, requestSignInCode, signIn} from '../../src/store/sessionActions';
import {startWriters} from '../support/durableWriter';
import {
  VALID_EXPIRY,
  buildMoment,
  connectSocket,
  createCoiRequest,
  createEmailAddress,
  createEvent,
  createEventWithVendor,
  createMoment,
  createPdfFile,
  registerCleanup,
  stack,
  startProxy,
} from '../support/fixtures';
import {createTestDevice} from '../support/testDevice';

const MB = 1024 * 1024;

async function startAppStore({account: {user}}) {
  const store = createStore({device: createTestDevice(), apiUrl: stack.apiUrl});
  await store.dispatch(requestSignInCode(user.email));
  await store.dispatch(signIn(user.email, await stack.inbox.takeSignInCode(user.email)));
  return store;
}

async function expectAllDelivered(invitedEmails) {
  const isDelivered = email => stack.inbox.listEmails(email, /invited/).length > 0;
  await expect(waitUntil(() => invitedEmails.every(isDelivered), 60_000)).resolves.toBe(true);
}

describe('after the server is killed 20 times under concurrent writes', () => {
  const file = createPdfFile(2 * MB);
  let planner, writers, store;

  beforeAll(async () => {
    const members = await createEventWithVendor();
    const {vendor} = members;
    planner = members.planner;
    store = await startAppStore(vendor);
    writers = startWriters(planner);

    const submitFile = async request =>
      vendor.submitDocument(request.id, {
        fileKey: await vendor.uploadFile(file.bytes, file.name),
        expiresOn: VALID_EXPIRY,
      });
    for (let killCount = 0; killCount < 20; killCount++) {
      const request = await waitUntil(() =>
        createCoiRequest(planner, {appliesToAllVendors: false, vendorIds: [vendor.id]}).catch(
          () => null,
        ),
      );
      const upload = waitUntil(() => submitFile(request).catch(() => null));
      await writers.waitForProgress();
      await stack.restartServer();
      await upload;
    }
    await writers.stop();
  });
  afterAll(() => store.dispatch(closeConnection()));

  test('every acknowledged write is stored exactly once', async () => {
    const {revision, moments} = await planner.get('/moments');

    expect(moments.map(moment => moment.id).sort()).toEqual(writers.momentIds.sort());
    expect(revision).toBe(moments.length);
  });

  test('every acknowledged email is delivered', () => expectAllDelivered(writers.invitedEmails));

  test('no submission points at a partial file', async () => {
    const getDownloadSize = async ({fileKey}) =>
      (await (await planner.account.sendRequest('GET', `/files/${fileKey}`)).blob()).size;

    expect(await Promise.all((await planner.get('/submissions')).map(getDownloadSize))).toEqual(
      Array(20).fill(2 * MB),
    );
  });

  test('a client converges unaided', async () => {
    const timeline = await planner.get('/moments');
    const getCachedTimeline = () => store.getState().timeline[planner.event.id];

    await waitUntil(() => getCachedTimeline()?.revision === timeline.revision, 60_000);

    expect(getCachedTimeline()).toEqual(timeline);
  });
});

test('an SMTP restart under load loses no email', async () => {
  const writers = startWriters(await createEvent());
  await writers.waitForProgress();

  await stack.stopSmtp();
  await writers.waitForProgress();
  await stack.startSmtp();

  await writers.stop();
  await expectAllDelivered(writers.invitedEmails);
});

test('50 concurrent writers on one event all succeed', async () => {
  const {planner, vendor} = await createEventWithVendor();
  const moment = await createMoment(planner, {taggedVendorIds: [vendor.id]});
  const writeFunctions = [
    () => planner.patch(`/moments/${moment.id}`, {title: 'Vows'}),
    () => vendor.put(`/moments/${moment.id}/confirmation`, moment),
    () => planner.create('/members', {email: createEmailAddress(), role: 'vendor'}),
    () => createCoiRequest(planner),
    () => vendor.sendMessage({recipientMemberId: planner.id, text: 'Hello'}),
  ];

  const results = await Promise.allSettled(
    Array.from({length: 50}, (_, index) => writeFunctions[index % writeFunctions.length]()),
  );

  expect(results.filter(result => result.status === 'rejected')).toEqual([]);
});

test('200 clients that connect at once all receive the next edit', async () => {
  const planner = await createEvent();
  const sockets = await Promise.all(Array.from({length: 200}, () => connectSocket(planner)));

  await createMoment(planner);

  await expect(
    waitUntil(() => sockets.every(socket => socket.received.length === 1)),
  ).resolves.toBe(true);
});

test('a client that stops reading is disconnected while the others receive everything', async () => {
  const EDIT_COUNT = 300;
  const planner = await createEvent();
  const moments = Array.from({length: 40}, () => buildMoment({note: 'x'.repeat(2000)}));
  await planner.post('/moments/batch', {moments});
  const proxy = await startProxy();
  const stalledSocket = await connectSocket(
    new MemberClient(new ApiClient(proxy.url, planner.token), planner.event),
  );
  const activeSocket = await connectSocket(planner);
  proxy.connections.forEach(({upstream}) => upstream.pause());

  for (let sortKey = 0; sortKey < EDIT_COUNT; sortKey++) {
    await planner.patch('/moments', {moments: moments.map(({id}) => ({id, sortKey}))});
  }
  proxy.connections.forEach(({upstream}) => upstream.resume());

  await waitUntil(() => stalledSocket.disconnected);
  expect(activeSocket.received).toHaveLength(EDIT_COUNT);
});

test('a full upload disk gives a clear error and leaves no partial file', async () => {
  const planner = await createEvent();
  // A file size limit makes writes fail as a full disk does, without needing privileges.
  await stack.restartServer({
    launcher: ['sh', '-c', 'trap "" XFSZ; ulimit -f 1024; exec "$@"', 'sh'],
  });
  registerCleanup(() => stack.restartServer());

  const response = await planner.account.sendRequest(
    'POST',
    '/files',
    createFileForm(createPdfFile(2 * MB).bytes, 'coi.pdf'),
  );

  expect([response.status, (await response.json()).code]).toEqual([507, 'storage_full']);
  expect(readdirSync(join(stack.variables.UPLOAD_DIRECTORY, 'tmp'))).toEqual([]);
});
