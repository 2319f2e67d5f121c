import { CancelledError, stopIfCancelled } from '@/domain/errors';
import type { RenderOptions } from '../types';

export type Schedule = <T>(work: () => Promise<T>, options?: RenderOptions) => Promise<T>;

/**
 * Runs at most `count` jobs at once. Background jobs wait for all others and, unless there is only
 * one lane, leave one free. A cancelled job is refused at once; if it has begun, it keeps its lane
 * until it stops.
 */
export function createLanes(count: number): Schedule {
  const waiting = { urgent: [] as (() => void)[], background: [] as (() => void)[] };
  const running = { urgent: 0, background: 0 };

  function startNext(): void {
    if (running.urgent + running.background >= count) return;
    const spare = running.background < Math.max(1, count - 1);
    (waiting.urgent.shift() ?? (spare ? waiting.background.shift() : undefined))?.();
  }

  return <T>(work: () => Promise<T>, { signal, background }: RenderOptions = {}) =>
    new Promise<T>((resolve, reject) => {
      stopIfCancelled(signal);
      const kind = background ? 'background' : 'urgent';
      const cancel = (): void => {
        waiting[kind] = waiting[kind].filter((job) => job !== start);
        reject(new CancelledError('Cancelled'));
      };
      const start = (): void => {
        running[kind]++;
        void work()
          .then(resolve, reject)
          .finally(() => {
            signal?.removeEventListener('abort', cancel);
            running[kind]--;
            startNext();
          });
      };
      signal?.addEventListener('abort', cancel);
      waiting[kind].push(start);
      startNext();
    });
}
