import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useTheme, type Colour } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touch, type TouchProps } from './touch';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'sunken', ink: 'ink' },
  quiet: { fill: null, ink: 'accent' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
} as const satisfies Record<string, { fill: Colour | null; ink: Colour }>;

interface ButtonProps extends Omit<TouchProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** A screen has one primary button. */
  kind?: keyof typeof KINDS;
  busy?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'secondary',
  busy,
  grow,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { fill, ink } = KINDS[kind];
  return (
    <Touch
      {...rest}
      aria-busy={busy}
      disabled={rest.disabled === true || busy}
      style={[styles.button, fill && { backgroundColor: theme[fill] }, grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : (
        icon && <Icon glyph={icon} colour={ink} />
      )}
      <Text variant="strong" colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps extends Omit<TouchProps, 'children'> {
  label: string;
  icon: Glyph;
  /** Makes it a toggle, and says whether it is on. */
  on?: boolean;
}

function toggleProps(on: boolean | undefined): Pick<TouchProps, 'role' | 'aria-checked'> {
  return on === undefined ? {} : { role: 'switch', 'aria-checked': on };
}

export function IconButton({ label, icon, on, style, ...rest }: IconButtonProps): ReactNode {
  const theme = useTheme();
  return (
    <Touch
      aria-label={label}
      {...toggleProps(on)}
      {...rest}
      style={[styles.round, on && { backgroundColor: theme.accent }, style]}
    >
      <Icon glyph={icon} size={22} colour={on ? 'onAccent' : 'ink'} />
    </Touch>
  );
}

/** An icon over a short label, for a row of tools. */
export function ToolButton({ label, icon, on, style, ...rest }: IconButtonProps): ReactNode {
  const theme = useTheme();
  return (
    <Touch
      {...toggleProps(on)}
      {...rest}
      style={[styles.tool, on && { backgroundColor: theme.accentSoft }, style]}
    >
      <Icon glyph={icon} colour={on ? 'accent' : 'ink'} />
      <Text variant="caption" colour={on ? 'accent' : 'muted'} centred>
        {label}
      </Text>
    </Touch>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', minHeight: TARGET } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  round: { ...centred, width: TARGET, borderRadius: radius.round },
  tool: {
    ...centred,
    flexGrow: 1,
    minWidth: TARGET,
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
  },
});
