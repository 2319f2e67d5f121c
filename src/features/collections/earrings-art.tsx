import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

/** A pair of drop earrings in a viewfinder. */
export function EarringsArt(): ReactNode {
  const { accent, accentSoft, muted, ink } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={200} viewBox="0 0 200 200" fill="none" strokeLinecap="round">
        <Rect x={16} y={16} width={168} height={168} rx={8} fill={accentSoft} />
        <Path
          d="M2 34V2h32M166 2h32v32M198 166v32h-32M34 198H2v-32"
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {[70, 130].map((x) => (
          <G key={x} transform={`translate(${x} 0)`}>
            <Path d="M-17 72c-6-40 17-42 17-14v40" stroke={muted} strokeWidth={2} />
            <Circle cy={82} r={5} fill={ink} />
            <Path d="M0 95c9 16 21 29 21 44a21 21 0 0 1-42 0c0-15 12-28 21-44z" fill={accent} />
            <Path d="M-12 138a12 12 0 0 0 8 13" stroke={accentSoft} strokeWidth={2} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
