import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { font, radius, space, TARGET, type } from './tokens';

interface Props extends TextInputProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hideLabel, hint, error, style, ...input }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.muted}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.tall,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {Boolean(error ?? hint) && (
        <Text
          variant="small"
          colour={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  input: {
    fontFamily: font.regular,
    fontSize: type.body.fontSize,
    color: theme.ink,
    minHeight: TARGET,
    padding: space.md,
    backgroundColor: theme.surface,
    borderColor: theme.outline,
    borderWidth: 1,
    borderRadius: radius.control,
    outlineColor: theme.accent,
  },
  tall: { minHeight: 120, lineHeight: type.body.lineHeight, verticalAlign: 'top' },
  invalid: { borderColor: theme.danger },
}));
