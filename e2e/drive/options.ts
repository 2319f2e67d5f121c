import { readdirSync, statSync } from 'node:fs';
import { join, parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { ADJUST_KEYS, ADJUSTMENTS, type AdjustKey } from '@/domain/adjust';
import { MAX_BATCH } from '@/domain/product-list';
import { VIEW_RATIOS, type ViewRatio } from '@/domain/ratio';
import { MAX_EDGES } from '@/domain/sizing';

export interface DriveOptions {
  out: string;
  /** Without files, the products are shot with the fake camera. */
  products: { name: string; files: string[] }[];
  views: string[];
  shoot: boolean;
  ratio: ViewRatio;
  edge: string;
  adjust: [AdjustKey, number][];
  reference: string | undefined;
}

const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);
const numbered = (word: string, length: number): string[] =>
  Array.from({ length }, (_, index) => `${word} ${index + 1}`);

function oneOf<T extends string>(option: string, allowed: readonly T[], value: string): T {
  const match = allowed.find((each) => each === value);
  if (!match) throw new Error(`${option} takes ${allowed.join(', ')}, not "${value}".`);
  return match;
}

function entriesOf(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => join(folder, name));
}

/** Files that share a stem are told apart by their extension, since a batch takes no name twice. */
function productsIn(folder: string): DriveOptions['products'] {
  const taken = new Set<string>();
  return entriesOf(folder).map((path) => {
    const { name: stem, base } = parse(path);
    const isFolder = statSync(path).isDirectory();
    const name = isFolder || taken.has(stem.toLowerCase()) ? base : stem;
    taken.add(name.toLowerCase());
    return { name, files: isFolder ? entriesOf(path) : [path] };
  });
}

function adjustmentOf(pair: string): [AdjustKey, number] {
  const [name = '', text] = pair.split('=');
  const key = oneOf('--adjust', ADJUST_KEYS, name);
  const { min, max } = ADJUSTMENTS[key];
  const value = Number(text);
  if (!Number.isInteger(value) || value < min || value > max)
    throw new Error(`${key} takes a whole number from ${min} to ${max}.`);
  return [key, value];
}

export function readOptions(): DriveOptions {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      photos: text,
      shoot: text,
      out: text,
      ratio: text,
      edge: text,
      adjust: text,
      reference: text,
    },
  });
  const { photos, shoot, out, ratio = 'free', edge = '2000', adjust, reference } = values;
  if (!out || !photos === !shoot)
    throw new Error('Give --out DIR, and either --photos DIR or --shoot PxV.');
  const [productCount = 0, viewCount = 0] = (shoot ?? '1x1').split('x').map(Number);
  const products = photos
    ? productsIn(fromCaller(photos))
    : numbered('Pair', productCount).map((name) => ({ name, files: [] }));
  if (!(viewCount > 0) || products.length < 1 || products.length > MAX_BATCH)
    throw new Error(`A batch holds 1 to ${MAX_BATCH} products, with at least one view.`);
  if (shoot && adjust) throw new Error('--adjust goes with --photos.');
  return {
    out: fromCaller(out),
    products,
    views: ['Front', ...numbered('View', viewCount).slice(1)],
    shoot: Boolean(shoot),
    ratio: oneOf('--ratio', VIEW_RATIOS, ratio),
    edge: oneOf('--edge', MAX_EDGES.map(String), edge),
    adjust: adjust?.split(',').map(adjustmentOf) ?? [],
    reference: reference && fromCaller(reference),
  };
}
