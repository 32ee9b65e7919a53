import {createApiClient} from '../../src/api/apiClient';

const ITEM = {
  id: 'item-1',
  kind: 'deleteCustomer',
  createdAt: '2027-01-08T09:41:00.000Z',
  payload: {customerId: 'customer-1'},
};

function sendItem(fetch, item = ITEM) {
  const api = createApiClient({baseUrl: 'https://amptap.example', fetch});
  return api.sendOutboxItem({token: 'token-1', item});
}

function createAcceptingFetch() {
  return jest.fn(async () => Response.json({id: 'item-1', changedRecords: {}}));
}

afterEach(() => jest.useRealTimers());

test('sends the token as a bearer header', async () => {
  const fetch = createAcceptingFetch();

  await sendItem(fetch);

  const [request] = fetch.mock.lastCall;
  expect(request.headers.get('Authorization')).toBe('Bearer token-1');
});

test("leaves an item's local fields out of the request", async () => {
  const fetch = createAcceptingFetch();

  await sendItem(fetch, {...ITEM, attempts: 2, status: 'queued'});

  const [request] = fetch.mock.lastCall;
  expect(await request.json()).toEqual(ITEM);
});

test('rejects with the code and field errors of a refusal', async () => {
  const body = {code: 'validation_failed', fieldErrors: {name: 'too short'}};

  await expect(
    sendItem(async () => Response.json(body, {status: 422})),
  ).rejects.toMatchObject({...body, isRetryable: false});
});

test.each([429, 500, 503])('treats status %i as retryable', async status => {
  await expect(
    sendItem(async () => Response.json({code: 'any_code'}, {status})),
  ).rejects.toMatchObject({isRetryable: true});
});

test.each([200, 401, 403, 404, 502])(
  'treats an HTML page with status %i as an unreachable server',
  async status => {
    await expect(
      sendItem(async () => new Response('<h1>Guest Wi-Fi</h1>', {status})),
    ).rejects.toMatchObject({code: 'unreachable', isUnauthorized: false});
  },
);

test("treats JSON that is not the API's as an unreachable server", async () => {
  await expect(
    sendItem(async () => Response.json({captive: true})),
  ).rejects.toMatchObject({code: 'unreachable'});
});

test('aborts a request after 15 s', async () => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  const fetchForever = ({signal}) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', reject));

  sendItem(fetchForever).catch(handleError);

  await jest.advanceTimersByTimeAsync(14999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError.mock.lastCall[0].code).toBe('unreachable');
});
