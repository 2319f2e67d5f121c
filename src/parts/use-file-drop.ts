import { useEffect, useEffectEvent } from 'react';
import { listenForDrops } from '@/platform/file-drop';
import type { IncomingFile } from '@/platform/files/types';
import { useInView } from '@/ui/screen';

/** Takes files dropped on the screen in view. */
export function useFileDrop(onDrop: (files: IncomingFile[]) => unknown): void {
  const inView = useInView();
  const drop = useEffectEvent(onDrop);
  useEffect(() => (inView ? listenForDrops((files) => void drop(files)) : undefined), [inView]);
}
