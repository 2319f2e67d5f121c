import { createContext, use, type ReactNode } from 'react';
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

/** A tab that was not opened by its address has no route parameters, so the layout passes the id. */
export const CollectionIdContext = createContext('');

export function useCollectionId(): string {
  return use(CollectionIdContext);
}
