import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import type { Affine, Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/pixels';

export function imageOf({ width, height, data }: Pixels): SkImage {
  'worklet';
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const bytes = Skia.Data.fromBytes(new Uint8Array(data.buffer, data.byteOffset, data.length));
  const image = Skia.Image.MakeImage(info, bytes, width * 4);
  if (!image) throw new Error('There is not enough memory for this picture.');
  return image;
}

export function pixelsOf(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!(data instanceof Uint8Array)) throw new Error('The picture could not be read back.');
  return { ...size, data };
}

/** `matrix` maps the image's pixels to the canvas's. */
export function shaderOf(image: SkImage, [a, b, c, d, e, f]: Affine, tiling?: TileMode): SkShader {
  'worklet';
  // Not a default parameter: a worklet cannot reach its imports from there.
  const tile = tiling ?? TileMode.Clamp;
  return image.makeShaderOptions(
    tile,
    tile,
    FilterMode.Linear,
    MipmapMode.None,
    Skia.Matrix([a, c, e, b, d, f, 0, 0, 1]),
  );
}

export function fill(canvas: SkCanvas, shader: SkShader): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawPaint(paint);
}

/** Draws on white. The surface is in memory, so no texture limit applies and no colours convert. */
export function drawImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('There is not enough memory for this picture.');
  try {
    surface.getCanvas().clear(Skia.Color('white'));
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export function compile(source: string): NonNullable<ReturnType<typeof Skia.RuntimeEffect.Make>> {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error('A shader did not compile.');
  return effect;
}
