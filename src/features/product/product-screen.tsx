import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { isExportable, viewsLeft } from '@/domain/status';
import { count } from '@/domain/text';
import { listProductIds } from '@/library/batches';
import type { Product } from '@/library/model';
import { deleteProduct, renameProduct } from '@/library/products';
import { getProduct } from '@/library/queries';
import { Loaded } from '@/parts/loaded';
import { StatusBadge } from '@/parts/product-summary';
import { routes } from '@/parts/routes';
import { useItemMenu } from '@/parts/use-item-menu';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { Button, IconButton } from '@/ui/button';
import { ProgressBar } from '@/ui/feedback';
import { Column, Row, useWide } from '@/ui/layout';
import { Group, ListRow } from '@/ui/list';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SlotCard } from './slot-card';

export function ProductScreen(): ReactNode {
  const query = useLibraryQuery(getProduct, useRouteId());
  return <Loaded query={query}>{(product) => <ProductPage product={product} />}</Loaded>;
}

function ProductPage({ product }: { product: Product }): ReactNode {
  const { id, name, status, progress, slots, batchId, collectionId } = product;
  const wide = useWide();
  const siblings = useLibraryQuery(listProductIds, batchId).data ?? [];
  const next = siblings[siblings.indexOf(id) + 1];
  const back = routes.collection(collectionId);

  const openMenu = useItemMenu(product, {
    kind: 'product',
    warning: 'Its photos, recordings and exports are deleted from this device.',
    rename: renameProduct,
    remove: deleteProduct,
    onDeleted: () => goBack(back),
  });

  return (
    <Screen
      title={name}
      back={back}
      width="page"
      actions={<IconButton label="More" icon={Ellipsis} onPress={openMenu} />}
      footer={
        <>
          <Button
            grow
            kind={isExportable(status) ? 'primary' : 'secondary'}
            label="Prepare listing"
            disabled={!slots.some((slot) => slot.selected)}
            onPress={() => router.navigate(routes.listing(id))}
          />
          {next && (
            <Button
              icon={ChevronRight}
              label="Next product"
              onPress={() => router.replace(routes.product(next))}
            />
          )}
        </>
      }
    >
      <Column gap="md">
        <Row gap="sm" wrap justify="space-between">
          <StatusBadge status={status} />
          <Text
            variant="small"
            colour="muted"
          >{`${viewsLeft(progress)} · ${progress.done}/${progress.total}`}</Text>
        </Row>
        <ProgressBar label="Views done" {...progress} />
        <Group>
          <ListRow
            icon={LayoutGrid}
            title="Whole batch"
            detail={`${count(Math.max(1, siblings.length), 'product')} on one board: shoot and export together`}
            onPress={() => router.navigate(routes.board(batchId))}
          />
        </Group>
      </Column>
      <Row gap="md" wrap align="stretch">
        {slots.map((slot) => (
          <Column key={slot.id} style={{ width: wide ? '49%' : '100%' }}>
            <SlotCard slot={slot} collectionId={collectionId} />
          </Column>
        ))}
      </Row>
    </Screen>
  );
}
