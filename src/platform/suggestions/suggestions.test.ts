import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import * as v from 'valibot';
import { replySchema } from '@/contract/suggestions';
import { PROVIDER_ITEMS, PROVIDER_MODEL, sends } from '../../../test/model-provider';
import { jpegBytes, startTestBackend } from '../../../test/suggestion-backend';
import { adviserFor } from '.';
import { HttpSuggestionService } from './http';
import { GENERAL_TIPS, LocalSuggestionService } from './local';

jest.mock('./jpeg-part', () => jest.requireActual('./jpeg-part.web'));

const REQUEST = { reference: jpegBytes(90), candidate: jpegBytes(70), instruction: 'Côté 左' };
let server: Server | undefined;

beforeEach(() => void jest.spyOn(globalThis, 'fetch'));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  server?.close().closeAllConnections();
});

async function serviceThat(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return new HttpSuggestionService(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

test('a request passes through the real backend intact', async () => {
  const backend = await startTestBackend();
  const { service } = adviserFor({ suggestionsUrl: `${backend.url}/` });
  const reply = await service.suggest(REQUEST).finally(backend.close);

  expect(reply).toEqual({ items: PROVIDER_ITEMS, model: PROVIDER_MODEL });
  expect(backend.calls[0]).toMatchObject({
    images: [REQUEST.reference, REQUEST.candidate],
    note: expect.stringContaining('Côté 左'),
  });
});

test.each([
  [401, {}, 'Suggestion service refused — try later'],
  [402, {}, 'Suggestion service refused — try later'],
  [429, {}, 'Suggestion service refused — try later'],
  [504, {}, 'No connection — try again later'],
  [502, {}, 'Suggestion service had a problem — try later'],
  [404, {}, "Couldn't read suggestions"],
  [200, undefined, "Couldn't read suggestions"],
  [200, { items: 'none' }, "Couldn't read suggestions"],
  [200, { items: [{ area: 'price', text: 'More' }] }, "Couldn't read suggestions"],
])('a %i with %j reads “%s”', async (status, body, message) => {
  const service = await serviceThat((_, response) => sends(status, body)(response));
  await expect(service.suggest(REQUEST)).rejects.toThrow(message);
});

test('follows no redirect', async () => {
  const paths: unknown[] = [];
  const service = await serviceThat((request, response) => {
    paths.push(request.url);
    sends(307, {}, { location: '/elsewhere' })(response);
  });
  await expect(service.suggest(REQUEST)).rejects.toThrow('No connection');
  expect(paths).toEqual(['/v1/suggestions']);
});

test('gives up after 30 seconds', async () => {
  const service = await serviceThat(() => undefined);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const reply = service.suggest(REQUEST);
  await once(server!, 'request');

  jest.advanceTimersByTime(29_999);
  expect(jest.mocked(fetch).mock.lastCall![1]!.signal!.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  await expect(reply).rejects.toThrow('No connection — try again later');
});

test('a build without a backend gives general tips and sends nothing', async () => {
  const { service, recipient } = adviserFor({ suggestionsService: 'Unused' });
  expect(recipient).toBeNull();
  expect(v.parse(replySchema, await service.suggest(REQUEST)).model).toBe(GENERAL_TIPS);
  expect(fetch).not.toHaveBeenCalled();

  const failing = new LocalSuggestionService({ delayMs: 5, problem: 'refused' });
  await expect(failing.suggest()).rejects.toThrow('refused');
});

test('a backend without a name is named by its host', () => {
  const { recipient } = adviserFor({ suggestionsUrl: 'https://tips.example.com/api' });
  expect(recipient?.name).toBe('tips.example.com');
});
