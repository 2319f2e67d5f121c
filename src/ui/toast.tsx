import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Topmost } from './overlay';
import { createStore } from './store';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touch } from './touch';

interface Toast {
  text: string;
  error?: boolean;
  action?: { label: string; onPress: () => unknown };
}

const current = createStore<Toast | null>(null);
const hide = (): void => current.update(() => null);

/** A passing message. An error stays until it is dismissed or replaced. */
export function toast(text: string, options: Omit<Toast, 'text'> = {}): void {
  AccessibilityInfo.announceForAccessibility(text);
  current.update(() => ({ text, ...options }));
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const shown = current.useValue();
  useEffect(() => {
    if (!shown || shown.error) return;
    const timer = setTimeout(hide, shown.action ? 6000 : 3500);
    return () => clearTimeout(timer);
  }, [shown]);

  const action = shown?.action ?? (shown?.error ? { label: 'Dismiss', onPress: hide } : null);
  return (
    <Topmost>
      <View role="status" style={[styles.area, { top: top + TARGET + space.lg }]}>
        {shown && (
          <View style={[styles.toast, shown.error && styles.error]}>
            <Text
              variant="label"
              colour="ground"
              role={shown.error ? 'alert' : undefined}
              style={styles.text}
            >
              {shown.text}
            </Text>
            {action && (
              <Touch
                style={styles.action}
                onPress={() => {
                  hide();
                  action.onPress();
                }}
              >
                <Text variant="label" colour="ground" style={styles.link}>
                  {action.label}
                </Text>
              </Touch>
            )}
          </View>
        )}
      </View>
    </Topmost>
  );
}

const useStyles = themedStyles((theme) => ({
  area: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 480,
    borderRadius: radius.control,
    backgroundColor: theme.ink,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: theme.danger },
  text: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  action: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingRight: space.lg,
    paddingLeft: space.sm,
  },
  link: { textDecorationLine: 'underline' },
}));
