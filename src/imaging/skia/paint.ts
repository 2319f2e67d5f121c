import { ImageFormat, Skia, StrokeCap, TextAlign, type SkCanvas } from '@shopify/react-native-skia';
import { hasLook } from '@/domain/edit';
import { chain, invert, type Size } from '@/domain/geometry';
import { pictureToSource } from '@/domain/render-plan';
import type { Encoder } from '../jpeg/encode';
import type { Painter } from '../original';
import { LINE_HEIGHT, maxLinesOf, type Mark, type TextMark } from '../scene/marks';
import { sourceToPlate } from '../scene/plate';
import type { Jpeg } from '../types';
import { drawImage, fill, imageOf, shaderOf } from './images';
import { withLook } from './look-shader';

/** A paragraph falls back through the system's fonts, so any script is legible. */
function drawText(canvas: SkCanvas, mark: TextMark): void {
  const { text, box, fontSize, bold, colour } = mark;
  const paragraph = Skia.ParagraphBuilder.Make({
    textAlign: TextAlign.Center,
    maxLines: maxLinesOf(mark),
    ellipsis: '…',
  })
    .pushStyle({
      fontSize,
      color: Skia.Color(colour),
      heightMultiplier: LINE_HEIGHT,
      fontStyle: { weight: bold ? 600 : 400 },
    })
    .addText(text)
    .build();
  paragraph.layout(box.width);
  paragraph.paint(canvas, box.x, box.y + (box.height - paragraph.getHeight()) / 2);
}

export function drawMark(canvas: SkCanvas, mark: Mark): void {
  if (mark.kind === 'text') return drawText(canvas, mark);
  const pen = Skia.Paint();
  pen.setColor(Skia.Color(mark.colour));
  if (mark.kind === 'box')
    return canvas.drawRRect(Skia.RRectXY(mark.box, mark.radius, mark.radius), pen);
  pen.setStrokeWidth(mark.width);
  pen.setStrokeCap(StrokeCap.Round);
  canvas.drawLine(mark.from.x, mark.from.y, mark.to.x, mark.to.y, pen);
}

export function encodeDrawing(
  size: Size,
  draw: (canvas: SkCanvas) => void,
  take: (encoder: Encoder) => Promise<Jpeg>,
): Promise<Jpeg> {
  const image = drawImage(size, draw);
  const encoder: Encoder = (quality) =>
    Promise.resolve(new Uint8Array(image.encodeToBytes(ImageFormat.JPEG, quality)));
  return take(encoder).finally(() => image.dispose());
}

export const paint: Painter = ({ plan, plate }, take) =>
  encodeDrawing(
    plan.size,
    (canvas) => {
      const image = imageOf(plate.pixels);
      const photo = shaderOf(image, invert(chain(pictureToSource(plan), sourceToPlate(plate))));
      fill(canvas, hasLook(plan.look) ? withLook(photo, plan.look, plan.size) : photo);
      photo.dispose();
      image.dispose();
    },
    take,
  );
