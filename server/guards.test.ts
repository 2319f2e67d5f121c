import type { ServerResponse } from 'node:http';
import { MAX_REQUEST_BYTES } from '../src/contract/suggestions';
import { suggests } from '../test/model-provider';
import {
  formWith,
  jpegBytes,
  post,
  startTestBackend,
  type TestBackend,
} from '../test/suggestion-backend';

let backend: TestBackend;

afterEach(() => backend.close());

async function statusOf(init?: RequestInit) {
  return (await post(backend.url, init)).status;
}

const from = (address: string) => ({ headers: { 'x-forwarded-for': address } });

test('answers on loopback, and its health check calls no model', async () => {
  backend = await startTestBackend();
  expect(backend.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(await (await fetch(`${backend.url}/health`)).json()).toEqual({ status: 'ok' });
  expect(backend.calls).toEqual([]);
});

test('refuses bad requests without spending the daily cap', async () => {
  backend = await startTestBackend({ REQUESTS_PER_DAY: '1' });
  const huge = formWith({ candidate: jpegBytes(MAX_REQUEST_BYTES) });
  const stream = new Response(huge);
  const unsized = { body: stream.body, headers: stream.headers, duplex: 'half' };

  expect(await statusOf({ body: '{}' })).toBe(400);
  expect(await statusOf({ body: formWith({ reference: undefined }) })).toBe(400);
  expect(await statusOf({ body: formWith({ candidate: 'a name' }) })).toBe(400);
  expect(await statusOf({ body: formWith({ instruction: 'x'.repeat(501) }) })).toBe(400);
  expect(await statusOf({ body: formWith({ candidate: Buffer.from('\x89PNG') }) })).toBe(415);
  expect(await statusOf({ body: formWith({ reference: Buffer.alloc(0) }) })).toBe(415);
  expect(await statusOf({ body: huge })).toBe(413);
  expect(await statusOf(unsized)).toBe(413);

  expect(backend.calls).toEqual([]);
  expect(await statusOf()).toBe(200);
});

test('allows a burst of 20, whatever address a client claims', async () => {
  backend = await startTestBackend();
  const burst = Array.from({ length: 20 }, (_, n) => statusOf(from(`192.0.2.${n}`)));
  expect(await Promise.all(burst)).toEqual(Array(20).fill(200));

  const refused = await post(backend.url, from('192.0.2.99'));
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(backend.calls).toHaveLength(20);
});

test('tells clients apart behind a proxy, and caps the day across them', async () => {
  backend = await startTestBackend({
    TRUSTED_PROXIES: '1',
    REQUESTS_PER_MINUTE: '1',
    REQUESTS_PER_DAY: '2',
  });
  expect(await statusOf(from('192.0.2.1'))).toBe(200);
  expect(await statusOf(from('192.0.2.50, 192.0.2.1'))).toBe(429);
  expect(await statusOf(from('192.0.2.2'))).toBe(200);
  expect(await statusOf(from('192.0.2.3'))).toBe(429);
  expect(backend.log.at(-1)).toBe('429 The daily cap is reached.');
});

test('turns requests away while it is full, and then recovers', async () => {
  backend = await startTestBackend({ REQUESTS_AT_ONCE: '1' });
  const waiting = new Promise<ServerResponse>((resolve) => backend.answer(resolve));
  const first = statusOf();
  const held = await waiting;
  backend.answer(suggests);

  expect(await statusOf()).toBe(503);
  suggests(held);
  expect([await first, await statusOf()]).toEqual([200, 200]);
});

test.each([
  [{}, 'http://localhost:8081', 'http://localhost.example.com'],
  [{ ALLOWED_ORIGINS: 'https://a.test, https://b.test/' }, 'https://b.test', 'http://localhost'],
])('with %j serves pages of %s and not of %s', async (env, origin, stranger) => {
  backend = await startTestBackend({ ...env, REQUESTS_PER_MINUTE: '1' });
  expect(await statusOf({ headers: { origin: stranger } })).toBe(403);
  expect(backend.calls).toEqual([]);

  // A refusal needs the header too, or the app could not tell it from being offline.
  for (const status of [200, 429]) {
    const response = await post(backend.url, { headers: { origin } });
    expect(response.status).toBe(status);
    expect(response.headers.get('access-control-allow-origin')).toBe(origin);
  }
});
