import * as v from 'valibot';

export const SUGGESTIONS_PATH = '/v1/suggestions';

export const MAX_REQUEST_BYTES = 2 * 1024 * 1024;
export const MAX_INSTRUCTION_LENGTH = 500;
/** How long the app waits for a reply. The backend gives up on its model sooner. */
export const REQUEST_TIMEOUT_MS = 30_000;
/** A bad key, no credit and too many requests. A provider's reach the app unchanged. */
export const REFUSAL_STATUSES = [401, 402, 429] as const;

export const AREAS = ['lighting', 'framing', 'background', 'placement'] as const;

export const itemSchema = v.object({
  area: v.picklist(AREAS),
  text: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(600)),
});

/** No items means that the model saw nothing to change. A failure is never a 200. */
export const replySchema = v.object({
  items: v.pipe(v.array(itemSchema), v.maxLength(20)),
  model: v.optional(v.pipe(v.string(), v.maxLength(200))),
});

export type Area = (typeof AREAS)[number];
export type SuggestionItem = v.InferOutput<typeof itemSchema>;
export type SuggestionReply = v.InferOutput<typeof replySchema>;

export function isRefusal(status: unknown): status is (typeof REFUSAL_STATUSES)[number] {
  return REFUSAL_STATUSES.some((refusal) => refusal === status);
}
