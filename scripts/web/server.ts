import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const DEFAULT_PORT = 4280;
/** Files in these folders carry a hash of their content in their names. */
const HASHED = /^\/(_expo\/static|assets)\//;

export interface Served {
  url: string;
  close(): Promise<void>;
}

export function portFrom(setting: string | undefined): number {
  if (!setting) return DEFAULT_PORT;
  if (/^\d+$/.test(setting) && Number(setting) <= 65535) return Number(setting);
  throw new Error(`PORT must be a number from 0 to 65535, not "${setting}".`);
}

function site(root: string): Hono {
  const page = serveStatic({ root, path: 'index.html' });
  return new Hono()
    .use(async (c, next) => {
      await next();
      const keep = c.res.ok && HASHED.test(c.req.path);
      c.header('Cache-Control', keep ? 'max-age=31536000, immutable' : 'no-cache');
      c.header('Cross-Origin-Opener-Policy', 'same-origin');
      c.header('Cross-Origin-Embedder-Policy', 'require-corp');
      c.header('X-Content-Type-Options', 'nosniff');
    })
    .use(serveStatic({ root }))
    .get('*', (c, next) => (/\.\w+$/.test(c.req.path) ? next() : page(c, next)));
}

/** Serves a built app on loopback. Port 0 takes any free port. */
export async function serve(root: string, port = 0): Promise<Served> {
  const listener = getRequestListener(site(root).fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void listener(request, response));
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop what is using it, or set PORT. ` +
        'A browser keeps one library per address, so another port opens another library.',
      { cause: error },
    );
  }
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves the app to its maker, at `PORT`. */
export async function serveAtPort(root: string): Promise<void> {
  const { url } = await serve(root, portFrom(process.env.PORT));
  console.log(`Product Photo Studio is at ${url}`);
}
