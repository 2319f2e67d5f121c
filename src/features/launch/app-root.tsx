import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { messageOf } from '@/domain/errors';
import type { Library } from '@/library/library';
import { resumeImport } from '@/parts/importing';
import { LibraryProvider } from '@/parts/library-context';
import { screenLayout } from '@/parts/screen-scope';
import { showError } from '@/parts/use-action';
import { DialogHost } from '@/ui/dialogs';
import { EmptyState } from '@/ui/feedback';
import { useFontsSettled } from '@/ui/fonts';
import { OverlayHost } from '@/ui/overlay';
import { ThemeContext, useSystemTheme, useTheme } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { useOpening, type Opening } from './use-opening';

export function AppRoot(): ReactNode {
  const opening = useOpening();
  const fontsSettled = useFontsSettled();
  const theme = useSystemTheme();
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.ground }}>
        {fontsSettled && <Launch opening={opening} />}
        <ToastHost />
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

function Launch({ opening }: { opening: Opening }): ReactNode {
  switch (opening.state) {
    case 'opening':
      return null;
    case 'elsewhere':
      return (
        <EmptyState
          icon={AppWindow}
          title="Already open in another tab"
          text="Your library can be open in one tab at a time. Close the other one, and it opens here."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          title="Your library did not open"
          text={messageOf(opening.error)}
        />
      );
    case 'open':
      return <Studio library={opening.library} />;
  }
}

function Studio({ library }: { library: Library }): ReactNode {
  const { ground, isDark } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  useEffect(() => void resumeImport(library).catch(showError), [library]);
  return (
    <LibraryProvider library={library}>
      <ThemeProvider
        value={{
          ...DefaultTheme,
          dark: isDark,
          colors: { ...DefaultTheme.colors, background: ground },
        }}
      >
        <OverlayHost>
          <Stack screenLayout={screenLayout} screenOptions={{ headerShown: false, animation }} />
          <DialogHost />
        </OverlayHost>
      </ThemeProvider>
    </LibraryProvider>
  );
}
