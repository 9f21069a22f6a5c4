/** A loopback TCP proxy between a relay and PostgreSQL that injects network faults. */
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const HOST = '127.0.0.1';
const DEFAULT_POSTGRES_PORT = 5432;

export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'reset' | 'drop' = 'forward';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (mode === 'forward') destination.write(chunk);
    });
    // `close` follows every `error`.
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      if (mode !== 'drop') destination.end();
    });
  }

  function cutConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, (relaySocket) => {
    if (mode === 'reset') {
      relaySocket.resetAndDestroy();
      return;
    }
    const port = Number(target.port) || DEFAULT_POSTGRES_PORT;
    const databaseSocket = connect({ host: target.hostname, port, noDelay: true });
    forwardData(relaySocket, databaseSocket);
    forwardData(databaseSocket, relaySocket);
  });
  await once(server.listen(0, HOST), 'listening');
  const url = new URL(databaseUrl);
  url.host = `${HOST}:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    cutConnections,
    /** Acts as a stopped server: cuts open connections and resets new ones. */
    refuseConnections(): void {
      mode = 'reset';
      cutConnections();
    },
    /** Acts as a network partition: neither side receives data or learns of a close. */
    dropTraffic(): void {
      mode = 'drop';
    },
    restoreTraffic(): void {
      // A stream that lost data cannot be resumed.
      if (mode === 'drop') cutConnections();
      mode = 'forward';
    },
    async close(): Promise<void> {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}
