import {selectAuthStatus} from '../../../src/store/auth/authSelectors';
import {signOutRequested} from '../../../src/store/auth/authSlice';
import {buildApiError} from '../../support/createFakeApi';
import {advanceTime, startStore} from '../../support/startStore';

function closeSocket(server, {isTokenRefused = false} = {}) {
  const [socket] = server.sockets;
  socket.onClose({isTokenRefused});
}

test.each([
  ['in the background', phone => phone.appState.setForeground(false)],
  ['while offline', phone => phone.network.setConnected(false)],
  ['after sign-out', phone => phone.dispatch(signOutRequested())],
])('has no socket %s', async (description, changeCondition) => {
  const {phone, server} = await startStore();

  changeCondition(phone);
  await advanceTime(60000);

  expect(server.sockets.size).toBe(0);
});

test('opens the socket again in the foreground', async () => {
  const {phone, server} = await startStore();
  phone.appState.setForeground(false);

  phone.appState.setForeground(true);

  expect(server.sockets.size).toBe(1);
});

test('doubles the delay after each failed connection', async () => {
  const {server} = await startStore();

  for (const maxDelayMs of [1000, 2000, 4000, 8000]) {
    closeSocket(server);
    await advanceTime(maxDelayMs / 2 - 1);
    expect(server.sockets.size).toBe(0);
    await advanceTime(maxDelayMs / 2 + 1);
    expect(server.sockets.size).toBe(1);
  }
});

test('signs out when the server revokes the token of the socket', async () => {
  const {phone, server} = await startStore();
  server.failRequests('fetchCurrentUser', buildApiError('unauthorized', 401));

  closeSocket(server, {isTokenRefused: true});
  await advanceTime();

  expect(phone.select(selectAuthStatus)).toBe('signedOut');
});
