import type { ListenForKeys } from './types';

/** Phones have no shortcuts. */
export const listenForKeys: ListenForKeys = () => () => undefined;
