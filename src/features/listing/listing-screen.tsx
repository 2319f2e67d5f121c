import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Crop from 'lucide-react-native/icons/crop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import Proportions from 'lucide-react-native/icons/proportions';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { ADJUST_KEYS, ADJUSTMENTS, type Adjust, type AdjustKey } from '@/domain/adjust';
import type { Edit } from '@/domain/edit';
import { LISTING_FORMATS, type ListingFormat } from '@/domain/ratio';
import { listingPicture } from '@/library/export/plan';
import { reorderListing } from '@/library/listing';
import { listedSlots, type Candidate, type Product, type Slot } from '@/library/model';
import { updateProduct } from '@/library/products';
import { getProduct } from '@/library/queries';
import { Loaded } from '@/parts/loaded';
import { routes } from '@/parts/routes';
import { UndoButtons } from '@/parts/undo-buttons';
import { useAction } from '@/parts/use-action';
import { useEdit } from '@/parts/use-edit';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { Workbench } from '@/parts/workbench';
import { Button, IconButton, ToolButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { showMenu } from '@/ui/dialogs';
import { EmptyState } from '@/ui/feedback';
import { Row, useWide } from '@/ui/layout';
import { Neutral, Screen } from '@/ui/screen';
import { Slider } from '@/ui/slider';
import { toast } from '@/ui/toast';
import { LivePreview } from './live-preview';
import { OrderGrid } from './order-grid';

const TOOLS = ADJUST_KEYS.map((value) => ({ value, label: ADJUSTMENTS[value].label }));

const formatName = (format: ListingFormat): string =>
  format === 'keep' ? 'Keep view ratios' : `Uniform ${format}`;

function adjusted(change: Partial<Adjust>): (edit: Edit) => Edit {
  return (edit) => ({
    ...edit,
    look: { ...edit.look, adjust: { ...edit.look.adjust, ...change } },
  });
}

export function ListingScreen(): ReactNode {
  const query = useLibraryQuery(getProduct, useRouteId());
  const [slotId, setSlotId] = useState<string | null>(null);
  return (
    <Neutral>
      <Loaded query={query}>
        {(product) => {
          const slots = listedSlots(product);
          const slot = slots.find(({ id }) => id === slotId) ?? slots[0];
          if (slot) return <Listing product={product} slot={slot} onChoose={setSlotId} />;
          return (
            <Screen title={product.name} back={routes.product(product.id)}>
              <EmptyState
                icon={Images}
                title="No photo is selected"
                text="Go back and select one for at least one view."
              />
            </Screen>
          );
        }}
      </Loaded>
    </Neutral>
  );
}

interface Props {
  product: Product;
  slot: Slot & { selected: Candidate };
  onChoose: (slotId: string) => void;
}

function Listing({ product, slot, onChoose }: Props): ReactNode {
  const [tool, setTool] = useState<AdjustKey>('exposure');
  const [showBefore, setShowBefore] = useState(false);
  const { id: photoId, edit } = slot.selected;
  const { adjust } = edit.look;
  const dragged = useSharedValue(adjust[tool]);
  const live = useDerivedValue(() => ({ ...adjust, [tool]: dragged.get() }));
  const slots = listedSlots(product);
  const order = slots.map(({ id }) => id);
  const place = order.indexOf(slot.id);

  const editPhotos = useEdit(product.batchId);
  const set = (value: number): Promise<void> =>
    editPhotos(tool, [photoId], adjusted({ [tool]: value }));
  const applyToAll = async (): Promise<void> => {
    await editPhotos(
      'apply to all',
      slots.map(({ selected }) => selected.id),
      adjusted(adjust),
    );
    toast('Applied to every photo of this listing');
  };
  const reorder = useAction((library, ids: string[]) => reorderListing(library, product, ids));
  const move = (by: number): Promise<void> => {
    const others = order.filter((id) => id !== slot.id);
    onChoose(slot.id);
    return reorder.run([...others.slice(0, place + by), slot.id, ...others.slice(place + by)]);
  };
  const setFormat = useAction((library, format: ListingFormat) =>
    updateProduct(library, product.id, { format }),
  );
  const chooseFormat = (): void =>
    showMenu(
      'Format',
      LISTING_FORMATS.map((format) => ({
        title: formatName(format),
        icon: Proportions,
        onPress: () => setFormat.run(format),
      })),
    );
  const openMenu = (): void =>
    showMenu(slot.name, [
      place > 0 && { title: 'Move earlier', icon: ArrowLeft, onPress: () => move(-1) },
      place < order.length - 1 && { title: 'Move later', icon: ArrowRight, onPress: () => move(1) },
      { title: `Reset ${tool}`, icon: RotateCcw, onPress: () => set(0) },
    ]);

  return (
    <Screen
      title={product.name}
      subtitle={`${slot.name} · ${formatName(product.format)}`}
      back={routes.product(product.id)}
      scroll={false}
      width="full"
      actions={
        <>
          <UndoButtons batchId={product.batchId} />
          <IconButton label="More" icon={Ellipsis} onPress={openMenu} />
        </>
      }
    >
      <Workbench
        stage={(room) => (
          <LivePreview
            room={room}
            picture={listingPicture(product, slot)}
            adjust={live}
            showBefore={showBefore}
          />
        )}
      >
        <OrderGrid
          product={product}
          currentId={slot.id}
          onChoose={onChoose}
          onReorder={reorder.run}
        />
        <Choice
          hideLabel
          scroll={!useWide()}
          label="Adjustment"
          options={TOOLS}
          value={tool}
          onChange={setTool}
        />
        <Slider
          key={`${photoId}-${tool}`}
          {...ADJUSTMENTS[tool]}
          nudge={5}
          value={adjust[tool]}
          live={dragged}
          onCommit={set}
        />
        <Row wrap>
          <ToolButton
            icon={Eye}
            label="Before"
            onPressIn={() => setShowBefore(true)}
            onPressOut={() => setShowBefore(false)}
          />
          <ToolButton
            icon={Crop}
            label="Crop"
            onPress={() =>
              router.navigate(
                routes.crop(photoId, product.format === 'keep' ? undefined : product.format),
              )
            }
          />
          <ToolButton icon={Proportions} label="Format" onPress={chooseFormat} />
          <ToolButton
            icon={CopyCheck}
            label="Apply to all"
            disabled={slots.length < 2}
            onPress={applyToAll}
          />
          <Button
            kind="primary"
            label="Export"
            onPress={() => router.navigate(routes.exportProduct(product.id))}
          />
        </Row>
      </Workbench>
    </Screen>
  );
}
