import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { count } from '@/domain/text';
import { listBatches, type BatchSummary } from '@/library/batches';
import { getProduct } from '@/library/queries';
import { listRecipes } from '@/library/recipes';
import { coverOf, StatusBadge, Tile } from '@/parts/product-summary';
import { routes } from '@/parts/routes';
import { useLibraryQuery } from '@/parts/use-library-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/feedback';
import { Grid } from '@/ui/grid';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/list';
import { Text } from '@/ui/text';
import { Touch } from '@/ui/touch';
import { TabPage, useCollectionId } from '@/parts/collection-tab';
import { NoRecipe } from './no-recipe';

export function ProductsTab(): ReactNode {
  const id = useCollectionId();
  const batches = useLibraryQuery(listBatches, id).data;
  const recipes = useLibraryQuery(listRecipes, id).data;
  if (!batches || !recipes) return null;
  if (recipes.length === 0) {
    return (
      <TabPage>
        <NoRecipe collectionId={id} />
      </TabPage>
    );
  }
  const newBatch = (): void => router.navigate(routes.newBatch(id));
  return (
    <TabPage
      footer={<Button grow kind="primary" icon={Plus} label="New batch" onPress={newBatch} />}
    >
      {batches.length === 0 ? (
        <EmptyState
          icon={Gem}
          title="Add your products"
          text="Start a batch with the names of the pairs that you want to shoot: one, or up to fifty."
        />
      ) : (
        <Grid
          items={batches.flatMap((batch) => [batch, ...batch.productIds])}
          minWidth={150}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          spans={(item) => typeof item !== 'string'}
          render={(item) =>
            typeof item === 'string' ? <ProductCard id={item} /> : <BatchHeading batch={item} />
          }
        />
      )}
    </TabPage>
  );
}

function BatchHeading({ batch }: { batch: BatchSummary }): ReactNode {
  const open = (): void => router.navigate(routes.board(batch.id));
  return (
    <Section
      title={batch.name}
      hint={count(batch.productIds.length, 'product')}
      action={<Button icon={LayoutGrid} label="Board" onPress={open} />}
    >
      {null}
    </Section>
  );
}

function ProductCard({ id }: { id: string }): ReactNode {
  const product = useLibraryQuery(getProduct, id).data;
  return (
    <Touch
      aria-label={product ? undefined : 'Product'}
      onPress={() => router.navigate(routes.product(id))}
    >
      <Column gap="xs">
        <Tile picture={coverOf(product)} />
        <Text variant="strong" numberOfLines={1}>
          {product?.name ?? ' '}
        </Text>
        <Row gap="sm" justify="space-between" style={{ minHeight: 24 }}>
          {product && <StatusBadge status={product.status} />}
          <Text variant="small" colour="muted">
            {product && `${product.progress.done}/${product.progress.total}`}
          </Text>
        </Row>
      </Column>
    </Touch>
  );
}
