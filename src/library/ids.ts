import { customAlphabet } from 'nanoid';

/** Ids name files too, so they avoid capitals: some file systems ignore case. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);

let last = 0;

/** The time, never the same twice, so that sorting by it keeps the order of events. */
export function now(): number {
  last = Math.max(Date.now(), last + 1);
  return last;
}
