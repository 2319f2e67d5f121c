import pLimit from 'p-limit';
import type { Files } from '@/platform/files/types';
import type { Db } from './db';

/** Well below SQLite's limit on a statement's parameters. */
const CHUNK = 500;

export function inChunks<T>(items: readonly T[], size = CHUNK): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Removes the files that no row owns, once no running work needs them. */
export class FileKeeper {
  private readonly holds = new Set<readonly string[]>();
  private readonly inTurn = pLimit(1);
  /** A sweep that has not begun, which later callers can share. */
  private waiting: Promise<void> | null = null;
  /** Whether a hold may have kept the last sweep from removing a file. */
  private spared = false;

  constructor(
    private readonly db: Db,
    private readonly files: Files,
  ) {}

  /** Keeps the paths on disk until the returned function is called. */
  async hold(paths: readonly string[]): Promise<() => Promise<void>> {
    const hold = [...paths];
    this.holds.add(hold);
    // A sweep under way has already chosen its files. Wait, so that they do not vanish mid-use.
    await this.inTurn(() => undefined);
    return () => {
      this.holds.delete(hold);
      return this.spared ? this.sweep() : Promise.resolve();
    };
  }

  /** Lists paths as loose before they are written, so that a crash cannot orphan them. */
  async reserve(paths: readonly string[]): Promise<void> {
    for (const chunk of inChunks(paths)) {
      await this.db
        .insertInto('looseFile')
        .orIgnore()
        .values(chunk.map((path) => ({ path })))
        .execute();
    }
  }

  /** Never fails: a file that cannot be removed stays listed for the next sweep. */
  sweep(): Promise<void> {
    if (this.waiting) return this.waiting;
    this.waiting = this.inTurn(() => {
      this.waiting = null;
      return this.removeLoose().catch(() => undefined);
    });
    return this.waiting;
  }

  private async removeLoose(): Promise<void> {
    const holds = [...this.holds];
    this.spared = true;
    const loose = await this.db.selectFrom('looseFile').select('path').execute();
    const held = new Set(loose.length > 0 ? holds.flat().flatMap(withParents) : []);
    const free = loose.map(({ path }) => path).filter((path) => !held.has(path));
    this.spared = free.length < loose.length;

    for (const chunk of inChunks(free, 64)) {
      const results = await Promise.allSettled(chunk.map((path) => this.files.remove(path)));
      const removed = chunk.filter((_, index) => results[index]?.status === 'fulfilled');
      await this.db.deleteFrom('looseFile').where('path', 'in', removed).execute();
    }
  }
}

function withParents(path: string): string[] {
  return path.split('/').map((_, index, parts) => parts.slice(0, index + 1).join('/'));
}
