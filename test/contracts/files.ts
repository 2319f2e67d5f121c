import type { Files } from '@/platform/files/types';
import { failureOf, type Contract } from './contract';

const bytes = (...values: number[]) => Uint8Array.from(values);
const AWKWARD = [
  '50% [gold] #1?.jpg',
  'a|b^{c}&d+e;=.jpg',
  'Ohrringe größer 耳環 💎.jpg',
  '%20.jpg',
];

async function contentOf(files: Files, path: string, offset = 0, length = 100) {
  const file = await files.open(path);
  return file && Array.from(await file.read(offset, length));
}

async function pathsIn(files: Files, folder: string) {
  return (await files.list(folder)).map(({ path }) => path).sort();
}

async function* chunksThen(end: () => unknown) {
  yield bytes(1, 2);
  await end();
  yield bytes(3);
}

function fail(): never {
  throw new Error('cut short');
}

export const filesContract: Contract<Files> = {
  'reads back a file, or any part of it': {
    async observe(files) {
      await files.write('read/deep/a.bin', bytes(9, 1, 2, 3, 4, 9).subarray(1, 5));
      const file = await files.open('read/deep/a.bin');
      const parts = [0, 3, 4, 7].map((offset) => contentOf(files, 'read/deep/a.bin', offset, 2));
      return [file?.name, file?.size, ...(await Promise.all(parts))];
    },
    expected: ['a.bin', 4, [1, 2], [4], [], []],
  },
  'treats what is missing as no error': {
    async observe(files) {
      await files.remove('missing/a');
      return [await files.open('missing/a'), await files.list('missing')];
    },
    expected: [null, []],
  },
  'copies a file over a longer one, and keeps the source': {
    async observe(files) {
      await files.write('copy/from', bytes(1, 2));
      await files.write('copy/to', bytes(7, 7, 7));
      await files.write('copy/to', (await files.open('copy/from'))!);
      return [await contentOf(files, 'copy/from'), await contentOf(files, 'copy/to')];
    },
    expected: [
      [1, 2],
      [1, 2],
    ],
  },
  'shows a streamed file only once it is whole': {
    async observe(files) {
      const seen: unknown[] = [];
      const look = async () =>
        seen.push([await contentOf(files, 'stream/a'), await pathsIn(files, 'stream')]);
      await files.write('stream/a', chunksThen(look));
      await look();
      return seen;
    },
    expected: [
      [null, []],
      [[1, 2, 3], ['stream/a']],
    ],
  },
  'leaves things as they were when a write fails': {
    async observe(files) {
      await files.write('fail/old', bytes(7));
      const first = await failureOf(files.write('fail/old', chunksThen(fail)));
      const second = await failureOf(files.write('fail/new', chunksThen(fail)));
      return [String(first), String(second), await files.list('fail')];
    },
    expected: ['Error: cut short', 'Error: cut short', [{ path: 'fail/old', size: 1 }]],
  },
  'keeps names as they are': {
    async observe(files) {
      for (const name of AWKWARD) await files.write(`names/${name}/${name}`, bytes(1));
      const listed = await pathsIn(files, 'names');
      const opened = await Promise.all(listed.map(async (path) => (await files.open(path))?.name));
      for (const path of listed) await files.remove(path);
      return [listed, opened, await files.list('names')];
    },
    expected: [AWKWARD.toSorted().map((name) => `names/${name}/${name}`), AWKWARD.toSorted(), []],
  },
  'removes a folder, or everything, and can write again': {
    async observe(files) {
      await files.remove('');
      await Promise.all(['a/b/c', 'a/d', 'ab'].map((path) => files.write(path, bytes(1))));
      const before = await pathsIn(files, '');
      await files.remove('a');
      return [before, await pathsIn(files, '')];
    },
    expected: [['a/b/c', 'a/d', 'ab'], ['ab']],
  },
  'tells the free space': {
    observe: async (files) => ((await files.freeBytes()) ?? 0) > 0,
    expected: true,
  },
};
