import * as v from 'valibot';
import { REQUEST_TIMEOUT_MS } from '../src/contract/suggestions';

export const PROVIDERS = ['openrouter', 'openai', 'other'] as const;
export type Provider = (typeof PROVIDERS)[number];

const PROVIDER_HOSTS: Record<string, Provider> = {
  'openrouter.ai': 'openrouter',
  'api.openai.com': 'openai',
};

function whole(fallback: number, min: number, max: number): v.GenericSchema<unknown, number> {
  const message = `must be a whole number from ${min} to ${max}`;
  const number = v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
  return v.optional(number, String(fallback));
}

function address(...protocols: string[]): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => protocols.some((protocol) => text.startsWith(protocol)) && URL.canParse(text),
      `must be an address that starts with ${protocols.join(' or ')}`,
    ),
  );
}

const origins = v.pipe(
  v.string(),
  v.transform((text) => text.split(',').map((origin) => origin.trim().replace(/\/$/, ''))),
  v.everyItem(
    (origin) => origin === '*' || URL.parse(origin)?.origin === origin,
    'must list origins such as https://studio.example.com, with commas between them',
  ),
);

// Every message is written out, because valibot's own quote the value, and values hold secrets.
const envSchema = v.object(
  {
    MODEL_BASE_URL: address('https://', 'http://'),
    MODEL_API_KEY: v.pipe(v.string(), v.regex(/^[!-~]+$/, 'must be ASCII without spaces')),
    MODEL_NAME: v.pipe(v.string(), v.maxLength(200, 'must be at most 200 characters')),
    MODEL_PROVIDER: v.optional(v.picklist(PROVIDERS, `must be one of ${PROVIDERS.join(', ')}`)),
    MODEL_TIMEOUT_MS: whole(25_000, 1, REQUEST_TIMEOUT_MS),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: whole(8787, 0, 65_535),
    ALLOWED_ORIGINS: v.optional(origins),
    TRUSTED_PROXIES: whole(0, 0, 10),
    REQUESTS_PER_MINUTE: whole(20, 1, 1e9),
    REQUESTS_PER_DAY: whole(500, 1, 1e9),
    REQUESTS_AT_ONCE: whole(256, 1, 1e6),
    REDIS_URL: v.optional(address('redis://', 'rediss://')),
  },
  'is not set',
);

export type Config = v.InferOutput<typeof envSchema> & { MODEL_PROVIDER: Provider };

/** Stops the start. Its message is for the operator, and holds no value of any setting. */
export class StartError extends Error {}

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = v.safeParse(envSchema, Object.fromEntries(given), { abortPipeEarly: true });
  if (!result.success) {
    const lines = result.issues.map((issue) => `  ${v.getDotPath(issue)} ${issue.message}`);
    throw new StartError(['Check these settings (see docs/backend.md):', ...lines].join('\n'));
  }
  const { MODEL_PROVIDER, MODEL_BASE_URL } = result.output;
  const guessed = PROVIDER_HOSTS[new URL(MODEL_BASE_URL).hostname] ?? 'other';
  return { ...result.output, MODEL_PROVIDER: MODEL_PROVIDER ?? guessed };
}
