import { Hono } from 'hono';
import { SUGGESTIONS_PATH } from '../src/contract/suggestions';
import type { Config } from './config';
import { Failure } from './failure';
import { atOnce, onlyOrigins, perClient, smallBody } from './guards';
import type { Limits } from './limits';
import { connectModel } from './model';
import { readUpload } from './upload';

export type Log = (line: string) => void;

export function createApp(config: Config, limits: Limits, log: Log): Hono {
  const askModel = connectModel(config);
  const app = new Hono();

  app.use(onlyOrigins(config.ALLOWED_ORIGINS));
  app.get('/health', (c) => c.json({ status: 'ok' }));
  app.post(
    SUGGESTIONS_PATH,
    perClient(limits, config.TRUSTED_PROXIES),
    atOnce(config.REQUESTS_AT_ONCE),
    smallBody,
    async (c) => {
      const started = Date.now();
      const hangUp = c.req.raw.signal;
      const upload = await readUpload(c.req);
      await limits.countModelCall();
      const reply = await askModel(upload, hangUp);
      log(`200 Suggested ${reply.items.length} in ${Date.now() - started} ms.`);
      return c.json(reply);
    },
  );

  app.notFound((c) => c.json({ error: 'Not found.' }, 404));
  app.onError((error, c) => {
    // The message of an unforeseen error could quote the request, so only its name is kept.
    const { status, message, retryAfterSec } =
      error instanceof Failure ? error : new Failure(500, `Unexpected ${error.name}.`);
    log(`${status} ${message}`);
    if (retryAfterSec) c.header('Retry-After', String(Math.ceil(retryAfterSec)));
    return c.json({ error: message }, status);
  });
  return app;
}
