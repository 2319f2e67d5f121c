import type { SuggestionReply } from '@/contract/suggestions';
import { UserError } from '@/domain/errors';

export interface SuggestionRequest {
  /** Reduced JPEGs. */
  reference: Uint8Array;
  candidate: Uint8Array;
  instruction: string;
}

export interface SuggestionService {
  /** Fails with a `SuggestionError`. */
  suggest(request: SuggestionRequest): Promise<SuggestionReply>;
}

const MESSAGES = {
  offline: 'No connection — try again later',
  refused: 'Suggestion service refused — try later',
  unreadable: "Couldn't read suggestions",
  broken: 'Suggestion service had a problem — try later',
} as const;

export type SuggestionProblem = keyof typeof MESSAGES;

export class SuggestionError extends UserError {
  constructor(problem: SuggestionProblem, options?: ErrorOptions) {
    super(MESSAGES[problem], options);
  }
}
