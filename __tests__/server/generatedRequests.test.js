/** Builds a valid request for each operation in `openapi.json` and corrupts one value at a time. */
import {randomUUID} from 'node:crypto';
import document from '../../server/openapi.json';
import {
  VALID_EXPIRY,
  createCoiRequest,
  createEmailAddress,
  createEventWithVendor,
  createMoment,
  createPdfFile,
  getInstant,
  submitCoi,
} from '../support/fixtures';

const UNUSUAL_VALUES = [
  null,
  true,
  -1,
  0,
  1.5,
  2 ** 31,
  1.7e308,
  [],
  [null],
  {},
  '',
  ' ',
  '\0',
  '\ud800',
  '\u202e😀e\u0301',
  "'; DROP TABLE users; --",
  '😀'.repeat(120),
  '😀'.repeat(2000),
  'x'.repeat(70_000),
  '00000000-0000-0000-0000-000000000000',
  '0000-01-01T00:00:00Z',
  '2000-01-01T00:00:00Z',
  '2199-12-31T23:59:60Z',
  '+262142-12-31T23:59:59Z',
  '9999-12-31',
  'Pacific/Kiritimati',
  'İ'.repeat(60) + '@example.com',
];

const OPERATIONS = Object.entries(document.paths).flatMap(([path, item]) =>
  Object.entries(item).map(([method, operation]) => [method.toUpperCase(), path, operation]),
);

async function createFixture() {
  const {planner, vendor} = await createEventWithVendor();
  const submission = await submitCoi(vendor, await createCoiRequest(planner));
  const ids = {
    eventId: planner.event.id,
    memberId: (await planner.create('/members', {email: createEmailAddress(), role: 'vendor'})).id,
    momentId: (await createMoment(planner, {taggedVendorIds: [vendor.id]})).id,
    requestId: submission.requestId,
    submissionId: submission.id,
    fileKey: submission.fileKey,
    formFileKey: await planner.uploadFile(createPdfFile().bytes, 'form.pdf'),
    questionId: (await planner.get('/questions'))[0].id,
    briefId: (await planner.post('/briefs'))[0].id,
    conversationId: (await planner.get('/conversations'))[0].id,
  };
  const valuesByName = {
    ...ids,
    vendorIds: [vendor.id],
    taggedVendorIds: [vendor.id],
    briefIds: [ids.briefId],
    endsAt: getInstant('23:00'),
    timeZone: 'America/Denver',
    trade: 'av',
  };
  return {accounts: [planner.account, vendor.account], valuesByName};
}

function buildValidValue(schema, valuesByName) {
  if (schema.$ref) {
    return buildValidValue(document.components.schemas[schema.$ref.split('/').pop()], valuesByName);
  }
  if (schema.oneOf) {
    return buildValidValue(
      schema.oneOf.find(variant => variant.type !== 'null'),
      valuesByName,
    );
  }

  const buildProperty = ([name, property]) => [
    name,
    valuesByName[name] ?? buildValidValue(property, valuesByName),
  ];
  const stringsByFormat = {
    uuid: randomUUID(),
    email: createEmailAddress(),
    date: VALID_EXPIRY,
    'date-time': getInstant('18:00'),
  };
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(Object.entries(schema.properties ?? {}).map(buildProperty));
    case 'array':
      return [buildValidValue(schema.items, valuesByName)];
    case 'string':
      return schema.enum?.[0] ?? stringsByFormat[schema.format] ?? '1';
    case 'boolean':
      return false;
    default:
      return 1;
  }
}

/** Lists the key path of `value` and of everything nested in it. */
function listKeyPaths(value) {
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) => listKeyPaths(child).map(keyPath => [key, ...keyPath])),
  ];
}

function replaceAtKeyPath(value, [key, ...remainingKeys], replacement) {
  return key === undefined
    ? replacement
    : Object.assign(Array.isArray(value) ? [] : {}, value, {
        [key]: replaceAtKeyPath(value[key], remainingKeys, replacement),
      });
}

function buildUrl(path, parameters) {
  const encodeValue = value => encodeURIComponent(String(value).slice(0, 200).toWellFormed());
  const query = Object.entries(parameters)
    .filter(([name]) => !path.includes(`{${name}}`))
    .map(([name, value]) => `${name}=${encodeValue(value)}`);
  return `${path.replace(/{(\w+)}/g, (_, name) => encodeValue(parameters[name]))}?${query.join('&')}`;
}

test.each(OPERATIONS)('%s %s never responds with 5xx', async (method, path, operation) => {
  const {accounts, valuesByName} = await createFixture();
  const bodySchema =
    operation.requestBody?.content['application/json']?.schema ?? operation.requestBody;
  const parameterNames = (operation.parameters ?? [])
    .filter(parameter => parameter.in !== 'header')
    .map(parameter => parameter.name);
  const buildRequest = () => ({
    ...Object.fromEntries(parameterNames.map(name => [name, valuesByName[name] ?? 1])),
    // A POST creates rows with new ids; the other methods refer to an existing moment.
    ...(bodySchema && {
      body: buildValidValue(bodySchema, {
        ...valuesByName,
        id: method === 'POST' ? undefined : valuesByName.momentId,
      }),
    }),
  });
  const corruptedRequests = listKeyPaths(buildRequest())
    .slice(1)
    .flatMap(keyPath =>
      UNUSUAL_VALUES.map(value => replaceAtKeyPath(buildRequest(), keyPath, value)),
    );

  const failures = [];
  for (const {body, ...parameters} of [...corruptedRequests, buildRequest()]) {
    for (const account of accounts) {
      const response = await account.sendRequest(method, buildUrl(path, parameters), body);
      await response.arrayBuffer();
      if (response.status >= 500) {
        failures.push(JSON.stringify({parameters, body}).slice(0, 600));
      }
    }
  }

  expect(failures).toEqual([]);
});
