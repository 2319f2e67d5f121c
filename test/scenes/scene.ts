import sharp from 'sharp';
import type { Point, Rect, Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/pixels';
import { drawBackdrop, type Backdrop } from './backdrops';
import { COLOURS, DESIGN_NAMES, drawPair, METALS } from './earrings';
import type { Colour, Metal, Pair } from './earrings';
import { expose, type Exposure } from './exposure';
import { seeded } from './random';

/** A pair of earrings on a backdrop. The seed chooses whatever is left out. */
export interface SceneOptions extends Partial<Pair> {
  seed: number;
  size?: Size;
  backdrop?: Backdrop;
  /** Scenes with the same set share their backdrop's grain and lighting, as a drop does. */
  set?: number;
  /** A drop earring's length, as a share of the picture's short edge. 0 leaves the set empty. */
  scale?: number;
  centre?: Point;
  /** How much light the shadow takes, from 0 to 1. */
  shadow?: number;
  /** Lays the pair on a display card. */
  card?: boolean;
}

export interface Scene {
  pixels: Pixels;
  /** The product's true box, without its shadow. */
  box: Rect;
  /** How much of each pixel the product covers, from 0 to 255. */
  cover: Uint8Array;
}

function boundsOf(cover: Uint8Array, { width, height }: Size): Rect {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let i = 0; i < cover.length; i++) {
    if (cover[i]! < 64) continue;
    const x = i % width;
    const y = (i - x) / width;
    if (x < left) left = x;
    if (x >= right) right = x + 1;
    if (y < top) top = y;
    bottom = y + 1;
  }
  return {
    x: left / width,
    y: top / height,
    w: (right - left) / width,
    h: (bottom - top) / height,
  };
}

export async function drawScene(options: SceneOptions): Promise<Scene> {
  const random = seeded(options.seed);
  const { size = { width: 900, height: 1200 }, backdrop = 'sweep', set = options.seed } = options;
  const { scale = 0.5, centre = { x: 0.5, y: 0.5 }, shadow = 0.3 } = options;
  const pair = drawPair({
    design: random.pick(DESIGN_NAMES),
    colour: random.pick(Object.keys(COLOURS) as Colour[]),
    metal: random.pick(Object.keys(METALS) as Metal[]),
    gap: random.between(54, 66),
    lean: [random.between(-6, 6), random.between(-6, 6)],
    ...options,
  });
  const { width, height } = size;
  const unit = (scale * Math.min(width, height)) / 100;
  const layer = (content: string): Buffer =>
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <g transform="translate(${centre.x * width} ${centre.y * height}) scale(${unit})">${content}</g></svg>`);

  const raw = { width, height, channels: 4 } as const;
  const product = await sharp(layer(pair)).ensureAlpha().raw().toBuffer();
  const cover = await sharp(product, { raw }).extractChannel(3).raw().toBuffer();
  const shade = await sharp(
    layer(`<g transform="translate(1.4 2)" opacity="${shadow}">${pair}</g>`),
  )
    .linear([0, 0, 0, 1], [0, 0, 0, 0])
    .blur(Math.max(0.3, unit * 1.5))
    .raw()
    .toBuffer();
  const card = '<rect x="-68" y="-64" width="136" height="132" rx="4" fill="#ece7dd"/>';
  const data = await sharp(drawBackdrop(backdrop, size, set).data, { raw })
    .composite([
      ...(options.card ? [{ input: layer(card) }] : []),
      { input: shade, raw },
      { input: product, raw },
    ])
    .raw()
    .toBuffer();
  return { pixels: { width, height, data }, box: boundsOf(cover, size), cover };
}

/** A scene as a camera's JPEG. */
export async function sceneJpeg(options: SceneOptions, exposure: Exposure = {}): Promise<Buffer> {
  return expose((await drawScene(options)).pixels, { seed: options.seed, ...exposure });
}
