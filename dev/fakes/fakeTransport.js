import {createEmitter} from './emitter';

export const TRANSPORT_MODES = Object.freeze({
  normal: 'normal',
  /** Every response is the API's 503. */
  failing: 'failing',
  /** The phone is online, but no request reaches the server. */
  unreachable: 'unreachable',
  /** Every request is delayed by `SLOW_DELAY_MS`. */
  slow: 'slow',
  /** A request waits until it is aborted or the mode changes. */
  hanging: 'hanging',
  /** The server handles the request, but its response never arrives. */
  responseLost: 'responseLost',
  /** A Wi-Fi login page answers every request with status 200. */
  captivePortal: 'captivePortal',
});

const SLOW_DELAY_MS = 3000;
const MODES_WITHOUT_SOCKETS = [
  TRANSPORT_MODES.failing,
  TRANSPORT_MODES.unreachable,
  TRANSPORT_MODES.captivePortal,
];
const ABNORMAL_CLOSURE_CODE = 1006;

const createNetworkError = () => new TypeError('Network request failed');

function createUnavailableResponse() {
  return Response.json(
    {code: 'unavailable', message: 'simulated outage'},
    {status: 503},
  );
}

function createLoginPageResponse() {
  return new Response('<!doctype html><title>Guest Wi-Fi login</title>', {
    headers: {'Content-Type': 'text/html'},
  });
}

function createRefusedSocket() {
  const socket = Object.assign(new EventTarget(), {close() {}});
  setTimeout(() => {
    const event = new Event('close');
    event.code = ABNORMAL_CLOSURE_CODE;
    socket.onclose?.(event);
    socket.dispatchEvent(event);
  });
  return socket;
}

/**
 * Wraps `fetch` and `WebSocket`, so that they follow the airplane mode of
 * `network` and the selected fault mode.
 */
export function createFakeTransport({network, fetch, WebSocket}) {
  const modeChanges = createEmitter();
  const openSockets = new Set();
  let mode = TRANSPORT_MODES.normal;

  const isOffline = () => network.isConnected() === false;
  const areSocketsBlocked = () =>
    isOffline() || MODES_WITHOUT_SOCKETS.includes(mode);

  function closeBlockedSockets() {
    if (areSocketsBlocked()) {
      openSockets.forEach(socket => socket.close());
      openSockets.clear();
    }
  }

  function delayRequest({signal}) {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      if (mode === TRANSPORT_MODES.slow) {
        setTimeout(resolve, SLOW_DELAY_MS);
      } else if (mode === TRANSPORT_MODES.hanging) {
        const unsubscribe = modeChanges.subscribe(() => {
          unsubscribe();
          resolve();
        });
      } else {
        resolve();
      }
    });
  }

  async function sendRequest(request) {
    if (isOffline()) {
      throw createNetworkError();
    }
    await delayRequest(request);
    switch (mode) {
      case TRANSPORT_MODES.failing:
        return createUnavailableResponse();
      case TRANSPORT_MODES.captivePortal:
        return createLoginPageResponse();
      case TRANSPORT_MODES.unreachable:
        throw createNetworkError();
      case TRANSPORT_MODES.responseLost:
        await fetch(request);
        throw createNetworkError();
      default:
        return fetch(request);
    }
  }

  // Called with `new`, which evaluates to the object that is returned here.
  function TransportWebSocket(url) {
    if (areSocketsBlocked()) {
      return createRefusedSocket();
    }
    const socket = new WebSocket(url);
    openSockets.add(socket);
    return socket;
  }

  network.subscribe(closeBlockedSockets);

  return {
    fetch: sendRequest,
    WebSocket: TransportWebSocket,

    setMode(nextMode) {
      mode = nextMode;
      closeBlockedSockets();
      modeChanges.emit(mode);
    },
  };
}
