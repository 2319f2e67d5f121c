import type { ListenForDrops } from './types';

/** Phones take files through their pickers only. */
export const listenForDrops: ListenForDrops = () => () => undefined;
