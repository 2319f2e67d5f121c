import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a button unless `role` says otherwise. */
export function Touch({ style, disabled, onPress, ...rest }: TouchProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, { opacity: disabled ? 0.4 : pressed ? 0.6 : 1 }]}
    />
  );
}
