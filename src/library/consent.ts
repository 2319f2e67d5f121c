import * as v from 'valibot';
import type { Adviser } from '@/platform/suggestions';
import type { Library } from './library';
import { defineSetting } from './settings';

const enabled = defineSetting('aiEnabled', v.boolean(), false);
const consent = defineSetting(
  'aiConsent',
  v.nullable(v.object({ name: v.string(), url: v.string(), at: v.number() })),
  null,
);

export type SuggestionAccess = 'off' | 'needsConsent' | 'allowed';

/** Consent is given to one service, so a build that names another asks again. */
export async function suggestionAccess(
  library: Library,
  { recipient }: Adviser,
): Promise<SuggestionAccess> {
  if (!(await enabled.get(library))) return 'off';
  if (!recipient) return 'allowed';
  const given = await consent.get(library);
  return given?.name === recipient.name && given.url === recipient.url ? 'allowed' : 'needsConsent';
}

/** Switching off also withdraws consent. */
export async function switchSuggestions(library: Library, on: boolean): Promise<void> {
  if (!on) await consent.set(library, null);
  await enabled.set(library, on);
}

/** Records that the maker accepted the consent sheet, which also switches suggestions on. */
export async function acceptSuggestions(library: Library, { recipient }: Adviser): Promise<void> {
  await consent.set(library, recipient && { ...recipient, at: Date.now() });
  await enabled.set(library, true);
}
