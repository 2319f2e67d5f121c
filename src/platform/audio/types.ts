import type { IncomingFile } from '../files/types';

export interface Progress {
  elapsedSec: number;
  /** Loudness in decibels below full scale. */
  decibels: number;
}

export interface Take {
  /** Its name ends in the extension of its format. */
  file: IncomingFile;
  durationSec: number;
}

export interface Recording {
  /** Resolves with what was heard, whether `stop`, the time limit or an interruption ended it. */
  finished: Promise<Take>;
  stop(): void;
}

export interface Microphone {
  /** Never prompts. */
  isDenied(): Promise<boolean>;
  /** Asks again after a refusal, or opens the place where it can be undone. True once allowed. */
  allow(): Promise<boolean>;
  /** Prompts if it has to. Null when the microphone is denied. */
  record(maxSec: number, onProgress: (progress: Progress) => void): Promise<Recording | null>;
}

export const PROGRESS_MS = 100;
export const SILENCE_DB = -160;
/** Mono speech: 2.4 MB for five minutes. */
export const BITS_PER_SECOND = 64_000;
