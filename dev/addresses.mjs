import {once} from 'node:events';
import net from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

function readAddress(portVariable, defaultPort, host = LOOPBACK_HOST) {
  const port = Number(process.env[portVariable] || defaultPort);
  return {portVariable, host, port, url: `http://${host}:${port}`};
}

// DEV_HOST exposes only what a phone on the local network needs.
export const ADDRESSES = {
  server: readAddress('SERVER_PORT', 8080, process.env.DEV_HOST),
  metro: readAddress('RCT_METRO_PORT', 8081, process.env.DEV_HOST),
  preview: readAddress('PREVIEW_PORT', 5173),
  smtp: readAddress('SMTP_PORT', 1025),
  inbox: readAddress('INBOX_PORT', 1080),
};

/** Fails before anything has started if one of the addresses is unusable. */
export async function assertAddressesAvailable() {
  for (const {portVariable, host, port} of Object.values(ADDRESSES)) {
    const listener = net.createServer();
    try {
      await once(listener.listen(port, host), 'listening');
    } catch (error) {
      throw new Error(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is in use. Stop the program that listens on it, or set ${portVariable} to another port.`
          : `Cannot listen on ${host}:${port} (${error.code}). Check DEV_HOST and ${portVariable}.`,
      );
    }
    await once(listener.close(), 'close');
  }
}
