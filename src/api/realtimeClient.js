const TOKEN_REFUSED_CLOSE_CODE = 4401;

export function createRealtimeClient({baseUrl, WebSocket}) {
  /**
   * Opens a socket and returns a function that closes it. The server sends one
   * message when it accepts the token and one after each change; both mean
   * that the app should pull, so `onAnnouncement` gets no argument.
   */
  function openSocket({token, onAnnouncement, onClose}) {
    const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/realtime`;
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = () => onAnnouncement();
    socket.onclose = ({code}) =>
      onClose({isTokenRefused: code === TOKEN_REFUSED_CLOSE_CODE});
    // A close event follows every error event.
    socket.onerror = () => {};
    return () => {
      // Android ignores close() on a socket that is still connecting.
      socket.onopen = () => socket.close();
      socket.close();
    };
  }

  return {openSocket};
}
