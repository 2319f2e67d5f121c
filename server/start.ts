import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { REQUEST_TIMEOUT_MS } from '../src/contract/suggestions';
import { createApp, type Log } from './app';
import { readConfig, StartError } from './config';
import { openLimits } from './limits';

export interface Backend {
  url: string;
  /** Takes no more requests, and resolves once those in flight are answered. */
  close(): Promise<void>;
}

export async function startBackend(
  env: Record<string, string | undefined>,
  log: Log,
): Promise<Backend> {
  const config = readConfig(env);
  const limits = await openLimits(config);
  const app = createApp(config, limits, log);
  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer(
    // An upload that the app has given up on must not hold a place.
    { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 5000 },
    (request, response) => void listener(request, response),
  );

  await once(server.listen(config.PORT, config.HOST), 'listening').catch((error: Error) => {
    limits.close();
    throw new StartError(`Check HOST and PORT: ${error.message}`);
  });
  const { address, port } = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    async close() {
      await once(server.close(), 'close');
      limits.close();
    },
  };
}
