import { HttpSuggestionService } from './http';
import { LocalSuggestionService } from './local';
import type { SuggestionService } from './types';

export interface Adviser {
  service: SuggestionService;
  /** Who gets the photos, as the consent sheet names it. Null when nothing leaves the device. */
  recipient: { name: string; url: string } | null;
}

interface BuildSettings {
  suggestionsUrl?: string;
  suggestionsService?: string;
}

export function adviserFor({ suggestionsUrl: url, suggestionsService }: BuildSettings): Adviser {
  if (!url) return { service: new LocalSuggestionService(), recipient: null };
  const name = suggestionsService || new URL(url).host;
  return { service: new HttpSuggestionService(url), recipient: { name, url } };
}

// Expo writes these two values into the bundle.
export const adviser = adviserFor({
  suggestionsUrl: process.env.EXPO_PUBLIC_SUGGESTIONS_URL,
  suggestionsService: process.env.EXPO_PUBLIC_SUGGESTIONS_SERVICE,
});
