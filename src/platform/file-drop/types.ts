import type { IncomingFile } from '../files/types';

/** Reports files dropped anywhere on the window, and returns the function that stops it. */
export type ListenForDrops = (onDrop: (files: IncomingFile[]) => void) => () => void;
