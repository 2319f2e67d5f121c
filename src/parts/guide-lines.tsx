import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Rect } from '@/domain/geometry';
import type { Guide } from '@/domain/recipe';

const across = (y: number, x = 0, w = 1): Rect => ({ x, y, w, h: 0 });
const down = (x: number, y = 0, h = 1): Rect => ({ x, y, w: 0, h });

const LINES = {
  none: [],
  center: [across(0.5, 0.4, 0.2), down(0.5, 0.4, 0.2)],
  thirds: [across(1 / 3), across(2 / 3), down(1 / 3), down(2 / 3)],
};

/** Places a view over a rectangle of its parent. */
export function placed({ x, y, w, h }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}

/** Draws a placement guide over its parent, visible on light and dark photos alike. */
export function GuideLines({ guide }: { guide: Guide }): ReactNode {
  const shapes = guide.type === 'rect' ? [guide.rect] : LINES[guide.type];
  return (
    <View testID={`guide-${guide.type}`} style={[StyleSheet.absoluteFill, styles.inert]}>
      {shapes.map((shape, index) => (
        <View
          key={index}
          style={[placed(shape), styles.shadowed, guide.type === 'rect' ? styles.box : styles.line]}
        />
      ))}
    </View>
  );
}

const WHITE = 'rgba(255, 255, 255, 0.9)';

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  shadowed: { boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.25)' },
  line: { minWidth: 1, minHeight: 1, backgroundColor: WHITE },
  box: { borderWidth: 2, borderColor: WHITE },
});
