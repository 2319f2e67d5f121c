import type { Size } from '@/domain/geometry';
import type { Pixels, Rgb } from '@/domain/pixels';
import { seeded, smoothNoise } from './random';

type Noise = ReturnType<typeof smoothNoise>;

interface Surface {
  colour: Rgb;
  /** The change in brightness at a point, where the picture's long edge is 1. */
  relief(x: number, y: number, noise: Noise): number;
}

const { sin, abs } = Math;
const smooth = (): number => 0;
const fibres: Surface['relief'] = (x, y, noise) =>
  0.012 * noise(x * 500, y * 500) + 0.006 * noise(x * 60, y * 60);

const SURFACES = {
  sweep: { colour: [232, 231, 229], relief: smooth },
  grey: { colour: [168, 169, 171], relief: smooth },
  paper: { colour: [228, 220, 206], relief: fibres },
  blush: { colour: [229, 200, 192], relief: fibres },
  charcoal: { colour: [52, 52, 56], relief: fibres },
  linen: {
    colour: [208, 198, 180],
    relief: (x, y, noise) =>
      0.045 * (noise(x * 420, y * 35) + noise(x * 35, y * 420)) + 0.025 * noise(x * 6, y * 4),
  },
  wood: {
    colour: [176, 132, 90],
    relief: (x, y, noise) =>
      0.1 * (abs(sin(y * 60 + 4 * noise(x * 2.5, y * 7))) - 0.6) + 0.06 * noise(x * 14, y * 380),
  },
  stone: {
    colour: [186, 184, 178],
    relief: (x, y, noise) =>
      0.05 * noise(x * 9, y * 9) + 0.035 * noise(x * 55, y * 55) + 0.05 * noise(x * 300, y * 300),
  },
} satisfies Record<string, Surface>;

export type Backdrop = keyof typeof SURFACES;

export const PLAIN_BACKDROPS: Backdrop[] = ['sweep', 'paper', 'grey', 'blush', 'charcoal'];
export const TEXTURED_BACKDROPS: Backdrop[] = ['linen', 'wood', 'stone'];

/** An empty backdrop under a side light, with the lens's dark corners. */
export function drawBackdrop(backdrop: Backdrop, { width, height }: Size, seed: number): Pixels {
  const { colour, relief }: Surface = SURFACES[backdrop];
  const random = seeded(seed);
  const slopeX = random.between(-0.08, 0.08);
  const slopeY = random.between(-0.08, 0.08);
  const vignette = random.between(0.05, 0.3);
  const noise = smoothNoise(random);
  const edge = Math.max(width, height);
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let row = 0, i = 0; row < height; row++) {
    const y = (row - height / 2) / edge;
    for (let column = 0; column < width; column++, i += 4) {
      const x = (column - width / 2) / edge;
      const light = 1 + slopeX * x + slopeY * y - vignette * (x * x + y * y);
      const level = light * (1 + relief(x, y, noise));
      data[i] = colour[0] * level;
      data[i + 1] = colour[1] * level;
      data[i + 2] = colour[2] * level;
    }
  }
  return { width, height, data };
}
