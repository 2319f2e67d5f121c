import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
} from 'react-native-gesture-handler';
import { fitInside, type Size } from '@/domain/geometry';
import type { Picture } from '@/library/pictures';
import { aspectOfPicture, PhotoView } from '@/parts/photo-view';
import { space } from '@/ui/tokens';
import { Wipe } from './wipe';

export type CompareMode = 'side' | 'slider';

const SWIPE = 48;

interface Props {
  room: Size;
  mode: CompareMode;
  picture: Picture;
  reference: Picture | null;
  onSwipe: (by: -1 | 1) => void;
  onPinch: () => void;
}

export function CompareStage({
  room,
  mode,
  picture,
  reference,
  onSwipe,
  onPinch,
}: Props): ReactNode {
  const gesture = useCompetingGestures(
    usePinchGesture({ runOnJS: true, onDeactivate: ({ scale }) => scale > 1 && onPinch() }),
    usePanGesture({
      runOnJS: true,
      maxPointers: 1,
      activeOffsetX: [-16, 16],
      onDeactivate: ({ translationX }) =>
        Math.abs(translationX) > SWIPE && onSwipe(translationX < 0 ? 1 : -1),
    }),
  );
  const aspect = aspectOfPicture(picture);
  const paired = reference && mode === 'side';
  const inRow = fitInside(aspect, { ...room, width: (room.width - space.xs) / 2 });
  const inColumn = fitInside(aspect, { ...room, height: (room.height - space.xs) / 2 });
  const size = paired ? (inRow.width > inColumn.width ? inRow : inColumn) : fitInside(aspect, room);
  return (
    <View style={{ flexDirection: size === inRow ? 'row' : 'column', gap: space.xs }}>
      {paired && (
        <PhotoView
          picture={reference}
          label="Reference"
          size="preview"
          fit="contain"
          style={size}
        />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={size}>
          <PhotoView
            picture={picture}
            label="Candidate"
            size="preview"
            fit="cover"
            style={[size, { pointerEvents: 'none' }]}
          />
        </View>
      </GestureDetector>
      {reference && !paired && <Wipe size={size} reference={reference} />}
    </View>
  );
}
