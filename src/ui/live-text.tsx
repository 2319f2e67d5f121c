import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { themedStyles } from './theme';
import { font, type } from './tokens';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

interface Props {
  value: SharedValue<number>;
  initial: number;
  /** A worklet. */
  format: (value: number) => string;
}

/** A number that follows a drag with no React render. Only a text input's text can be animated. */
export function LiveText({ value, initial, format }: Props): ReactNode {
  const styles = useStyles();
  const text = useAnimatedProps(() => ({ text: format(value.get()) }) as TextInputProps);
  return (
    <View aria-hidden style={styles.inert}>
      <AnimatedInput
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={1.2}
        defaultValue={format(initial)}
        animatedProps={text}
        style={styles.text}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  inert: { pointerEvents: 'none' },
  text: {
    width: 60,
    padding: 0,
    color: theme.ink,
    fontFamily: font.strong,
    fontSize: type.label.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
}));
