/** Counts the statements on the wire to MySQL, for a small and a large event. */
import {randomUUID} from 'node:crypto';
import {runQuery} from '../../dev/stack/database.mjs';
import {
  buildMoment,
  createCoiRequest,
  createEmailAddress,
  createEvent,
  getInstant,
  stack,
} from '../support/fixtures';
import {TcpProxy} from '../support/TcpProxy';

const COM_STMT_EXECUTE = 0x17;
const SAMPLE_COUNT = 5;

let proxy, smallEvent, largeEvent;

async function createSizedEvent(vendorCount, momentCount) {
  const planner = await createEvent();
  await createCoiRequest(planner);
  const members = Array.from({length: vendorCount}, () => ({
    id: randomUUID(),
    email: createEmailAddress(),
    role: 'vendor',
  }));
  await planner.post('/members/batch', {members});
  const moments = Array.from({length: momentCount}, (_, index) =>
    buildMoment({taggedVendorIds: [members[index % vendorCount].id]}),
  );
  await planner.post('/moments/batch', {moments});
  await planner.post('/briefs');
  return {planner, moves: moments.map(({id}) => ({id, startsAt: getInstant('19:00')}))};
}

/** Takes the minimum of several samples, because the email workers also poll the database. */
async function countStatements(sendRequest) {
  const counts = [];
  while (counts.length < SAMPLE_COUNT) {
    const filterRequest = jest.spyOn(proxy, 'filterRequest');
    await sendRequest();
    counts.push(
      filterRequest.mock.calls.filter(
        ([packet]) => packet[3] === 0 && packet[4] === COM_STMT_EXECUTE,
      ).length,
    );
    filterRequest.mockRestore();
  }
  return Math.min(...counts);
}

beforeAll(async () => {
  proxy = await new TcpProxy().start(stack.databaseUrl);
  await stack.restartServer({variables: {DATABASE_URL: proxy.url}});
  smallEvent = await createSizedEvent(2, 4);
  largeEvent = await createSizedEvent(200, 1000);
  await runQuery(stack.databaseUrl, 'DELETE FROM email_outbox');
});
afterAll(() => proxy.stop());

test.each([
  ['generating all briefs', ({planner}) => planner.post('/briefs')],
  ['moving all moments', ({planner, moves}) => planner.patch('/moments', {moments: moves})],
  ...[
    '',
    '/members',
    '/document-requests',
    '/submissions',
    '/briefs',
    '/conversations',
    '/moment-changes',
  ].map(path => [`GET …${path}`, ({planner}) => planner.get(path)]),
])(
  '%s takes as many statements for 200 vendors and 1,000 moments as for 2 and 4',
  async (_, sendRequest) => {
    const smallCount = await countStatements(() => sendRequest(smallEvent));

    expect(smallCount).toBeGreaterThan(0);
    expect(await countStatements(() => sendRequest(largeEvent))).toBe(smallCount);
  },
);
