import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isExportable, PRODUCT_STATUSES, STATUS_LABELS, type ProductStatus } from '@/domain/status';
import { count, tidy } from '@/domain/text';
import { deleteBatch, renameBatch } from '@/library/batches';
import type { Batch } from '@/library/model';
import { getBatch } from '@/library/queries';
import { Loaded } from '@/parts/loaded';
import { routes } from '@/parts/routes';
import { useItemMenu } from '@/parts/use-item-menu';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { Button, IconButton } from '@/ui/button';
import { Choice, type Option } from '@/ui/choice';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/tokens';
import { BoardRow, ViewHeadings } from './board-row';

const FILTERS: Option<ProductStatus | 'all'>[] = [
  { value: 'all', label: 'All' },
  ...PRODUCT_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
];

export function BoardScreen(): ReactNode {
  const query = useLibraryQuery(getBatch, useRouteId());
  return <Loaded query={query}>{(batch) => <Board batch={batch} />}</Loaded>;
}

function Board({ batch }: { batch: Batch }): ReactNode {
  const { id, name, products } = batch;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ProductStatus | 'all'>('all');
  const wanted = tidy(search).toLowerCase();
  const shown = products.filter(
    (product) =>
      (filter === 'all' || product.status === filter) &&
      `${product.name} ${product.sku}`.toLowerCase().includes(wanted),
  );
  const ready = products.filter((product) => isExportable(product.status)).length;
  const allReady = ready === products.length;
  const back = routes.collection(batch.collectionId);

  const openMenu = useItemMenu(batch, {
    kind: 'batch',
    warning: `Its ${count(products.length, 'product')}, with their photos and exports, will be deleted from this device.`,
    rename: renameBatch,
    remove: deleteBatch,
    onDeleted: () => router.dismissTo(back),
  });

  return (
    <Screen
      title={name}
      subtitle={`${ready} of ${count(products.length, 'product')} ready`}
      back={back}
      scroll={false}
      width="page"
      actions={<IconButton label="More" icon={Ellipsis} onPress={openMenu} />}
      footer={
        <>
          <Button
            grow
            kind={allReady ? 'secondary' : 'primary'}
            icon={Camera}
            label="Shoot"
            onPress={() => router.navigate(routes.shootBatch(id))}
          />
          <Button
            grow
            kind={allReady ? 'primary' : 'secondary'}
            label="Export"
            disabled={ready === 0}
            onPress={() => router.navigate(routes.exportBatch(id))}
          />
        </>
      }
    >
      <Column style={styles.padded}>
        <TextField
          hideLabel
          label="Search"
          placeholder="Search by name or SKU"
          value={search}
          onChangeText={setSearch}
        />
        <Choice
          hideLabel
          scroll
          label="Status"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
        <ViewHeadings views={batch.views} />
      </Column>
      <FlashList
        data={shown}
        keyExtractor={(product) => product.id}
        contentContainerStyle={styles.padded}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <BoardRow product={item} />}
        ListEmptyComponent={
          <Text colour="muted" centred>
            No product matches. Clear the search or choose All.
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
