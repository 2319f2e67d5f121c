import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, type Size } from '@/domain/geometry';
import type { Picture } from '@/library/pictures';
import { PhotoView } from '@/parts/photo-view';
import { adjustable } from '@/ui/adjustable';
import { Icon } from '@/ui/icon';
import { radius, TARGET } from '@/ui/tokens';

interface Props {
  size: Size;
  reference: Picture;
}

/** Lays the reference over its parent, left of a divider that can be dragged. */
export function Wipe({ size, reference }: Props): ReactNode {
  const [percent, setPercent] = useState(50);
  const live = useSharedValue(percent);
  const pan = usePanGesture({
    minDistance: 0,
    onUpdate: ({ changeX }) => {
      'worklet';
      live.set(clamp(live.get() + (100 * changeX) / size.width, 0, 100));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setPercent, live.get());
    },
  });
  const moveBy = (amount: number): void => {
    live.set(clamp(percent + amount, 0, 100));
    setPercent(clamp(percent + amount, 0, 100));
  };
  const shown = useAnimatedStyle(() => ({ width: (live.get() * size.width) / 100 }));
  const handle = useAnimatedStyle(() => ({ left: (live.get() * size.width) / 100 - TARGET / 2 }));
  return (
    <>
      <Animated.View style={[styles.reference, shown]}>
        <PhotoView picture={reference} label="Reference" size="preview" fit="cover" style={size} />
      </Animated.View>
      <GestureDetector gesture={pan}>
        <Animated.View
          {...adjustable({
            label: 'Divider',
            min: 0,
            max: 100,
            value: percent,
            step: 1,
            nudge: 5,
            moveBy,
          })}
          style={[styles.handle, handle]}
        >
          <View style={styles.knob}>
            <Icon glyph={ChevronsLeftRight} colour="ground" />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const tall = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  reference: {
    ...tall,
    left: 0,
    overflow: 'hidden',
    borderRightWidth: 1,
    borderColor: 'white',
    pointerEvents: 'none',
  },
  handle: { ...tall, width: TARGET, alignItems: 'center', justifyContent: 'center' },
  knob: { padding: 8, borderRadius: radius.round, backgroundColor: 'white' },
});
