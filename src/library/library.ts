import { sql } from 'kysely';
import mitt from 'mitt';
import type { Renderer } from '@/imaging/types';
import type { FileContent, Files } from '@/platform/files/types';
import { Background } from './background';
import type { Db, Tables } from './db';
import { FileKeeper } from './file-keeper';
import { newId } from './ids';

type Events = {
  /** A transaction was committed. */
  changed: undefined;
  photosAdded: Tables['photo'][];
};

/** New files on their way in. Those that no committed row claims are removed afterwards. */
export interface Stage {
  /** Optional: announces many paths in one database write. */
  reserve(paths: string[]): Promise<void>;
  write(path: string, content: FileContent): Promise<void>;
}

/** An open library. Commands and queries are functions that take it first. */
export class Library {
  readonly events = mitt<Events>();
  readonly background: Background;
  private readonly keeper: FileKeeper;

  constructor(
    private id: string,
    /** For reads, and for caches. Inside `read` or `write` use their argument, or it deadlocks. */
    readonly db: Db,
    readonly files: Files,
    readonly renderer: Renderer,
  ) {
    this.keeper = new FileKeeper(db, files);
    this.background = new Background(renderer.lanes);
  }

  pathFor(kind: 'photos' | 'cache' | 'audio' | 'deliveries', name: string): string {
    return `${this.id}/${kind}/${name}`;
  }

  /** Runs several queries with no write between them. */
  read<T>(work: (db: Db) => Promise<T>): Promise<T> {
    return this.db.connection().execute(work);
  }

  /** Runs one transaction, which must do no file work. Files that it lets go of are then removed. */
  async write<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    const result = await this.db.transaction().execute(work);
    this.events.emit('changed');
    await this.keeper.sweep();
    return result;
  }

  /** Runs work that writes new files to the stage, then commits their rows with `write`. */
  async store<T>(work: (stage: Stage) => Promise<T>): Promise<T> {
    const reserved = new Set<string>();
    const releases: (() => Promise<void>)[] = [];
    const reserve = async (paths: string[]): Promise<void> => {
      const fresh = paths.filter((path) => !reserved.has(path));
      if (fresh.length === 0) return;
      releases.push(await this.keeper.hold(fresh));
      await this.keeper.reserve(fresh);
      for (const path of fresh) reserved.add(path);
    };
    try {
      return await work({
        reserve,
        write: async (path, content) => {
          await reserve([path]);
          await this.files.write(path, content);
        },
      });
    } finally {
      await Promise.all([...releases.map((release) => release()), this.keeper.sweep()]);
    }
  }

  /** Keeps stored files on disk while `work` runs, even if their rows are deleted meanwhile. */
  async hold<T>(paths: string[], work: () => Promise<T>): Promise<T> {
    const release = await this.keeper.hold(paths);
    try {
      return await work();
    } finally {
      await release();
    }
  }

  /** Deletes every row and file, those of lost databases too, and starts again under a new id. */
  async erase(): Promise<void> {
    await this.background.cancel();
    const stored = await this.files.list('');
    const folders = new Set([this.id, ...stored.map(({ path }) => path.replace(/\/.*/s, ''))]);
    const id = newId();
    await this.db.transaction().execute(async (tx) => {
      await tx.deleteFrom('collection').execute();
      await tx.deleteFrom('setting').execute();
      await tx.deleteFrom('looseFile').execute();
      await tx
        .insertInto('looseFile')
        .values([...folders].map((path) => ({ path })))
        .execute();
      await tx.updateTable('identity').set({ id }).execute();
    });
    this.id = id;
    this.events.emit('changed');
    await this.keeper.sweep();
    await sql`VACUUM`.execute(this.db);
    await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(this.db);
  }

  async close(): Promise<void> {
    await this.background.cancel();
    await this.keeper.sweep();
    await this.db.destroy();
  }
}
