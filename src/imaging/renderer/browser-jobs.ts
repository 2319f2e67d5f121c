import { WHOLE } from '@/domain/geometry';
import type { Pixels } from '@/domain/pixels';
import type { JpegPlan } from '@/domain/render-plan';
import { decodeJpeg, decodeWhole, encodeCanvas, newCanvas } from '@/platform/codec/browser';
import { decodeHeic, loadHeicDecoder } from '@/platform/codec/heic';
import type { Bitmap } from '@/platform/codec/types';
import { incomingFile } from '@/platform/files';
import { undecodable } from '../header/bytes';
import { readBare, readHeader, type FullHeader } from '../header/read-header';
import { encodeJpeg } from '../jpeg/encode';
import { readSamples, renderPlans, scaleFor, type Open, type Painter } from '../original';
import { layOutSheet } from '../scene/sheet';
import { bitmapOriginal } from '../software/bitmap-original';
import { drawMarks } from '../software/draw-marks';
import { paintPixels } from '../software/paint';
import type { Jpeg, Sample, SheetCell } from '../types';

function decode(
  bytes: Uint8Array<ArrayBuffer>,
  header: FullHeader,
  samples: Sample[],
): Promise<Bitmap> {
  if (header.format === 'jpeg') return decodeJpeg(bytes, header.stored, scaleFor(header, samples));
  return header.format === 'heic' ? decodeHeic(bytes) : decodeWhole(bytes);
}

function opener(blob: Blob): Open {
  return async (samples) => {
    const file = incomingFile(blob, 'original');
    const header = await readHeader(file);
    if (header.format === 'heic') await loadHeicDecoder();
    const bitmap = await decode(await readBare(file, header), header, samples).catch(undecodable);
    return bitmapOriginal(bitmap, header);
  };
}

/** A canvas's memory is otherwise only freed when the garbage collector comes round. */
async function withCanvas<T>(
  context: OffscreenCanvasRenderingContext2D,
  take: () => Promise<T>,
): Promise<T> {
  try {
    return await take();
  } finally {
    context.canvas.width = 0;
  }
}

const paint: Painter = (scene, take) => {
  const context = newCanvas(scene.plan.size);
  context.putImageData(imageDataOf(paintPixels(scene)), 0, 0);
  drawMarks(context, scene.marks);
  return withCanvas(context, () => take((quality) => encodeCanvas(context.canvas, quality)));
};

async function contactSheet(title: string, cells: SheetCell[]): Promise<Jpeg> {
  const sheet = await layOutSheet(title, cells);
  const context = newCanvas(sheet.size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, sheet.size.width, sheet.size.height);
  for (const { jpeg, box } of sheet.pictures) {
    const size = { width: box.width, height: box.height };
    const [pixels] = await readSamples(opener(new Blob([jpeg])), [{ region: WHOLE, size }]);
    context.putImageData(imageDataOf(pixels!), box.x, box.y);
  }
  drawMarks(context, sheet.marks);
  return withCanvas(context, () =>
    encodeJpeg((quality) => encodeCanvas(context.canvas, quality), sheet),
  );
}

function imageDataOf({ data, width, height }: Pixels): ImageData {
  return new ImageData(data as Uint8ClampedArray<ArrayBuffer>, width, height);
}

/** What a worker does for the page. */
export const jobs = {
  render: (blob: Blob, plans: JpegPlan[]): Promise<Jpeg[]> =>
    renderPlans(opener(blob), paint, plans),
  sample: (blob: Blob, samples: Sample[]): Promise<Pixels[]> => readSamples(opener(blob), samples),
  contactSheet,
};

export type Jobs = typeof jobs;
