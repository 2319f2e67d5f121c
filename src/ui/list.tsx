import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touch, type TouchProps } from './touch';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="md">
      <Row gap="sm">
        <Column fill>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {hint !== undefined && (
            <Text variant="small" colour="muted">
              {hint}
            </Text>
          )}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows, with a rule between them. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={(child as { key?: string }).key ?? index} style={index > 0 && styles.ruled}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface ListRowProps extends Omit<TouchProps, 'children'> {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** In place of the icon: a thumbnail, say. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` has. Null shows nothing. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  danger,
  ...touch
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const chevron = touch.onPress && <Icon glyph={ChevronRight} colour="muted" />;
  const content = (
    <>
      {leading ?? (icon && <Icon glyph={icon} colour={danger ? 'danger' : 'accent'} />)}
      <Column fill>
        <Text colour={danger ? 'danger' : 'ink'}>{title}</Text>
        {detail !== undefined && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!touch.onPress) return <View style={[styles.row, touch.style]}>{content}</View>;
  return (
    <Touch {...touch} style={[styles.row, touch.style]}>
      {content}
    </Touch>
  );
}

interface ToggleProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'disabled' | 'style'
> {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

/** A row that is a switch as a whole. */
export function ToggleRow({ on, onChange, ...row }: ToggleProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={track}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    backgroundColor: theme.surface,
    borderColor: theme.line,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  ruled: { borderTopWidth: 1, borderColor: theme.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  track: {
    width: 48,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: theme.outline,
  },
  trackOn: { backgroundColor: theme.accent, alignItems: 'flex-end' },
  knob: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: theme.surface },
}));
