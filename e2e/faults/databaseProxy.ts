import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/environment';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Closes every connection, and closes new ones until `reconnect`. */
  disconnect(): void;
  reconnect(): void;
  stop(): Promise<void>;
}

/** Starts a TCP proxy in front of MySQL whose connections a test can cut. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let isConnected = true;

  const server = net.createServer(client => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    const upstream = net.connect(Number(target.port || 3306), target.hostname);
    clients.add(client);
    for (const socket of [client, upstream]) {
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        clients.delete(client);
        client.destroy();
        upstream.destroy();
      });
    }
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  function disconnect(): void {
    isConnected = false;
    clients.forEach(client => client.destroy());
  }

  return {
    databaseUrl: proxyUrl.href,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    async stop() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
