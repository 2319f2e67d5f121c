import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Footer, useInView } from '@/ui/screen';

/** A tab's content above its buttons. Browsers keep the other tabs in the page, so those are hidden. */
export function TabPage({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column fill aria-hidden={!useInView()}>
      {children}
      {Boolean(footer) && <Footer>{footer}</Footer>}
    </Column>
  );
}
