import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay';

export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function Topmost({ children }: { children: ReactNode }): ReactNode {
  const style = { position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' } as const;
  return createPortal(<div style={style}>{children}</div>, document.body);
}
