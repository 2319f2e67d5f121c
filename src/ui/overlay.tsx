import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { createStore } from './store';

// Not a native modal: iOS refuses to present one, or a picker, while another is up or closing.

const layers = createStore<ReadonlyMap<string, ReactNode>>(new Map());

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app while it is mounted. On phones its children see the root's context only. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  useLayoutEffect(() => {
    const layer = (
      <View
        key={id}
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
    layers.update((all) => new Map(all).set(id, layer));
  });
  useLayoutEffect(
    () => () => layers.update((all) => new Map([...all].filter(([key]) => key !== id))),
    [id],
  );
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return null;
}

/** Wraps the app, and shows overlays above it. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const open = [...layers.useValue().values()];
  return (
    <>
      <View aria-hidden={open.length > 0} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {open}
    </>
  );
}

/** Shows its children above every overlay. Mount it after the host. */
export function Topmost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
