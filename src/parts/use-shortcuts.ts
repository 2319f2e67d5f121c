import { useEffect, useEffectEvent } from 'react';
import { listenForKeys } from '@/platform/shortcuts';
import { useInView } from '@/ui/screen';

/** Keyboard shortcuts for the screen in view, by names such as `space`, `arrowright` or `mod+z`. */
export function useShortcuts(actions: Record<string, (() => unknown) | undefined>): void {
  const inView = useInView();
  const onKey = useEffectEvent((name: string): boolean => {
    actions[name]?.();
    return actions[name] !== undefined;
  });
  useEffect(() => (inView ? listenForKeys((name) => onKey(name)) : undefined), [inView]);
}
