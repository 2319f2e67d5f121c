import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Colour } from './theme';

/** Import each one by its own path, so that the rest stay out of the bundle. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  colour?: Colour;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ glyph: Shape, size = 20, colour = 'ink' }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={theme[colour]} strokeWidth={1.75} />
    </View>
  );
}
