import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import * as v from 'valibot';

export const PROVIDER_KEY = 'sk-stand-in-key';
export const PROVIDER_MODEL = 'stand-in-vision';
export const PROVIDER_ITEMS = [
  { area: 'lighting', text: 'The left hook is burnt out. Hang tracing paper before the lamp.' },
  { area: 'placement', text: 'The right earring lies lower. Slide it up by half its hook.' },
];

const JPEG_URL = 'data:image/jpeg;base64,';
const part = v.variant('type', [
  v.strictObject({ type: v.literal('text'), text: v.string() }),
  v.strictObject({
    type: v.literal('image_url'),
    image_url: v.strictObject({ url: v.pipe(v.string(), v.startsWith(JPEG_URL)) }),
  }),
]);
const requestSchema = v.looseObject({
  model: v.literal(PROVIDER_MODEL),
  messages: v.tuple([
    v.strictObject({ role: v.literal('system'), content: v.string() }),
    v.strictObject({ role: v.literal('user'), content: v.array(part) }),
  ]),
});

export interface ProviderCall {
  body: v.InferOutput<typeof requestSchema>;
  images: Buffer[];
  note: string;
}

export type Answer = (response: ServerResponse, call: ProviderCall) => void;

export function sends(status: number, body: unknown, headers = {}) {
  return (response: ServerResponse): void => {
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  };
}

/** A chat completion in which the model says this. */
export function says(content: string | null): (response: ServerResponse) => void {
  return sends(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    model: PROVIDER_MODEL,
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
  });
}

export const suggests = says(JSON.stringify({ items: PROVIDER_ITEMS }));

/** An error in OpenRouter's shape. Its text quotes the key, as some providers' does. */
export function errorBody(code: number): object {
  return { error: { code, message: `Upstream detail about ${PROVIDER_KEY}` } };
}

export interface ModelProvider {
  /** The settings that point a backend at it, on a free port. */
  env: Record<string, string>;
  answer: Answer;
  close(): Promise<void>;
}

/** An OpenAI-compatible `/chat/completions` on loopback. It checks the key and the request's shape. */
export async function startProvider(): Promise<ModelProvider> {
  const server = createServer(async (request, response) => {
    const parsed = v.safeParse(requestSchema, await json(request).catch(() => null));
    const refuse = (status: number): void => sends(status, errorBody(status))(response);
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') return refuse(404);
    if (request.headers.authorization !== `Bearer ${PROVIDER_KEY}`) return refuse(401);
    if (!parsed.success) return refuse(400);

    const parts = parsed.output.messages[1].content;
    provider.answer(response, {
      body: parsed.output,
      note: parts.map((each) => ('text' in each ? each.text : '')).join(''),
      images: parts.flatMap((each) =>
        'text' in each ? [] : [Buffer.from(each.image_url.url.slice(JPEG_URL.length), 'base64')],
      ),
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const provider: ModelProvider = {
    env: {
      PORT: '0',
      MODEL_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      MODEL_API_KEY: PROVIDER_KEY,
      MODEL_NAME: PROVIDER_MODEL,
    },
    answer: suggests,
    async close() {
      server.closeAllConnections();
      if (server.listening) await once(server.close(), 'close');
    },
  };
  return provider;
}
