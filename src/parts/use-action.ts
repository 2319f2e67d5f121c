import { useRef, useState } from 'react';
import { CancelledError, messageOf } from '@/domain/errors';
import type { Library } from '@/library/library';
import { toast } from '@/ui/toast';
import { useLibrary } from './library-context';

export function showError(error: unknown): void {
  if (!(error instanceof CancelledError)) toast(messageOf(error), { error: true });
}

export interface Action<Args extends unknown[]> {
  /** Never throws: a failure is shown. Calls made while it is busy are ignored. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

/** A command behind a button, safe from double taps. Navigate inside `work`, once it has succeeded. */
export function useAction<Args extends unknown[]>(
  work: (library: Library, ...args: Args) => Promise<unknown>,
): Action<Args> {
  const library = useLibrary();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (...args: Args): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work(library, ...args).catch(showError);
    running.current = false;
    setBusy(false);
  };
  return { run, busy };
}
