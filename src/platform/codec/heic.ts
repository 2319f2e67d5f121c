import createLibheif from 'libheif-js/libheif-wasm/libheif';
import wasm from 'libheif-js/libheif-wasm/libheif.wasm';
import { pixelBitmap } from './pixel-bitmap';
import type { Bitmap } from './types';

/** What `heif_js_decode_image2` gives; the library's own types leave it open. */
interface Decoded {
  message?: string;
  channels?: { width: number; height: number; stride: number; data: Uint8Array }[];
}

let compiled: WebAssembly.Module | undefined;

/** Fetches the decoder on first use. */
export async function loadHeicDecoder(): Promise<void> {
  compiled ??= await WebAssembly.compileStreaming(fetch(new URL(String(wasm), location.origin)));
}

/** WebAssembly memory never shrinks, so each photo gets an instance of its own, which goes with it. */
export async function decodeHeic(bytes: Uint8Array): Promise<Bitmap> {
  const heif = createLibheif({
    instantiateWasm: (
      imports: WebAssembly.Imports,
      ready: (made: WebAssembly.Instance) => unknown,
    ) => ready(new WebAssembly.Instance(compiled!, imports)),
  });
  const context = heif.heif_context_alloc();
  heif.heif_context_read_from_memory(context, bytes);
  const decoded = (await heif.heif_js_decode_image2(
    heif.heif_js_context_get_primary_image_handle(context) as Parameters<
      typeof heif.heif_js_decode_image2
    >[0],
    heif.heif_colorspace.heif_colorspace_RGB,
    heif.heif_chroma.heif_chroma_interleaved_RGBA,
  )) as Decoded;
  const plane = decoded.channels?.[0];
  if (!plane) throw new Error(decoded.message);
  return pixelBitmap(plane, plane.stride);
}
