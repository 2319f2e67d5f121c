import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ask } from '@/ui/dialogs';
import { ProgressBar } from '@/ui/feedback';
import { Sheet } from '@/ui/sheet';
import { createStore, type Store } from '@/ui/store';
import { Text } from '@/ui/text';

export interface Job {
  signal: AbortSignal;
  onProgress: (done: number, total: number) => void;
}

interface Props {
  title: string;
  progress: Store<{ done: number; total: number }>;
  describe: (done: number, total: number) => string;
  cancel: () => void;
}

function ProgressSheet({ title, progress, describe, cancel }: Props): ReactNode {
  const { done, total } = progress.useValue();
  return (
    <Sheet title={title} footer={<Button grow label="Cancel" onPress={cancel} />}>
      <ProgressBar label={title} done={done} total={total} />
      <Text colour="muted">{total > 0 ? describe(done, total) : 'Starting…'}</Text>
    </Sheet>
  );
}

/** Runs long work behind a sheet with its progress and a Cancel button. */
export async function withProgress<T>(
  title: string,
  work: (job: Job) => Promise<T>,
  describe: Props['describe'] = (done, total) => `${done} of ${total}`,
): Promise<T> {
  const controller = new AbortController();
  const progress = createStore({ done: 0, total: 0 });
  let close = (): void => undefined;
  void ask<void>((closeSheet) => {
    close = closeSheet;
    return <ProgressSheet {...{ title, progress, describe }} cancel={() => controller.abort()} />;
  });
  try {
    return await work({
      signal: controller.signal,
      onProgress: (done, total) => progress.update(() => ({ done, total })),
    });
  } finally {
    close();
  }
}
