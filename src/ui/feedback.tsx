import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { themedStyles, useTheme, type Colour } from './theme';
import { radius, space } from './tokens';

const TONES = {
  plain: { fill: 'sunken', ink: 'muted', icon: Info },
  accent: { fill: 'accentSoft', ink: 'accent', icon: Info },
  good: { fill: 'goodSoft', ink: 'good', icon: CircleCheck },
  warn: { fill: 'warnSoft', ink: 'warn', icon: TriangleAlert },
  danger: { fill: 'dangerSoft', ink: 'danger', icon: CircleAlert },
} as const satisfies Record<string, { fill: Colour; ink: Colour; icon: Glyph }>;

export type Tone = keyof typeof TONES;

export function Badge({ label, tone = 'plain' }: { label: string; tone?: Tone }): ReactNode {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[useStyles().badge, { backgroundColor: useTheme()[fill] }]}>
      <Text variant="caption" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  /** A button that acts on it. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'plain', icon, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { fill, ink } = TONES[tone];
  return (
    <Row gap="md" wrap style={[styles.notice, { backgroundColor: useTheme()[fill] }]}>
      <Icon glyph={icon ?? TONES[tone].icon} colour={ink} />
      <Text
        variant="small"
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.noticeText}
      >
        {text}
      </Text>
      {children}
    </Row>
  );
}

interface ProgressProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${total > 0 ? (100 * done) / total : 0}%` }]} />
    </View>
  );
}

interface EmptyStateProps {
  icon?: Glyph;
  /** A drawing in place of the icon. */
  art?: ReactNode;
  title: string;
  /** Says what to do next. */
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, art, title, text, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xl" align="center" justify="center" style={styles.empty}>
      {art}
      {icon && (
        <View style={styles.disc}>
          <Icon glyph={icon} size={32} colour="accent" />
        </View>
      )}
      <Column gap="sm" style={styles.words}>
        <Text variant="title" level={2} centred>
          {title}
        </Text>
        <Text colour="muted" centred>
          {text}
        </Text>
      </Column>
      {children !== undefined && (
        <Column gap="sm" style={styles.words}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  badge: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.round },
  notice: { padding: space.md, borderRadius: radius.control },
  noticeText: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  track: { height: 6, borderRadius: radius.round, backgroundColor: theme.line, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: theme.accent },
  empty: { flexGrow: 1, padding: space.xl },
  words: { width: '100%', maxWidth: 360 },
  disc: { padding: space.xl, borderRadius: radius.round, backgroundColor: theme.accentSoft },
}));
