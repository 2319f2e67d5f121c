import { incomingFile } from '../files';
import type { ListenForDrops } from './types';

export const listenForDrops: ListenForDrops = (onDrop) => {
  const listening = new AbortController();
  const { signal } = listening;
  const drop = (event: DragEvent): void => {
    const files = [...(event.dataTransfer?.files ?? [])];
    if (files.length === 0) return;
    event.preventDefault();
    onDrop(files.map((file) => incomingFile(file, file.name)));
  };
  addEventListener('dragover', (event) => event.preventDefault(), { signal });
  addEventListener('drop', drop, { signal });
  return () => listening.abort();
};
