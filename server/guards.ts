import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { MAX_REQUEST_BYTES } from '../src/contract/suggestions';
import { clientKey } from './client-key';
import { Failure } from './failure';
import type { Limits } from './limits';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * A browser posts a form to any site without asking first, and CORS only hides the reply. So a
 * page from elsewhere is refused outright. Phones send no origin.
 */
export function onlyOrigins(allowed: string[] | undefined): MiddlewareHandler {
  const allows = (origin: string): boolean =>
    allowed ? allowed.includes('*') || allowed.includes(origin) : LOOPBACK_ORIGIN.test(origin);
  const headers = cors({
    origin: (origin) => origin,
    allowMethods: ['GET', 'POST'],
    exposeHeaders: ['Retry-After'],
  });
  return (c, next) => {
    const origin = c.req.header('origin');
    if (origin !== undefined && !allows(origin)) {
      throw new Failure(403, 'This origin is not in ALLOWED_ORIGINS.');
    }
    return headers(c, next);
  };
}

export function perClient(limits: Limits, proxies: number): MiddlewareHandler {
  return async (c, next) => {
    const peer = getConnInfo(c).remote.address ?? '';
    await limits.countClient(clientKey(peer, c.req.header('x-forwarded-for'), proxies));
    await next();
  };
}

/** Photos wait in memory for the model, so this limit is what bounds memory. */
export function atOnce(max: number): MiddlewareHandler {
  let running = 0;
  return async (_, next) => {
    if (running >= max) throw new Failure(503, 'The server is busy.', 5);
    running += 1;
    try {
      await next();
    } finally {
      running -= 1;
    }
  };
}

function tooLarge(): Failure {
  return new Failure(413, `A request may be at most ${MAX_REQUEST_BYTES / 1024 ** 2} MB.`);
}

const countBody = bodyLimit({
  maxSize: MAX_REQUEST_BYTES,
  onError(c) {
    c.header('Connection', 'close');
    throw tooLarge();
  },
});

/** Hono's limit opens the body's stream, which spoils the connection for the next request. */
export const smallBody: MiddlewareHandler = (c, next) => {
  const declared = c.req.header('content-length');
  if (declared === undefined) return countBody(c, next);
  if (Number(declared) > MAX_REQUEST_BYTES) throw tooLarge();
  return next();
};
