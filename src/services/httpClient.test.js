import {createHttpClient} from './httpClient';

test('the page of a captive portal is a network error, not a saved write', async () => {
  const adapter = async config => ({
    status: 200,
    data: '<html>Accept the terms</html>',
    headers: {},
    config,
  });

  await expect(createHttpClient({}).put('/answer', {}, {adapter})).rejects.toMatchObject({
    code: 'network',
  });
});

test('a 4xx response that is not the server’s is a network error, not a refusal', async () => {
  const adapter = () => Promise.reject({response: {status: 403, data: '<html>Blocked</html>'}});

  await expect(createHttpClient({}).put('/answer', {}, {adapter})).rejects.toMatchObject({
    code: 'network',
  });
});
