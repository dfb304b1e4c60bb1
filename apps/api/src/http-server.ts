import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves when the requests in flight are answered. */
  close: () => Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  address: { host: string | undefined; port: number },
): Promise<HttpServer> {
  const server = createServer(listener).listen(address);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // close() skips a keep-alive connection that only becomes idle after the call.
      const timer = setInterval(() => {
        server.closeIdleConnections();
      }, IDLE_CONNECTION_POLL_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
