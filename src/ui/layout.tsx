import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { space, WIDE, type Space } from './tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, wrap, fill, style, ...rest }: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...rest} style={[layout, fill && styles.fill, style]} />;
}

export function Row({ style, ...rest }: StackProps): ReactNode {
  return <Column align="center" {...rest} style={[styles.row, style]} />;
}

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE;
}

interface MeasuredProps extends Omit<ViewProps, 'children'> {
  children: (size: { width: number; height: number }) => ReactNode;
}

/** Fills the room left, and centres what its function makes of that size. */
export function Measured({ children, style, ...rest }: MeasuredProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      {...rest}
      style={[styles.fill, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one measures zero in browsers; it keeps its content.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {size.width > 0 && children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
