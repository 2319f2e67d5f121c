import * as v from 'valibot';
import {
  isRefusal,
  replySchema,
  REQUEST_TIMEOUT_MS,
  SUGGESTIONS_PATH,
  type SuggestionReply,
} from '@/contract/suggestions';
import { jpegPart } from './jpeg-part';
import {
  SuggestionError,
  type SuggestionProblem,
  type SuggestionRequest,
  type SuggestionService,
} from './types';

const bodySchema = v.pipe(v.string(), v.parseJson(), replySchema);

function problemOf(status: number): SuggestionProblem {
  if (isRefusal(status)) return 'refused';
  if (status === 408 || status === 504) return 'offline';
  return status >= 500 ? 'broken' : 'unreadable';
}

export class HttpSuggestionService implements SuggestionService {
  constructor(private readonly baseUrl: string) {}

  async suggest({
    reference,
    candidate,
    instruction,
  }: SuggestionRequest): Promise<SuggestionReply> {
    const form = new FormData();
    form.append('reference', jpegPart(reference, 'reference.jpg'));
    form.append('candidate', jpegPart(candidate, 'candidate.jpg'));
    form.append('instruction', instruction);

    const { status, text } = await this.post(form);
    if (status !== 200) throw new SuggestionError(problemOf(status));
    const reply = v.safeParse(bodySchema, text);
    if (!reply.success) throw new SuggestionError('unreadable');
    return reply.output;
  }

  private async post(body: FormData): Promise<{ status: number; text: string }> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(this.baseUrl.replace(/\/+$/, '') + SUGGESTIONS_PATH, {
        method: 'POST',
        body,
        signal: deadline.signal,
        credentials: 'omit',
        // The maker agreed to this service, and a redirect would carry the photos to another.
        redirect: 'error',
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new SuggestionError('offline', { cause });
    } finally {
      clearTimeout(timer);
    }
  }
}
