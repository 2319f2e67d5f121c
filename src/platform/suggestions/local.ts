import type { SuggestionItem, SuggestionReply } from '@/contract/suggestions';
import { SuggestionError, type SuggestionProblem, type SuggestionService } from './types';

/** Stored in place of a model's name, so that these tips are never shown as a look at the photo. */
export const GENERAL_TIPS = 'bundled-general-tips';

const TIPS: SuggestionItem[] = [
  {
    area: 'lighting',
    text: 'Use one soft light from the side, and stand white card opposite to open the shadows. Switch off room lamps: mixed light turns silver yellow.',
  },
  {
    area: 'framing',
    text: 'Step back and use 2× rather than moving close. Shapes stay true, and the phone stays out of polished metal.',
  },
  {
    area: 'background',
    text: 'Keep one matt backdrop for the whole shop, and lift dust off it with tape before each pair.',
  },
  {
    area: 'placement',
    text: 'Lay the pair level, with the hooks mirrored and the same gap each time. A dot of wax stops a piece from rolling.',
  },
];

/** Serves builds that have no backend. It never looks at the photos. */
export class LocalSuggestionService implements SuggestionService {
  constructor(private readonly options: { delayMs?: number; problem?: SuggestionProblem } = {}) {}

  async suggest(): Promise<SuggestionReply> {
    const { delayMs = 0, problem } = this.options;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (problem) throw new SuggestionError(problem);
    return { items: TIPS, model: GENERAL_TIPS };
  }
}
