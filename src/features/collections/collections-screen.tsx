import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatRecent } from '@/domain/format';
import { count } from '@/domain/text';
import { createCollection, listCollections, type CollectionSummary } from '@/library/collections';
import { getProduct } from '@/library/queries';
import { askName } from '@/parts/ask-name';
import { Loaded } from '@/parts/loaded';
import { coverOf, Tile } from '@/parts/product-summary';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { useLibraryQuery } from '@/parts/use-library-query';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/feedback';
import { Grid } from '@/ui/grid';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/tokens';
import { Touch } from '@/ui/touch';
import { useCollectionMenu } from './collection-menu';
import { EarringsArt } from './earrings-art';

export function CollectionsScreen(): ReactNode {
  const collections = useLibraryQuery(listCollections);
  const create = useAction(async (library) => {
    const name = await askName('New collection');
    if (name !== null) router.push(routes.collection(await createCollection(library, name)));
  });
  return (
    <Screen
      title="Collections"
      back={null}
      scroll={false}
      width="page"
      actions={
        <IconButton
          label="Settings"
          icon={Settings}
          onPress={() => router.navigate(routes.settings)}
        />
      }
      footer={
        <Button grow kind="primary" icon={Plus} label="New collection" onPress={create.run} />
      }
    >
      <Loaded query={collections}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              art={<EarringsArt />}
              title="Create your first collection"
              text="Shoot every pair the same way, and export photos that are ready to list. It all stays on this device."
            />
          ) : (
            <Grid
              items={items}
              minWidth={300}
              render={(item) => <CollectionCard collection={item} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function ProductCover({ id }: { id: string }): ReactNode {
  return <Tile picture={coverOf(useLibraryQuery(getProduct, id).data)} />;
}

function CollectionCard({ collection }: { collection: CollectionSummary }): ReactNode {
  const { id, name, productCount, updatedAt, coverProductIds } = collection;
  const openMenu = useCollectionMenu(collection);
  return (
    <Column>
      <Touch onPress={() => router.navigate(routes.collection(id))}>
        <Row gap="xs">
          {[0, 1, 2].map((index) => (
            <Column key={index} fill>
              {coverProductIds[index] ? (
                <ProductCover id={coverProductIds[index]} />
              ) : (
                <Tile picture={null} />
              )}
            </Column>
          ))}
        </Row>
        <Column style={styles.words}>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" colour="muted">
            {`${count(productCount, 'product')} · edited ${formatRecent(updatedAt)}`}
          </Text>
        </Column>
      </Touch>
      <IconButton
        label={`More for ${name}`}
        icon={Ellipsis}
        onPress={openMenu}
        style={styles.menu}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { paddingVertical: space.sm, paddingRight: TARGET },
  menu: { position: 'absolute', right: 0, bottom: space.sm },
});
