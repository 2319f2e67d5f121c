import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { InViewContext } from '@/ui/screen';

function ScreenScope({ children }: { children: ReactNode }): ReactNode {
  return <InViewContext value={useIsFocused()}>{children}</InViewContext>;
}

/** A navigator's `screenLayout`: tells each screen whether it is the one in view. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}
