import type { LocalFile } from '../files/types';

export interface Outgoing {
  name: string;
  mimeType: string;
  content: LocalFile | AsyncIterable<Uint8Array>;
}

/** Gathers the content, and returns the function that hands it to the share sheet or downloads it. */
export type PrepareShare = (outgoing: Outgoing) => Promise<() => Promise<void>>;
