import OpenAI, { APIConnectionError, APIError } from 'openai';
import type { SuggestionReply } from '../src/contract/suggestions';
import { itemsIn, providerFailure, timedOut } from './answer';
import type { Config, Provider } from './config';
import { Failure } from './failure';
import { messagesFor } from './prompt';
import type { Upload } from './upload';

export type AskModel = (upload: Upload, hangUp: AbortSignal) => Promise<SuggestionReply>;

/** Caps the cost of an answer, with room for a model that thinks first. */
const MAX_TOKENS = 1500;

/** Each provider gets only its own way of saying "keep nothing": some refuse unknown fields. */
const DIALECTS: Record<Provider, object> = {
  openrouter: { max_tokens: MAX_TOKENS, provider: { data_collection: 'deny' } },
  openai: { max_completion_tokens: MAX_TOKENS, store: false },
  other: { max_tokens: MAX_TOKENS },
};

function explain(error: unknown): Failure {
  if (error instanceof APIConnectionError) {
    return new Failure(502, 'The model provider could not be reached.');
  }
  if (!(error instanceof APIError)) return providerFailure(undefined);
  const { status, headers } = error as APIError;
  const wait = Number(headers?.get('retry-after'));
  return providerFailure(status, wait > 0 ? wait : undefined);
}

export function connectModel(config: Config): AskModel {
  const client = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    maxRetries: 0,
    // The photos go to the configured address or nowhere.
    fetchOptions: { redirect: 'error' },
    // Left unset, these are read from OPENAI_* variables, and a debug log would hold the request.
    organization: null,
    project: null,
    logLevel: 'off',
  });

  return async (upload, hangUp) => {
    const deadline = AbortSignal.timeout(config.MODEL_TIMEOUT_MS);
    const body: unknown = await client.chat.completions
      .create(
        {
          model: config.MODEL_NAME,
          messages: messagesFor(upload),
          response_format: { type: 'json_object' },
          ...DIALECTS[config.MODEL_PROVIDER],
        },
        { signal: AbortSignal.any([hangUp, deadline]) },
      )
      .catch((error: unknown) => {
        if (hangUp.aborted) throw new Failure(408, 'The client hung up.');
        throw deadline.aborted ? timedOut() : explain(error);
      });
    return { items: itemsIn(body), model: config.MODEL_NAME };
  };
}
