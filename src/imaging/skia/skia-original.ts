import { Skia, type SkImage, type SkShader } from '@shopify/react-native-skia';
import { chain, invert, type Affine } from '@/domain/geometry';
import { newPixels } from '@/domain/pixels';
import { toEncoded } from '@/domain/srgb';
import { damaged } from '../header/bytes';
import type { ColourSpace } from '../header/colour-space';
import { storedSample } from '../header/orientation';
import type { FullHeader } from '../header/read-header';
import type { Original } from '../original';
import { compile, drawImage, fill, imageOf, pixelsOf, shaderOf } from './images';

const conversion = compile(`
  uniform shader photo, curve;
  uniform float3 red, green, blue;

  half4 main(float2 at) {
    half4 pixel = photo.eval(at);
    float3 level = (pixel.rgb + 1.0 - pixel.a) * 255.0 + 0.5;
    float3 v = float3(
      curve.eval(float2(level.r, 0.5)).r,
      curve.eval(float2(level.g, 0.5)).r,
      curve.eval(float2(level.b, 0.5)).r);
    float3 light = mix(v / 12.92, pow((v + 0.055) / 1.055, float3(2.4)), step(0.04045, v));
    light = saturate(float3(dot(red, light), dot(green, light), dot(blue, light)));
    return half4(mix(light * 12.92, 1.055 * pow(light, float3(1.0 / 2.4)) - 0.055, step(0.0031308, light)), 1.0);
  }`);

/** Skia's surfaces on phones have no colour space, so Display P3 would otherwise come out dull. */
function toSrgb(photo: SkShader, { linear, matrix }: ColourSpace): SkShader {
  const curve = newPixels({ width: 256, height: 1 });
  linear.forEach((light, level) => (curve.data[level * 4] = 255 * toEncoded(light)));
  return conversion.makeShaderWithChildren(matrix, [
    photo,
    shaderOf(imageOf(curve), [1, 0, 0, 1, 0, 0]),
  ]);
}

/** Decodes bytes whose orientation and profile are hidden, and applies both itself. */
export function skiaOriginal(bytes: Uint8Array, header: FullHeader): Original {
  const decoded = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!decoded) throw damaged();
  return {
    read(sample) {
      const { box, size, upright } = storedSample(header, sample, 1);
      let image: SkImage = decoded;
      let from = box;
      const step = (width: number, height: number): Affine =>
        chain(
          [1, 0, 0, 1, -from.x, -from.y],
          [width / from.width, 0, 0, height / from.height, 0, 0],
        );
      const replace = (next: SkImage): void => {
        if (image !== decoded) image.dispose();
        image = next;
      };
      // One bilinear step would break up thin wires, so the size is brought down by halves.
      for (
        let times = 2 ** Math.ceil(Math.log2(box.width / size.width) - 1);
        times > 1;
        times /= 2
      ) {
        const next = { x: 0, y: 0, width: size.width * times, height: size.height * times };
        const shader = shaderOf(image, step(next.width, next.height));
        replace(drawImage(next, (canvas) => fill(canvas, shader)));
        shader.dispose();
        from = next;
      }
      const shader = shaderOf(image, chain(step(size.width, size.height), invert(upright)));
      replace(
        drawImage(sample.size, (canvas) =>
          fill(canvas, header.colours ? toSrgb(shader, header.colours) : shader),
        ),
      );
      const pixels = pixelsOf(image);
      shader.dispose();
      image.dispose();
      return Promise.resolve(pixels);
    },
    close: () => decoded.dispose(),
  };
}
