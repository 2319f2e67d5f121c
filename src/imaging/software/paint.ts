import { chain, clamp } from '@/domain/geometry';
import { hasTone, toneCurves } from '@/domain/look';
import {
  effectsOf,
  grainTile,
  smoothstep,
  vignetteMask,
  type Effects,
} from '@/domain/look-effects';
import { wordsOf, type Box, type Pixels } from '@/domain/pixels';
import { pictureToSource } from '@/domain/render-plan';
import type { Backdrop } from '../scene/backdrop';
import { sourceToPlate } from '../scene/plate';
import type { Scene } from '../scene/scene';
import { stretched, tiled } from './field';
import { place } from './place';

function paintBackdrop(picture: Pixels, photo: Box, { light, texture, feather }: Backdrop): void {
  const { width, height, data } = picture;
  const [right, bottom] = [photo.x + photo.width, photo.y + photo.height];
  const lightRow = stretched(light, 3, picture);
  const textureRow = tiled(texture, 1, picture);
  for (let y = 0; y < height; y++) {
    const [lights, textures] = [lightRow(y), textureRow(y)];
    const dy = y + 0.5 - clamp(y + 0.5, photo.y, bottom);
    for (let x = 0; x < width; x++) {
      if (dy === 0 && x === photo.x) x = right;
      if (x === width) break;
      const dx = x + 0.5 - clamp(x + 0.5, photo.x, right);
      const share = smoothstep(Math.max(Math.abs(dx), Math.abs(dy)) / feather);
      const mirror =
        clamp(y - 2 * dy, photo.y, bottom - 1) * width + clamp(x - 2 * dx, photo.x, right - 1);
      for (let channel = 0; channel < 3; channel++) {
        const mirrored = data[mirror * 4 + channel]!;
        const made = lights[x * 3 + channel]! + textures[x]! - 128;
        data[(y * width + x) * 4 + channel] = mirrored + (made - mirrored) * share;
      }
    }
  }
}

function applyCurves(picture: Pixels, curves: Uint8Array): void {
  const table = new Int32Array(curves.buffer);
  const words = wordsOf(picture);
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    words[at] =
      (table[word & 255]! & 0xff) |
      (table[(word >> 8) & 255]! & 0xff00) |
      (table[(word >> 16) & 255]! & ~0xffff);
  }
}

function applyEffects(picture: Pixels, { vignette, grain, grainSize }: Effects): void {
  const { width, height, data } = picture;
  const maskRow = stretched(vignetteMask(), 1, picture);
  const grainRow = tiled(grainTile(), grainSize, picture);
  for (let y = 0; y < height; y++) {
    const [masks, grains] = [maskRow(y), grainRow(y)];
    for (let x = 0; x < width; x++) {
      const kept = 1 - (vignette / 255) * masks[x]!;
      const noise = (grain / 255) * 4 * (grains[x]! / 255 - 0.5);
      for (let at = (y * width + x) * 4, end = at + 3; at < end; at++) {
        const level = data[at]! * kept;
        data[at] = level + noise * level * (255 - level);
      }
    }
  }
}

/** Paints all of a scene but its marks. It may paint over the plate. */
export function paintPixels({ plan, plate, photo, backdrop }: Scene): Pixels {
  const { look, size } = plan;
  const picture = place(
    plate.pixels,
    chain(pictureToSource(plan), sourceToPlate(plate)),
    size,
    photo,
  );
  if (backdrop) paintBackdrop(picture, photo, backdrop);
  if (hasTone(look)) applyCurves(picture, toneCurves(look));
  const effects = effectsOf(look.adjust, size);
  if (effects.vignette > 0 || effects.grain > 0) applyEffects(picture, effects);
  return picture;
}
