import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Columns from 'lucide-react-native/icons/columns-2';
import Crop from 'lucide-react-native/icons/crop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gem from 'lucide-react-native/icons/gem';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Split from 'lucide-react-native/icons/square-split-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactNode } from 'react';
import type { Candidate } from '@/library/model';
import { candidatePicture, pictureOf } from '@/library/pictures';
import { getSlot, type SlotInProduct } from '@/library/queries';
import { setSlotReference, type ReferenceScope } from '@/library/references';
import { deleteCandidates, selectCandidate } from '@/library/slots';
import { pickAndImport } from '@/parts/importing';
import { Loaded } from '@/parts/loaded';
import { PhotoStrip } from '@/parts/photo-strip';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { useShortcuts } from '@/parts/use-shortcuts';
import { Workbench } from '@/parts/workbench';
import { Button, IconButton, ToolButton } from '@/ui/button';
import { confirmDelete, showMenu } from '@/ui/dialogs';
import { EmptyState } from '@/ui/feedback';
import { Row } from '@/ui/layout';
import { goBack, Neutral, Screen } from '@/ui/screen';
import { CloseUp } from './close-up';
import { CompareStage, type CompareMode } from './compare-stage';

export function CompareScreen(): ReactNode {
  const query = useLibraryQuery(getSlot, useRouteId());
  return (
    <Neutral>
      <Loaded query={query}>
        {({ product, slot }) => {
          const first = slot.selected ?? slot.candidates[0];
          return first ? (
            <Compare {...{ product, slot, first }} />
          ) : (
            <NoPhotos {...{ product, slot }} />
          );
        }}
      </Loaded>
    </Neutral>
  );
}

function NoPhotos({ product, slot }: SlotInProduct): ReactNode {
  const add = useAction((library) => pickAndImport(library, { into: 'slot', id: slot.id }));
  return (
    <Screen title={slot.name} subtitle={product.name} back={routes.product(product.id)}>
      <EmptyState
        icon={ImagePlus}
        title="No photos yet"
        text="Import some, or go back and shoot this view."
      >
        <Button kind="primary" label="Import" onPress={add.run} />
      </EmptyState>
    </Screen>
  );
}

function Compare({ product, slot, first }: SlotInProduct & { first: Candidate }): ReactNode {
  const [shownId, setShownId] = useState(first.id);
  const [mode, setMode] = useState<CompareMode>('side');
  const [closeUp, setCloseUp] = useState(false);
  const shown = slot.candidates.find(({ id }) => id === shownId) ?? first;
  const index = slot.candidates.indexOf(shown);
  const picture = candidatePicture(slot, shown);
  const reference = slot.reference && pictureOf(slot.reference, slot.ratio);
  const back = routes.product(product.id);

  const step = (by: number): void => setShownId(slot.candidates[index + by]?.id ?? shown.id);
  const select = useAction(async (library) => {
    await selectCandidate(library, shown.id);
    goBack(back);
  });
  const makeReference = useAction((library, scope: ReferenceScope) =>
    setSlotReference(library, slot.id, shown.photo, scope),
  );
  const remove = useAction(async (library) => {
    if (await confirmDelete('this photo', 'This cannot be undone.'))
      await deleteCandidates(library, [shown.id]);
  });
  const openMenu = (): void =>
    showMenu(`Photo ${index + 1}`, [
      {
        title: 'Use as reference for this product',
        icon: Gem,
        onPress: () => makeReference.run('product'),
      },
      {
        title: 'Use as reference for the batch',
        icon: LayoutGrid,
        onPress: () => makeReference.run('batch'),
      },
      { title: 'Delete photo', icon: Trash, danger: true, onPress: remove.run },
    ]);
  useShortcuts({ arrowleft: () => step(-1), arrowright: () => step(1), enter: select.run });

  return (
    <Screen
      title={slot.name}
      subtitle={`${product.name} · photo ${index + 1} of ${slot.candidates.length}${shown === slot.selected ? ', selected' : ''}`}
      back={back}
      scroll={false}
      width="full"
      actions={<IconButton label="More" icon={Ellipsis} onPress={openMenu} />}
    >
      <Workbench
        stage={(room) =>
          closeUp ? (
            <CloseUp picture={picture} room={room} />
          ) : (
            <CompareStage
              {...{ room, mode, picture, reference }}
              onSwipe={step}
              onPinch={() => setCloseUp(true)}
            />
          )
        }
      >
        <Row>
          <PhotoStrip slot={slot} currentId={shown.id} onPress={({ id }) => setShownId(id)} />
        </Row>
        <Row wrap>
          <ToolButton
            icon={Columns}
            label="Side by side"
            disabled={!reference}
            on={Boolean(reference) && mode === 'side'}
            onPress={() => setMode('side')}
          />
          <ToolButton
            icon={Split}
            label="Slider"
            disabled={!reference}
            on={Boolean(reference) && mode === 'slider'}
            onPress={() => setMode('slider')}
          />
          <ToolButton
            icon={ZoomIn}
            label="Inspect"
            on={closeUp}
            onPress={() => setCloseUp(!closeUp)}
          />
          <ToolButton
            icon={Crop}
            label="Crop"
            onPress={() => router.navigate(routes.crop(shown.id))}
          />
        </Row>
        <Button
          kind="primary"
          icon={Check}
          label="Select for view"
          busy={select.busy}
          onPress={select.run}
        />
      </Workbench>
    </Screen>
  );
}
