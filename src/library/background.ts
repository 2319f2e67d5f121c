import pLimit, { type LimitFunction } from 'p-limit';

/** Work that nobody waits for, such as measuring new photos. */
export class Background {
  private readonly limit: LimitFunction;
  private readonly tasks = new Set<Promise<void>>();
  private controller = new AbortController();

  constructor(lanes: number) {
    this.limit = pLimit(lanes);
  }

  /** Tasks make caches, so a failed one is dropped: whoever needs its result makes it again. */
  add(work: (signal: AbortSignal) => Promise<unknown>): void {
    const { signal } = this.controller;
    const finish = (): void => void this.tasks.delete(task);
    const task: Promise<void> = this.limit(() => (signal.aborted ? null : work(signal))).then(
      finish,
      finish,
    );
    this.tasks.add(task);
  }

  async idle(): Promise<void> {
    while (this.tasks.size > 0) await Promise.all(this.tasks);
  }

  /** Cancels all that was added so far. */
  async cancel(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    await this.idle();
  }
}
