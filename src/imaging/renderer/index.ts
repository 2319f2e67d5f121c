import type { SkCanvas } from '@shopify/react-native-skia';
import { WHOLE } from '@/domain/geometry';
import { systemCopy } from '@/platform/codec/phone';
import { MAX_DECODED_PIXELS } from '@/platform/codec/types';
import type { LocalFile } from '@/platform/files/types';
import { readableBytes, undecodable, type Readable } from '../header/bytes';
import { probe, readBare, readHeader, type FullHeader } from '../header/read-header';
import { encodeJpeg } from '../jpeg/encode';
import { readSamples, renderPlans, type Open, type Original } from '../original';
import { layOutSheet } from '../scene/sheet';
import { imageOf } from '../skia/images';
import { drawMark, encodeDrawing, paint } from '../skia/paint';
import { skiaOriginal } from '../skia/skia-original';
import type { Renderer } from '../types';
import { createLanes } from './lanes';

async function decode(file: Readable, known?: FullHeader): Promise<Original> {
  const header = known ?? (await readHeader(file));
  return skiaOriginal(await readBare(file, header), header);
}

function opener(file: LocalFile): Open {
  return async () => {
    const header = await readHeader(file);
    const { format, width, height } = header;
    // Skia has no HEIC or AVIF decoder, and cannot decode at a smaller size.
    if (format !== 'heic' && format !== 'avif' && width * height <= MAX_DECODED_PIXELS)
      return decode(file, header);
    const copy = await systemCopy(file).catch(undecodable);
    return decode(copy).finally(() => copy.discard());
  };
}

const schedule = createLanes(1);

export const renderer: Renderer = {
  lanes: 1,
  probe,
  render: (file, plans, options) =>
    schedule(() => renderPlans(opener(file), paint, plans, options?.signal), options),
  sample: (file, samples, options) =>
    schedule(() => readSamples(opener(file), samples, options?.signal), options),

  async contactSheet(title, cells) {
    const sheet = await layOutSheet(title, cells);
    const steps: ((canvas: SkCanvas) => void)[] = [];
    for (const { jpeg, box } of sheet.pictures) {
      const size = { width: box.width, height: box.height };
      const [pixels] = await readSamples(
        () => decode(readableBytes(jpeg)),
        [{ region: WHOLE, size }],
      );
      if (pixels) steps.push((canvas) => canvas.drawImage(imageOf(pixels), box.x, box.y));
    }
    const draw = (canvas: SkCanvas): void => {
      for (const step of steps) step(canvas);
      for (const mark of sheet.marks) drawMark(canvas, mark);
    };
    return encodeDrawing(sheet.size, draw, (encoder) => encodeJpeg(encoder, sheet));
  },
};
