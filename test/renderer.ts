import sharp, { type Sharp } from 'sharp';
import type { Pixels } from '@/domain/pixels';
import { undecodable } from '@/imaging/header/bytes';
import { probe, readBare, readHeader } from '@/imaging/header/read-header';
import { encodeJpeg, type Encoder } from '@/imaging/jpeg/encode';
import { readSamples, renderPlans, type Open, type Painter } from '@/imaging/original';
import { createLanes } from '@/imaging/renderer/lanes';
import type { Mark } from '@/imaging/scene/marks';
import { layOutSheet } from '@/imaging/scene/sheet';
import { bitmapOriginal } from '@/imaging/software/bitmap-original';
import { paintPixels } from '@/imaging/software/paint';
import type { Renderer } from '@/imaging/types';
import { pixelBitmap } from '@/platform/codec/pixel-bitmap';
import type { LocalFile } from '@/platform/files/types';

function opener(file: LocalFile): Open {
  return async () => {
    const header = await readHeader(file);
    const { data, info } = await sharp(await readBare(file, header), { failOn: 'error' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(undecodable);
    return bitmapOriginal(pixelBitmap({ width: info.width, height: info.height, data }), header);
  };
}

function svgOf(mark: Mark): string {
  if (mark.kind === 'line') {
    const { from, to, width, colour } = mark;
    return `<path d="M${from.x} ${from.y}L${to.x} ${to.y}" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
  }
  const { x, y, width, height } = mark.box;
  if (mark.kind === 'box') {
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${mark.radius}" fill="${mark.colour}"/>`;
  }
  const text = Array.from(mark.text, (letter) => `&#${letter.codePointAt(0)};`).join('');
  return `<text x="${x + width / 2}" y="${y + height / 2}" dy=".35em" text-anchor="middle" font-size="${mark.fontSize}" fill="${mark.colour}">${text}</text>`;
}

function overlayOf({ width, height }: Omit<Pixels, 'data'>, marks: Mark[]): { input: Buffer }[] {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${marks.map(svgOf).join('')}</svg>`;
  return marks.length > 0 ? [{ input: Buffer.from(svg) }] : [];
}

function encoderOf(image: Sharp): Encoder {
  return async (quality) => new Uint8Array(await image.clone().jpeg({ quality }).toBuffer());
}

const paint: Painter = (scene, take) => {
  const { data, width, height } = paintPixels(scene);
  const image = sharp(Buffer.from(data.buffer), { raw: { width, height, channels: 4 } });
  return take(encoderOf(image.composite(overlayOf({ width, height }, scene.marks))));
};

const LANES = 2;
const schedule = createLanes(LANES);

/** The browser's headers, geometry and painter in plain Node, with sharp in place of its codecs. */
export const testRenderer: Renderer = {
  lanes: LANES,
  probe,
  render: (file, plans, options) =>
    schedule(() => renderPlans(opener(file), paint, plans, options?.signal), options),
  sample: (file, samples, options) =>
    schedule(() => readSamples(opener(file), samples, options?.signal), options),

  async contactSheet(title, cells) {
    const sheet = await layOutSheet(title, cells);
    const pictures = await Promise.all(
      sheet.pictures.map(async ({ jpeg, box }) => ({
        input: await sharp(jpeg).resize(box.width, box.height).toBuffer(),
        left: box.x,
        top: box.y,
      })),
    );
    const paper = sharp({ create: { ...sheet.size, channels: 3, background: 'white' } });
    return encodeJpeg(
      encoderOf(paper.composite([...pictures, ...overlayOf(sheet.size, sheet.marks)])),
      sheet,
    );
  },
};
