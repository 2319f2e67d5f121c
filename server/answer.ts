import * as v from 'valibot';
import { isRefusal, itemSchema, type SuggestionItem } from '../src/contract/suggestions';
import { Failure } from './failure';
import { MAX_ITEMS } from './prompt';

// OpenRouter sends its 200 before the model runs, so a later failure arrives inside the body.
const error = v.nullish(v.object({ code: v.optional(v.unknown()) }));
const completionSchema = v.object({
  error,
  choices: v.optional(
    v.array(v.object({ error, message: v.nullish(v.object({ content: v.nullish(v.string()) })) })),
  ),
});

const answerSchema = v.pipe(
  v.string(),
  v.transform((text) => /```(?:json)?([^]*?)```/i.exec(text)?.[1] ?? text),
  v.parseJson(),
  v.object({ items: v.array(v.unknown()) }),
);

const modelItemSchema = v.object({
  ...itemSchema.entries,
  area: v.pipe(v.string(), v.toLowerCase(), itemSchema.entries.area),
});

export function timedOut(): Failure {
  return new Failure(504, 'The model took too long.');
}

/** Only the provider's status is passed on: its text can quote the key or the request. */
export function providerFailure(status: unknown, retryAfterSec?: number): Failure {
  if (isRefusal(status)) return new Failure(status, 'The model provider refused.', retryAfterSec);
  if (status === 408 || status === 504) return timedOut();
  const detail = typeof status === 'number' ? ` with status ${status}` : '';
  return new Failure(502, `The model provider failed${detail}.`);
}

/** Reads the body of a provider's 200. One odd item does not waste the others. */
export function itemsIn(body: unknown): SuggestionItem[] {
  const completion = v.safeParse(completionSchema, body);
  if (!completion.success) throw unreadable();
  const choice = completion.output.choices?.[0];
  const failed = completion.output.error ?? choice?.error;
  if (failed) throw providerFailure(failed.code);

  const answer = v.safeParse(answerSchema, choice?.message?.content);
  if (!answer.success) throw unreadable();
  const items = answer.output.items.flatMap((given) => {
    const item = v.safeParse(modelItemSchema, given);
    return item.success ? [item.output] : [];
  });
  if (items.length === 0 && answer.output.items.length > 0) throw unreadable();
  return items.slice(0, MAX_ITEMS);
}

function unreadable(): Failure {
  return new Failure(502, 'The model did not answer with suggestions.');
}
