import {createRealtimeClient} from '../../src/api/realtimeClient';

function openSocket() {
  const socket = {send: jest.fn(), close: jest.fn()};
  const WebSocket = jest.fn(() => socket);
  const client = createRealtimeClient({
    baseUrl: 'https://amptap.example/',
    WebSocket,
  });
  const closeSocket = client.openSocket({token: 'token-1'});
  return {WebSocket, socket, closeSocket};
}

test('sends the token as the first message, not in the URL', () => {
  const {WebSocket, socket} = openSocket();

  socket.onopen();

  expect(WebSocket).toHaveBeenCalledWith('wss://amptap.example/realtime');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test('sends no token on a socket that opens after it was closed', () => {
  const {socket, closeSocket} = openSocket();

  closeSocket();
  socket.onopen();

  expect(socket.send).not.toHaveBeenCalled();
});
