/**
 * Calls `onKey` with names such as `space`, `s`, `arrowright` or `mod+shift+z`, and returns the
 * function that stops it. `onKey` says whether it used the key.
 */
export type ListenForKeys = (onKey: (name: string) => boolean) => () => void;
