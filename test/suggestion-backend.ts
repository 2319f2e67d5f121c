import { randomBytes } from 'node:crypto';
import { startBackend } from '../server/start';
import { SUGGESTIONS_PATH } from '../src/contract/suggestions';
import { startProvider, suggests, type Answer, type ProviderCall } from './model-provider';

export interface TestBackend {
  url: string;
  /** What the provider was asked, in order. */
  calls: ProviderCall[];
  log: string[];
  /** Sets what the provider does from now on. */
  answer(answer: Answer): void;
  stopProvider(): Promise<void>;
  close(): Promise<void>;
}

/** The real backend in front of the stand-in provider, both on free loopback ports. */
export async function startTestBackend(env: Record<string, string> = {}): Promise<TestBackend> {
  const provider = await startProvider();
  const calls: ProviderCall[] = [];
  const log: string[] = [];
  const backend = await startBackend({ ...provider.env, ...env }, (line) => log.push(line));

  function answer(next: Answer): void {
    provider.answer = (response, call) => {
      calls.push(call);
      next(response, call);
    };
  }
  answer(suggests);
  return {
    url: backend.url,
    calls,
    log,
    answer,
    stopProvider: provider.close,
    async close() {
      await provider.close();
      await backend.close();
    },
  };
}

/** Noise between a JPEG's first and last markers. The backend never decodes a photo. */
export function jpegBytes(size: number): Buffer<ArrayBuffer> {
  const [start, end] = [Buffer.from('ffd8ffe0', 'hex'), Buffer.from('ffd9', 'hex')];
  return Buffer.concat([start, randomBytes(size - start.length - end.length), end]);
}

type Parts = Record<string, Buffer<ArrayBuffer> | string | undefined>;

/** A valid request, but for the parts given. `undefined` leaves one out. */
export function formWith(parts: Parts = {}): FormData {
  const valid = { reference: jpegBytes(64), candidate: jpegBytes(64), instruction: 'View: Front' };
  const form = new FormData();
  for (const [name, part] of Object.entries<Parts[string]>({ ...valid, ...parts })) {
    if (typeof part === 'string') form.append(name, part);
    else if (part) form.append(name, new Blob([part], { type: 'image/jpeg' }), `${name}.jpg`);
  }
  return form;
}

export function post(url: string, init: RequestInit = {}): Promise<Response> {
  return fetch(url + SUGGESTIONS_PATH, { method: 'POST', body: formWith(), ...init });
}
