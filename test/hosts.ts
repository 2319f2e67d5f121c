import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join, relative, sep } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { StorageFullError } from '@/domain/errors';
import type { Database, SqlValue } from '@/platform/database/types';
import type { Files, IncomingFile, LocalFile } from '@/platform/files/types';

const SQLITE_FULL = 13;

/** A new, empty folder. Under Jest, it goes when the run ends. */
export function tempFolder(): string {
  return mkdtempSync(join(process.env.TEST_TEMP ?? tmpdir(), 'studio-'));
}

function explain(error: unknown): never {
  const { code, errcode } = error as { code?: string; errcode?: number };
  throw code === 'ENOSPC' || errcode === SQLITE_FULL
    ? new StorageFullError({ cause: error })
    : error;
}

async function explained<T>(work: () => T): Promise<T> {
  try {
    return work();
  } catch (error) {
    return explain(error);
  }
}

/** Real SQLite. Foreign keys start off, as they do in expo-sqlite. */
export function nodeDatabase(path = ':memory:'): Database {
  return {
    async open() {
      const db = new DatabaseSync(path, { enableForeignKeyConstraints: false });
      return {
        exec: (sql) => explained(() => db.exec(sql)),
        query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
          explained(() =>
            Array.from(db.prepare(sql).all(...parameters), (row) => ({ ...row }) as Row),
          ),
        close: async () => db.close(),
      };
    },
    async destroy() {
      if (path === ':memory:') return;
      for (const suffix of ['', '-wal', '-shm', '-journal']) rmSync(path + suffix, { force: true });
    },
  };
}

/** The file at `path`, whose `body` is that path. */
export function localFile(path: string, name = basename(path)): LocalFile {
  const { size } = statSync(path);
  return {
    name,
    size,
    body: path,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const handle = await fs.open(path);
      try {
        await handle.read(bytes, 0, bytes.length, offset);
        return bytes;
      } finally {
        await handle.close();
      }
    },
  };
}

/** What a picker hands over: a temporary file that holds `bytes`. */
export function incomingBytes(bytes: Uint8Array, name: string): IncomingFile {
  const path = join(tempFolder(), 'incoming');
  writeFileSync(path, bytes);
  return { ...localFile(path, name), discard: () => rmSync(path, { force: true }) };
}

/** Real files below `folder`. */
export function nodeFiles(folder: string = tempFolder()): Files {
  const drafts = tempFolder();
  const statOf = (path: string) => statSync(join(folder, path), { throwIfNoEntry: false });
  return {
    open: async (path) => (statOf(path)?.isFile() ? localFile(join(folder, path)) : null),

    async write(path, content) {
      const draft = join(drafts, randomUUID());
      const target = join(folder, path);
      try {
        if ('body' in content) await fs.copyFile(content.body as string, draft);
        else await fs.writeFile(draft, content);
        await fs.mkdir(dirname(target), { recursive: true });
        await fs.rename(draft, target);
      } catch (error) {
        await fs.rm(draft, { force: true });
        explain(error);
      }
    },

    remove: (path) => fs.rm(join(folder, path), { recursive: true, force: true }),

    async list(path) {
      if (!statOf(path)) return [];
      const entries = await fs.readdir(join(folder, path), {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .map((file) => ({
          path: relative(folder, file).replaceAll(sep, '/'),
          size: statSync(file).size,
        }));
    },

    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(drafts);
      return bavail * bsize;
    },
  };
}
