import CircleCheck from 'lucide-react-native/icons/circle-check';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { isSettled } from '@/domain/status';
import { addCandidates } from '@/library/candidates';
import type { Batch } from '@/library/model';
import { getBatch } from '@/library/queries';
import { useLibrary } from '@/parts/library-context';
import { Loaded } from '@/parts/loaded';
import { routes } from '@/parts/routes';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import type { IncomingFile } from '@/platform/files/types';
import { Button, ToolButton } from '@/ui/button';
import { EmptyState } from '@/ui/feedback';
import { goBack, Neutral, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { LightingNotesButton } from './lighting-notes';
import { Shooting } from './shooting';
import { mustBeStored } from './store-shot';

export function ShootBatchScreen(): ReactNode {
  return (
    <Neutral>
      <Loaded query={useLibraryQuery(getBatch, useRouteId())}>
        {(batch) => <ShootBatch batch={batch} />}
      </Loaded>
    </Neutral>
  );
}

/** One view of every product, then the next view, so that the lights move once a view. */
function ShootBatch({ batch }: { batch: Batch }): ReactNode {
  const library = useLibrary();
  const { products, views } = batch;
  const stops = views.flatMap((_, view) =>
    products.flatMap((product) =>
      product.slots.slice(view, view + 1).map((slot) => ({ product, slot })),
    ),
  );
  const gapFrom = (start: number): number => {
    const gap = stops.findIndex(({ slot }, index) => index >= start && !isSettled(slot));
    return gap < 0 ? stops.length : gap;
  };
  const [at, setAt] = useState(() => gapFrom(0));
  const stop = stops[at];
  const back = routes.board(batch.id);
  const previous = (): void => setAt(at - 1);

  if (!stop) {
    return (
      <Screen title={batch.name} back={back}>
        <EmptyState
          icon={CircleCheck}
          title="That was the last one"
          text="The board shows every photo side by side, and any gaps."
        >
          <Button kind="primary" label="See the board" onPress={() => goBack(back)} />
          <Button label="Retake the last" onPress={previous} />
        </EmptyState>
      </Screen>
    );
  }
  const { product, slot } = stop;
  const store = async (shot: Promise<IncomingFile>): Promise<void> => {
    const next = gapFrom(at + 1);
    // The camera must stay mounted until its last photo is out.
    if (next < stops.length) setAt(next);
    try {
      await mustBeStored(
        addCandidates(library, 'camera', [{ slotId: slot.id, file: await shot, select: true }]),
      );
      if (next === stops.length) setAt(next);
    } catch (error) {
      setAt(at);
      throw error;
    }
  };
  return (
    <Screen
      title={slot.name}
      subtitle={`${product.name}: ${products.indexOf(product) + 1} of ${products.length}`}
      back={back}
      scroll={false}
      width="full"
      actions={<LightingNotesButton batchId={batch.id} />}
    >
      <Text variant="display" centred numberOfLines={1} aria-live="polite">
        {product.name}
      </Text>
      <Shooting
        view={slot}
        target={{ into: 'slot', id: slot.id }}
        onShot={store}
        left={
          <ToolButton icon={SkipBack} label="Previous" disabled={at === 0} onPress={previous} />
        }
        right={<ToolButton icon={SkipForward} label="Next" onPress={() => setAt(at + 1)} />}
      />
    </Screen>
  );
}
