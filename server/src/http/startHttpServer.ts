import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in flight have finished. */
  close: () => Promise<void>;
}

/** Listens on all interfaces when `host` is omitted, and on a free port when `port` is 0. */
export async function startHttpServer(
  listener: RequestListener,
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    listener,
  );
  await once(server.listen(address), 'listening');

  async function close(): Promise<void> {
    // A keep-alive connection that was busy at close() would otherwise stay open afterwards.
    const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(sweepTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
