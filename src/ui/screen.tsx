import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { ThemeContext, themedStyles, themes, useTheme } from './theme';
import { space, TARGET } from './tokens';

const WIDTHS = { form: 680, page: 1120, full: undefined } as const;

/** False on a screen that another one covers. */
export const InViewContext = createContext(true);

export function useInView(): boolean {
  return use(InViewContext);
}

/** Goes back, or to `fallback` on a screen that was opened by its address. */
export function goBack(fallback = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Gives everything inside the neutral theme. Wrap a route in it wherever colour is judged. */
export function Neutral({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={themes.neutral}>{children}</ThemeContext>;
}

interface Props {
  title: string;
  subtitle?: string;
  /** Where Back leads when there is no history. Null on the first screen, which has no Back. */
  back?: string | null;
  /** Icon buttons for the header. */
  actions?: ReactNode;
  /** Buttons that stay under the thumb. */
  footer?: ReactNode;
  /** Off for content that lays itself out, such as a list or a photo; it then has no padding. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  children?: ReactNode;
}

export function Screen(props: Props): ReactNode {
  const {
    title,
    subtitle,
    back = '/',
    actions,
    footer,
    scroll = true,
    width = 'form',
    children,
  } = props;
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: WIDTHS[width] }];
  const safe = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.screen, safe]}>
      {useInView() && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <Row gap="xs" style={[column, styles.header, back === null && styles.firstHeader]}>
        {back !== null && (
          <IconButton label="Back" icon={ChevronLeft} onPress={() => goBack(back)} />
        )}
        <Column fill>
          <Text
            variant={back === null ? 'display' : 'title'}
            level={1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" colour="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.body]}>{children}</View>
        )}
        {Boolean(footer) && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Buttons that stay under the thumb, below content that scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Row gap="sm" wrap style={[styles.column, styles.buttons]}>
        {children}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.ground },
  column: { width: '100%', alignSelf: 'center' },
  header: { minHeight: TARGET + space.sm, padding: space.xs },
  firstHeader: { paddingLeft: space.lg, paddingTop: space.lg, paddingRight: space.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm, gap: space.xl },
  footer: { borderTopWidth: 1, borderColor: theme.line },
  buttons: { maxWidth: WIDTHS.form, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
