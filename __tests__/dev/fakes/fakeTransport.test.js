import {createFakeNetwork} from '../../../dev/fakes/fakeNetwork';
import {createFakeTransport} from '../../../dev/fakes/fakeTransport';

const ENDPOINT_URL = 'http://127.0.0.1/sync';

function setUpTransport() {
  const network = createFakeNetwork();
  const fetch = jest.fn(async () => Response.json({}));
  const WebSocket = jest.fn(() => ({close: jest.fn()}));
  const transport = createFakeTransport({network, fetch, WebSocket});
  return {network, fetch, transport};
}

test('sends nothing in airplane mode', async () => {
  const {network, fetch, transport} = setUpTransport();
  network.setConnected(false);

  await expect(transport.fetch(new Request(ENDPOINT_URL))).rejects.toThrow(
    TypeError,
  );

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['failing', 503, 'application/json'],
  ['captivePortal', 200, 'text/html'],
])(
  'in mode %s answers %i as %s',
  async (mode, expectedStatus, expectedType) => {
    const {transport} = setUpTransport();
    transport.setMode(mode);

    const response = await transport.fetch(new Request(ENDPOINT_URL));

    expect(response.status).toBe(expectedStatus);
    expect(response.headers.get('Content-Type')).toBe(expectedType);
  },
);

test('delivers a request whose response is lost', async () => {
  const {fetch, transport} = setUpTransport();
  transport.setMode('responseLost');

  await expect(transport.fetch(new Request(ENDPOINT_URL))).rejects.toThrow(
    TypeError,
  );

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('rejects a hanging request when it is aborted', async () => {
  const {transport} = setUpTransport();
  const controller = new AbortController();
  transport.setMode('hanging');
  const response = transport.fetch(
    new Request(ENDPOINT_URL, {signal: controller.signal}),
  );

  controller.abort();

  await expect(response).rejects.toMatchObject({name: 'AbortError'});
});

test('closes an open socket when airplane mode starts', () => {
  const {network, transport} = setUpTransport();
  const socket = new transport.WebSocket(ENDPOINT_URL);

  network.setConnected(false);

  expect(socket.close).toHaveBeenCalledTimes(1);
});

test('refuses a new socket in airplane mode', async () => {
  const {network, transport} = setUpTransport();
  network.setConnected(false);

  const socket = new transport.WebSocket(ENDPOINT_URL);
  const event = await new Promise(resolve =>
    socket.addEventListener('close', resolve),
  );

  expect(event.code).toBe(1006);
});
