import type { Size } from '@/domain/geometry';
import { MAX_DECODED_PIXELS, type Bitmap } from './types';

type Bytes = Uint8Array<ArrayBuffer>;

/** A canvas in main memory: a GPU would only add an upload and a download. */
export function newCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`The browser refused a canvas of ${width}×${height}`);
  return context;
}

export async function encodeCanvas(canvas: OffscreenCanvas, quality: number): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Any format that the browser knows, at full size. */
export async function decodeWhole(bytes: Bytes): Promise<Bitmap> {
  const image = await createImageBitmap(new Blob([bytes]));
  return {
    width: image.width,
    height: image.height,
    scale: 1,
    async read(box) {
      const context = newCanvas(box);
      context.fillStyle = 'white';
      context.fillRect(0, 0, box.width, box.height);
      context.drawImage(image, -box.x, -box.y);
      return context.getImageData(0, 0, box.width, box.height);
    },
    close: () => image.close(),
  };
}

function frameBitmap(frame: VideoFrame, scale: number): Bitmap {
  const { width, height } = frame.visibleRect!;
  let buffer = new Uint8Array();
  return {
    width,
    height,
    scale,
    async read(box) {
      // A frame that keeps its colour at half resolution can only be cut at even pixels.
      const [left, top] = [box.x % 2, box.y % 2];
      const rect = {
        x: box.x - left,
        y: box.y - top,
        width: box.width + left,
        height: box.height + top,
      };
      const length = rect.width * rect.height * 4;
      if (buffer.length < length) buffer = new Uint8Array(length);
      await frame.copyTo(buffer, { rect, format: 'RGBA', colorSpace: 'srgb' });
      for (let row = 0; left + top > 0 && row < box.height; row++) {
        const start = ((row + top) * rect.width + left) * 4;
        buffer.copyWithin(row * box.width * 4, start, start + box.width * 4);
      }
      return { width: box.width, height: box.height, data: buffer };
    },
    close: () => frame.close(),
  };
}

/** Decodes at the least number of eighths that reaches `scale`, where the browser can. It takes the bytes. */
export async function decodeJpeg(bytes: Bytes, stored: Size, scale: number): Promise<Bitmap> {
  // Safari has no ImageDecoder.
  if (typeof ImageDecoder === 'undefined') return decodeWhole(bytes);
  const most = Math.floor(8 * Math.sqrt(MAX_DECODED_PIXELS / (stored.width * stored.height)));
  const eighths = Math.min(8, most, Math.ceil(scale * 8));
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: bytes,
    transfer: [bytes.buffer],
    // Chromium needs both, and takes the largest eighth that is no larger.
    desiredWidth: Math.ceil((stored.width * eighths) / 8),
    desiredHeight: Math.ceil((stored.height * eighths) / 8),
  });
  try {
    const { image } = await decoder.decode();
    const { width, height } = image.visibleRect!;
    const given = Math.max(width, height) / Math.max(stored.width, stored.height);
    return frameBitmap(image, Math.round(given * 8) / 8);
  } finally {
    decoder.close();
  }
}
