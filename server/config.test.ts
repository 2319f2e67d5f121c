import { readConfig } from './config';

const ENV = { MODEL_BASE_URL: 'http://127.0.0.1:1/v1', MODEL_API_KEY: 'k', MODEL_NAME: 'm' };

test('names every missing setting at once', () => {
  expect(() => readConfig({ MODEL_NAME: ' ' })).toThrow(
    /MODEL_BASE_URL is not set\n.*MODEL_API_KEY is not set\n.*MODEL_NAME is not set/,
  );
});

test.each([
  ['PORT', '70000'],
  ['REQUESTS_PER_DAY', '-1'],
  ['TRUSTED_PROXIES', 'true'],
  ['MODEL_BASE_URL', 'secret'],
  ['MODEL_API_KEY', 'secret key'],
  ['MODEL_PROVIDER', 'secret'],
  ['REDIS_URL', 'user:secret@host'],
  ['ALLOWED_ORIGINS', 'https://a.test/secret'],
])('refuses a bad %s without quoting it', (name, value) => {
  const read = () => readConfig({ ...ENV, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow('secret');
});

test.each([
  ['https://openrouter.ai/api/v1', 'openrouter'],
  ['https://api.openai.com/v1', 'openai'],
  ['https://api.groq.com/openai/v1', 'other'],
])('knows the provider at %s', (MODEL_BASE_URL, provider) => {
  expect(readConfig({ ...ENV, MODEL_BASE_URL }).MODEL_PROVIDER).toBe(provider);
});
