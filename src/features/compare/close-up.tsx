import type { ComponentRef, ReactNode } from 'react';
import { PixelRatio, ScrollView } from 'react-native';
import type { Size } from '@/domain/geometry';
import { planPicture } from '@/domain/render-plan';
import { PICTURE_EDGES, type Picture } from '@/library/pictures';
import { PhotoView } from '@/parts/photo-view';

/** Scrolls to the middle, where the product usually is. */
function centred(view: ComponentRef<typeof ScrollView> | null, x: number, y: number): void {
  requestAnimationFrame(() => view?.scrollTo({ x, y, animated: false }));
}

/** The picture at one of its pixels to each of the screen's, to scroll around in. */
export function CloseUp({ picture, room }: { picture: Picture; room: Size }): ReactNode {
  const pixels = planPicture(picture.photo, picture.edit, picture.crop, PICTURE_EDGES.closeUp).size;
  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };
  const window = {
    width: Math.min(room.width, size.width),
    height: Math.min(room.height, size.height),
  };
  return (
    <ScrollView
      tabIndex={0}
      ref={(view) => centred(view, 0, (size.height - window.height) / 2)}
      style={[window, { flexGrow: 0 }]}
    >
      <ScrollView
        horizontal
        tabIndex={0}
        ref={(view) => centred(view, (size.width - window.width) / 2, 0)}
      >
        <PhotoView picture={picture} label="Close-up" size="closeUp" fit="cover" style={size} />
      </ScrollView>
    </ScrollView>
  );
}
