import * as fc from 'fast-check';
import { cropSize, deriveCrop, ownCrop } from './crop';
import { NO_EDIT } from './edit';
import { distinctParts } from './file-names';
import { aspectOf, contains, WHOLE } from './geometry';
import { parseProductList } from './product-list';
import { ASPECTS, FIXED_RATIOS } from './ratio';
import { outputSize } from './sizing';
import { productStatus } from './status';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const share = (min, max) => fc.integer({ min, max }).map((n) => n / 100);
const size = fc.record({
  width: fc.integer({ min: 50, max: 8000 }),
  height: fc.integer({ min: 50, max: 8000 }),
});
const ratio = fc.constantFrom(...FIXED_RATIOS);
const photo = fc.record({
  source: size,
  viewRatio: ratio,
  edit: fc
    .record({ x: share(-50, 150), y: share(-50, 150), w: share(5, 150), h: share(5, 150) })
    .map((crop) => ({ ...NO_EDIT, crop })),
});

test('a crop lies inside the photo, at the ratio of its view', () => {
  fc.assert(
    fc.property(photo, (framed) => {
      expect(contains(WHOLE, ownCrop(framed))).toBe(true);
      expect(aspectOf(cropSize(framed, ownCrop(framed)))).toBeCloseTo(ASPECTS[framed.viewRatio]);
    }),
  );
});

test('a derived crop keeps all that was framed, unless it says that it trims', () => {
  fc.assert(
    fc.property(photo, ratio, (framed, wanted) => {
      const { rect, fit } = deriveCrop(framed, wanted, { fit: 'trim' });
      expect(contains(WHOLE, rect)).toBe(true);
      expect(aspectOf(cropSize(framed, rect))).toBeCloseTo(ASPECTS[wanted]);
      expect(fit === 'trim' || contains(rect, ownCrop(framed), 1e-5)).toBe(true);
    }),
  );
});

test('an export is never enlarged, and says when its source limits it', () => {
  fc.assert(
    fc.property(size, fc.constantFrom(1200, 2000), (source, pixels) => {
      const long = Math.max(source.width, source.height);
      const { width, height, limitedBySource } = outputSize(source, { edge: 'long', pixels });
      expect([Math.max(width, height), limitedBySource]).toEqual([
        Math.min(long, pixels),
        long < pixels,
      ]);
    }),
  );
});

test('file names are portable and distinct in any letter case', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 80 }),
    fc.constantFrom('a/b', 'A:B', 'con', '..', 'עגילים'),
  );
  fc.assert(
    fc.property(fc.array(text), (texts) => {
      const names = distinctParts(texts);
      expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(texts.length);
      for (const name of names) {
        expect(name).not.toMatch(/[<>:"/\\|?*]|^[. ]|[. ]$|^con$|^$/i);
        expect(Buffer.byteLength(name)).toBeLessThan(110);
      }
    }),
  );
});

test('a product is ready when no view is open and one is selected', () => {
  const slots = {
    empty: { skipReason: null, selectedId: null, candidates: [] },
    open: { skipReason: null, selectedId: null, candidates: [1] },
    selected: { skipReason: null, selectedId: 'a', candidates: [1] },
    skipped: { skipReason: 'Damaged', selectedId: 'a', candidates: [1] },
  };
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...Object.keys(slots)), { minLength: 1, maxLength: 4 }),
      (kinds) => {
        const ready =
          kinds.includes('selected') && !kinds.includes('empty') && !kinds.includes('open');
        const unready = kinds.every((kind) => kind === 'empty') ? 'draft' : 'shooting';
        expect(
          productStatus(
            { revision: 1, exportedRevision: null },
            kinds.map((kind) => slots[kind]),
          ),
        ).toBe(ready ? 'ready' : unready);
      },
    ),
  );
});

test('a pasted list reads the same as a clean one, and its problems name their lines', () => {
  expect(
    parseProductList('\uFEFF Moon \r\n\r\n"Sun" hoops\t\r\n').rows.map(({ name }) => name),
  ).toEqual(['Moon', '"Sun" hoops']);
  expect(parseProductList('SKU\tName\nE1\tMoon').rows).toEqual([
    { name: 'Moon', sku: 'E1', materials: '' },
  ]);
  expect(parseProductList('Moon\n\nmoon').problems).toEqual([
    'Line 3: “moon” is already on line 1.',
  ]);
  const many = Array.from({ length: 51 }, (_, index) => `Pair ${index}`).join('\n');
  expect(parseProductList(many).problems).toEqual([expect.stringMatching(/^Line 51/)]);
});
