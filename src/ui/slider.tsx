import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '@/domain/geometry';
import { adjustable } from './adjustable';
import { IconButton } from './button';
import { Row } from './layout';
import { LiveText } from './live-text';
import { themedStyles } from './theme';
import { radius, TARGET } from './tokens';

const THUMB = 24;
/** Within this many points of zero, the thumb rests on it. */
const DETENT = 6;

interface Props {
  label: string;
  min: number;
  max: number;
  step?: number;
  /** How far a button or arrow key moves it. */
  nudge?: number;
  value: number;
  /** Called once, on release. */
  onCommit: (value: number) => unknown;
  /** Follows the thumb on the UI thread, with no React render. */
  live?: SharedValue<number>;
  /** A worklet that words the value shown beside the track. Null shows none. */
  format?: ((value: number) => string) | null;
  disabled?: boolean;
}

export function signed(value: number): string {
  'worklet';
  return value > 0 ? `+${value}` : value < 0 ? `−${-value}` : '0';
}

export function Slider(props: Props): ReactNode {
  const {
    label,
    min,
    max,
    step = 1,
    nudge = step,
    value,
    onCommit,
    format = signed,
    disabled,
  } = props;
  const styles = useStyles();
  const own = useSharedValue(value);
  const live = props.live ?? own;
  const travel = useSharedValue(1);
  useEffect(() => live.set(value), [live, value]);

  const snap = (raw: number): number => {
    'worklet';
    return Number(clamp(Math.round(raw / step) * step, min, max).toFixed(4));
  };
  const follow = ({ x }: { x: number }): void => {
    'worklet';
    const perPoint = (max - min) / travel.get();
    const raw = min + (x - THUMB / 2) * perPoint;
    live.set(snap(Math.abs(raw) < DETENT * perPoint ? 0 : raw));
  };
  const commit = (next: number): void => void onCommit(next);
  const pan = usePanGesture({
    enabled: !disabled,
    minDistance: 0,
    onBegin: follow,
    onUpdate: follow,
    onFinalize: () => {
      'worklet';
      scheduleOnRN(commit, live.get());
    },
  });
  const moveBy = (amount: number): void => {
    const next = snap(live.get() + amount);
    live.set(next);
    commit(next);
  };

  const zero = (clamp(0, min, max) - min) / (max - min);
  const thumb = useAnimatedStyle(() => ({
    transform: [{ translateX: ((live.get() - min) / (max - min)) * travel.get() }],
  }));
  const fill = useAnimatedStyle(() => {
    const at = (live.get() - min) / (max - min);
    return { left: Math.min(at, zero) * travel.get(), width: Math.abs(at - zero) * travel.get() };
  });

  return (
    <Row style={disabled && styles.disabled}>
      <IconButton
        label={`Less ${label.toLowerCase()}`}
        icon={Minus}
        disabled={disabled}
        onPress={() => moveBy(-nudge)}
      />
      <GestureDetector gesture={pan}>
        <View
          {...adjustable({
            label,
            min,
            max,
            value,
            text: format?.(value),
            disabled,
            step,
            nudge,
            moveBy,
          })}
          collapsable={false}
          style={styles.area}
          onLayout={({ nativeEvent }) => travel.set(Math.max(1, nativeEvent.layout.width - THUMB))}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fill]} />
            {min < 0 && <View style={[styles.detent, { left: `${zero * 100}%` }]} />}
          </View>
          <Animated.View style={[styles.thumb, thumb]} />
        </View>
      </GestureDetector>
      <IconButton
        label={`More ${label.toLowerCase()}`}
        icon={Plus}
        disabled={disabled}
        onPress={() => moveBy(nudge)}
      />
      {format && <LiveText value={live} initial={value} format={format} />}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  disabled: { opacity: 0.5 },
  area: { flex: 1, height: TARGET, justifyContent: 'center' },
  track: {
    height: 4,
    marginHorizontal: THUMB / 2,
    borderRadius: radius.round,
    backgroundColor: theme.line,
  },
  fill: {
    position: 'absolute',
    height: 4,
    borderRadius: radius.round,
    backgroundColor: theme.accent,
  },
  detent: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: 12,
    marginLeft: -1,
    backgroundColor: theme.outline,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: theme.accent,
  },
}));
