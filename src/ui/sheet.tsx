import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row, useWide } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { ThemeContext, themedStyles, useTheme } from './theme';
import { radius, space } from './tokens';

interface Props {
  title: string;
  /** Without it, only the sheet's own buttons close it. */
  onClose?: () => void;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

const stay = (): void => undefined;

/** Open while mounted: at the bottom of a phone, in the middle of a wide screen. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose ?? stay}>
      <ThemeContext value={theme}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            style={[
              styles.sheet,
              wide && styles.floating,
              { paddingBottom: insets.bottom + space.lg },
            ]}
          >
            <Row gap="sm" style={styles.header}>
              <Text variant="title" level={2} style={styles.title}>
                {title}
              </Text>
              {onClose && <IconButton label="Close" icon={X} onPress={onClose} />}
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer !== undefined && (
              <Row gap="sm" wrap style={styles.footer}>
                {footer}
              </Row>
            )}
          </View>
        </KeyboardAvoidingView>
      </ThemeContext>
    </Overlay>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: theme.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: theme.ground,
    borderTopLeftRadius: radius.card + space.sm,
    borderTopRightRadius: radius.card + space.sm,
  },
  floating: { marginVertical: 'auto', maxHeight: '90%', borderRadius: radius.card + space.sm },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  title: { flex: 1, paddingVertical: space.sm },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
