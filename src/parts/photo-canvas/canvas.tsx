import { Canvas, createPicture, Picture, useImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Adjust } from '@/domain/adjust';
import type { Look } from '@/domain/edit';
import type { Size } from '@/domain/geometry';
import { fill, shaderOf } from '@/imaging/skia/images';
import { withLook } from '@/imaging/skia/look-shader';

export interface CanvasProps {
  /** The cropped photo, without its look. */
  uri: string;
  size: Size;
  balance: Look['balance'];
  adjust: SharedValue<Adjust>;
}

/** Paints the look as a slider moves, with no React render. */
export default function LookCanvas({ uri, size, balance, adjust }: CanvasProps): ReactNode {
  const image = useImage(uri);
  const { width, height } = size;
  const picture = useDerivedValue(() => {
    const tone = { balance, adjust: adjust.get() };
    return createPicture((canvas) => {
      if (!image) return;
      const photo = shaderOf(image, [width / image.width(), 0, 0, height / image.height(), 0, 0]);
      fill(canvas, withLook(photo, tone, { width, height }));
    });
  });
  return (
    <Canvas colorSpace="srgb" style={size}>
      <Picture picture={picture} />
    </Canvas>
  );
}
