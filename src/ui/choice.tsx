import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touch, type TouchProps } from './touch';

interface ChipProps extends Omit<TouchProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** With a `role` of radio or checkbox. */
  checked?: boolean;
}

export function Chip({ label, icon, checked, style, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = checked ? 'ground' : 'ink';
  return (
    <Touch aria-checked={checked} {...rest} style={[styles.target, style]}>
      <View style={[styles.chip, checked && styles.checked]}>
        {icon && <Icon glyph={icon} size={16} colour={ink} />}
        <Text variant="label" colour={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface ChoiceProps<Value> {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  /** Keeps the options on one line that scrolls. */
  scroll?: boolean;
}

/** One of a few options, as chips. */
export function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  const { label, hideLabel, options, value, onChange, scroll } = props;
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return (
    <Column>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { columnGap: space.sm },
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: theme.sunken,
  },
  checked: { backgroundColor: theme.ink },
  label: { flexShrink: 1 },
}));
