import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme, type Colour } from './theme';
import { type, type TypeStyle } from './tokens';

interface Props extends TextProps {
  variant?: TypeStyle;
  colour?: Colour;
  centred?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  centred,
  level,
  style,
  ...rest
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[type[variant], { color: theme[colour] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
