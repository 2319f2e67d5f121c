import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { addCandidates } from '@/library/candidates';
import { getSlot } from '@/library/queries';
import { addReferences } from '@/library/references';
import { useLibrary } from '@/parts/library-context';
import { Loaded } from '@/parts/loaded';
import { PhotoStrip } from '@/parts/photo-strip';
import { routes } from '@/parts/routes';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { Button } from '@/ui/button';
import { Neutral, Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { LightingNotesButton } from './lighting-notes';
import { Shooting } from './shooting';
import { mustBeStored } from './store-shot';

export function CaptureScreen(): ReactNode {
  const library = useLibrary();
  const slotId = useRouteId();
  const compare = (): void => router.replace(routes.compare(slotId));
  return (
    <Neutral>
      <Loaded query={useLibraryQuery(getSlot, slotId)}>
        {({ product, slot }) => (
          <Screen
            title={slot.name}
            subtitle={product.name}
            back={routes.product(product.id)}
            scroll={false}
            width="full"
            actions={<LightingNotesButton batchId={product.batchId} />}
          >
            <Shooting
              view={slot}
              target={{ into: 'slot', id: slotId }}
              onShot={async (shot) =>
                mustBeStored(addCandidates(library, 'camera', [{ slotId, file: await shot }]))
              }
              left={<PhotoStrip newestFirst slot={slot} onPress={compare} />}
              right={slot.candidates.length > 0 && <Button label="Compare" onPress={compare} />}
            />
          </Screen>
        )}
      </Loaded>
    </Neutral>
  );
}

export function ShootReferenceScreen(): ReactNode {
  const library = useLibrary();
  const id = useRouteId();
  return (
    <Neutral>
      <Screen
        title="New reference"
        back={routes.collection(id, 'references')}
        scroll={false}
        width="full"
      >
        <Shooting
          view={{ ratio: 'free', guide: { type: 'thirds' }, reference: null }}
          target={{ into: 'references', id }}
          onShot={async (shot) => {
            await mustBeStored(addReferences(library, id, [await shot]));
            toast('Added to References');
          }}
        />
      </Screen>
    </Neutral>
  );
}
