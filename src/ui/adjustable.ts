import type { ViewProps } from 'react-native';

interface Range {
  label: string;
  min: number;
  max: number;
  value: number;
  text?: string;
  disabled?: boolean;
  /** The move of Shift with an arrow key. */
  step: number;
  /** The move of an arrow key or a screen reader's swipe. */
  nudge: number;
  moveBy: (amount: number) => void;
}

interface KeyEvent {
  key: string;
  shiftKey: boolean;
  preventDefault(): void;
}

const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** Props that let keys and screen readers move something that is otherwise dragged. */
export function adjustable(range: Range): ViewProps {
  const { label, min, max, value, text, disabled, step, nudge, moveBy } = range;
  const onKeyDown = (event: KeyEvent): void => {
    const amount = (ARROWS[event.key] ?? 0) * (event.shiftKey ? step : nudge);
    const move = { Home: min - max, End: max - min }[event.key] ?? amount;
    if (disabled || move === 0) return;
    event.preventDefault();
    moveBy(move);
  };
  return {
    accessible: true,
    tabIndex: disabled ? -1 : 0,
    role: 'slider',
    'aria-label': label,
    'aria-disabled': disabled,
    // Phones hold these as integers; the text carries the exact value.
    'aria-valuemin': Math.floor(min),
    'aria-valuemax': Math.ceil(max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (!disabled) moveBy(nativeEvent.actionName === 'increment' ? nudge : -nudge);
    },
    ...({ onKeyDown } as object),
  };
}
