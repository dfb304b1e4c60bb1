import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

export interface TcpProxy {
  port: number;
  /** Drops the open connections and refuses new ones. */
  stop: () => void;
  restart: () => Promise<void>;
}

/** Forwards a loopback port to `target` for the rest of the test, to simulate an outage. */
export async function startTcpProxy(target: { host: string; port: number }): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const proxy: TcpProxy = {
    port,
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    async restart() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
  onTestFinished(proxy.stop);
  return proxy;
}

/** Proxies the MySQL server of `databaseUrl`. `url` reaches the same database through the proxy. */
export async function startDatabaseProxy(databaseUrl: string): Promise<TcpProxy & { url: string }> {
  const url = new URL(databaseUrl);
  const proxy = await startTcpProxy({ host: url.hostname, port: Number(url.port || 3306) });
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}
