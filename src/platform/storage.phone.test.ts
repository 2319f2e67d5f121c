import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { StorageFullError } from '@/domain/errors';
import { databaseContract } from '../../test/contracts/database';
import { filesContract } from '../../test/contracts/files';
import { meetsContract } from '../../test/contracts/jest';
import { cacheFile, disk, pathOf } from '../../test/stand-ins/native/disk';
import { database } from './database';
import { files, incomingFile } from './files';

describe('the database on a phone', () => meetsContract(databaseContract, () => database));

describe('files on a phone', () => {
  const drafts = join(disk.cache, 'drafts');

  beforeAll(() => {
    mkdirSync(drafts);
    writeFileSync(join(drafts, 'left by a run that died'), 'half');
  });

  meetsContract(filesContract, () => files);

  test.each([
    'The file couldn’t be saved because there isn’t enough space.',
    'Unable to write to a file handle: No space left on device',
    'write failed: ENOSPC (No space left on device)',
  ])('reports a full disk and leaves no draft, old or new: %s', async (fullMessage) => {
    const before = { ...disk };
    Object.assign(disk, { freeBytes: 3, fullMessage });
    await expect(files.write('full', new Uint8Array(4))).rejects.toThrow(StorageFullError);
    Object.assign(disk, before);

    expect(await files.open('full')).toBeNull();
    expect(readdirSync(drafts)).toEqual([]);
  });

  test("discards a picker's copy, and never the maker's own file", () => {
    const copy = cacheFile('copy.jpg', new Uint8Array(1));
    const own = 'content://documents/own.zip';
    writeFileSync(pathOf(own), 'backup');

    for (const uri of [copy, own]) incomingFile(uri, 'name').discard();

    expect([existsSync(pathOf(copy)), existsSync(pathOf(own))]).toEqual([false, true]);
  });
});
