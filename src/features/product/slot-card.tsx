import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Columns from 'lucide-react-native/icons/columns-2';
import Gem from 'lucide-react-native/icons/gem';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ratioLabel } from '@/domain/ratio';
import { count } from '@/domain/text';
import type { Photo, Slot } from '@/library/model';
import { candidatePicture, pictureOf } from '@/library/pictures';
import { setSlotReference, type ReferenceScope } from '@/library/references';
import { unskipSlot } from '@/library/slots';
import { pickAndImport } from '@/parts/importing';
import { Tile } from '@/parts/product-summary';
import { pickReference } from '@/parts/reference-picker';
import { routes } from '@/parts/routes';
import { askToSkip } from '@/parts/skip-sheet';
import { useAction } from '@/parts/use-action';
import { ToolButton } from '@/ui/button';
import { showMenu } from '@/ui/dialogs';
import { Column, Row } from '@/ui/layout';
import { Card } from '@/ui/list';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touch } from '@/ui/touch';

function describe({ state, skipReason }: Slot): string {
  const words = { empty: 'To shoot', candidates: 'Choose one', selected: 'Selected' };
  return state === 'skipped' ? `Skipped: ${skipReason}` : words[state];
}

export function SlotCard({ slot, collectionId }: { slot: Slot; collectionId: string }): ReactNode {
  const { id, name, state, candidates, reference } = slot;
  const shown = state === 'skipped' ? null : (slot.selected ?? candidates.at(-1));
  const importPhotos = useAction((library) => pickAndImport(library, { into: 'slot', id }));
  const unskip = useAction((library) => unskipSlot(library, id));
  const setReference = useAction((library, photo: Photo | null, scope: ReferenceScope) =>
    setSlotReference(library, id, photo, scope),
  );
  const chooseReference = async (): Promise<void> => {
    const answer = await pickReference(collectionId);
    if (answer === undefined) return;
    const photo = answer?.photo ?? null;
    showMenu(`Change the ${name} reference for`, [
      { title: 'This product', icon: Gem, onPress: () => setReference.run(photo, 'product') },
      {
        title: 'The whole batch',
        icon: LayoutGrid,
        onPress: () => setReference.run(photo, 'batch'),
      },
    ]);
  };

  return (
    <Card
      role="group"
      aria-label={name}
      style={{ padding: space.md, paddingBottom: space.xs, gap: space.xs }}
    >
      <Row gap="md">
        <Tile
          picture={shown ? candidatePicture(slot, shown) : null}
          icon={state === 'skipped' ? Ban : Camera}
          label={shown?.photo.name}
          style={{ width: 96 }}
        />
        <Column fill>
          <Text variant="heading" level={2}>
            {name}
          </Text>
          <Text variant="label" colour={state === 'selected' ? 'good' : 'muted'}>
            {describe(slot)}
          </Text>
          <Text
            variant="small"
            colour="muted"
          >{`${count(candidates.length, 'photo')} · ${ratioLabel(slot.ratio)}`}</Text>
        </Column>
        <Touch onPress={chooseReference} style={{ alignItems: 'center' }}>
          <Tile
            picture={reference && pictureOf(reference, slot.ratio)}
            icon={ImagePlus}
            style={{ width: 56 }}
          />
          <Text variant="caption" colour="muted" maxFontSizeMultiplier={1.2}>
            Reference
          </Text>
        </Touch>
      </Row>
      <Row wrap>
        <ToolButton
          icon={Camera}
          label="Shoot"
          onPress={() => router.navigate(routes.capture(id))}
        />
        <ToolButton icon={ImagePlus} label="Import" onPress={importPhotos.run} />
        <ToolButton
          icon={Columns}
          label="Compare"
          disabled={candidates.length === 0}
          onPress={() => router.navigate(routes.compare(id))}
        />
        {state === 'skipped' ? (
          <ToolButton icon={Undo} label="Undo skip" onPress={unskip.run} />
        ) : (
          <ToolButton icon={Ban} label="Skip" onPress={() => askToSkip(slot)} />
        )}
      </Row>
    </Card>
  );
}
