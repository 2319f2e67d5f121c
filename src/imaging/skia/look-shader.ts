import { TileMode, type SkShader } from '@shopify/react-native-skia';
import type { Size } from '@/domain/geometry';
import { toneCurves, type Tone } from '@/domain/look';
import { effectsOf, grainTile, vignetteMask } from '@/domain/look-effects';
import { compile, imageOf, shaderOf } from './images';

const effect = compile(`
  uniform shader photo, curves, mask, tile;
  uniform float vignette, grain;

  half4 main(float2 at) {
    float3 level = photo.eval(at).rgb * 255.0 + 0.5;
    float3 colour = float3(
      curves.eval(float2(level.r, 0.5)).r,
      curves.eval(float2(level.g, 0.5)).g,
      curves.eval(float2(level.b, 0.5)).b);
    colour *= 1.0 - vignette * mask.eval(at).r;
    colour += grain * (tile.eval(at).r - 0.5) * 4.0 * colour * (1.0 - colour);
    return half4(colour, 1.0);
  }`);
const mask = imageOf(vignetteMask());
const tile = imageOf(grainTile());

/** A picture of the given size with a look on it. Previews and the phone's exports both use it. */
export function withLook(photo: SkShader, tone: Tone, size: Size): SkShader {
  'worklet';
  const { vignette, grain, grainSize } = effectsOf(tone.adjust, size);
  return effect.makeShaderWithChildren(
    [vignette, grain],
    [
      photo,
      shaderOf(imageOf({ width: 256, height: 1, data: toneCurves(tone) }), [1, 0, 0, 1, 0, 0]),
      shaderOf(mask, [size.width / mask.width(), 0, 0, size.height / mask.height(), 0, 0]),
      shaderOf(tile, [grainSize, 0, 0, grainSize, 0, 0], TileMode.Repeat),
    ],
  );
}
