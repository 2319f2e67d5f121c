import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { slideInside } from '@/domain/crop';
import { dragCorner, type Corner } from '@/domain/drag-rect';
import type { Rect, Size } from '@/domain/geometry';
import { TARGET } from '@/ui/tokens';

interface Props {
  label: string;
  /** The size on screen of the parent that it covers. */
  size: Size;
  rect: Rect;
  /** The `w / h` to keep. */
  shape?: number | null;
  onCommit: (rect: Rect) => unknown;
}

/** A rectangle to move by its middle and resize by its corners. */
export function RectEditor({ label, size, rect, shape = null, onCommit }: Props): ReactNode {
  const live = useSharedValue(rect);
  const grab = useSharedValue<{ from: Rect; corner: Corner | null }>({ from: rect, corner: null });
  const { x, y, w, h } = rect;
  useEffect(() => live.set({ x, y, w, h }), [live, x, y, w, h]);
  const commit = (next: Rect): void => void onCommit(next);

  const pan = usePanGesture({
    minDistance: 0,
    onBegin: (touch) => {
      'worklet';
      const from = live.get();
      const side = (at: number, start: number, span: number, points: number): -1 | 0 | 1 => {
        const reach = Math.min(TARGET * 0.75, (span * points) / 3);
        return at < start * points + reach ? -1 : at > (start + span) * points - reach ? 1 : 0;
      };
      const across = side(touch.x, from.x, from.w, size.width);
      const down = side(touch.y, from.y, from.h, size.height);
      grab.set({ from, corner: across !== 0 && down !== 0 ? { x: across, y: down } : null });
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const { from, corner } = grab.get();
      const by = { x: translationX / size.width, y: translationY / size.height };
      live.set(
        corner
          ? dragCorner(from, corner, by, shape)
          : slideInside({ ...from, x: from.x + by.x, y: from.y + by.y }),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(commit, live.get());
    },
  });
  const box = useAnimatedStyle(() => {
    const now = live.get();
    return {
      left: now.x * size.width,
      top: now.y * size.height,
      width: now.w * size.width,
      height: now.h * size.height,
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.area]}
      >
        <Animated.View style={[styles.box, box]}>
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner]} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const CORNERS = [
  { left: 0, top: 0, borderLeftWidth: 3, borderTopWidth: 3 },
  { right: 0, top: 0, borderRightWidth: 3, borderTopWidth: 3 },
  { left: 0, bottom: 0, borderLeftWidth: 3, borderBottomWidth: 3 },
  { right: 0, bottom: 0, borderRightWidth: 3, borderBottomWidth: 3 },
];

const styles = StyleSheet.create({
  area: { overflow: 'hidden' },
  box: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: 'white',
    boxShadow: '0 0 0 2000px rgba(0, 0, 0, 0.55)',
  },
  corner: { position: 'absolute', width: 22, height: 22, borderColor: 'white' },
});
