import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { pictureOf } from '@/library/pictures';
import { deleteRecipe, duplicateRecipe, listRecipes, type Recipe } from '@/library/recipes';
import { listReferences } from '@/library/references';
import { Tile } from '@/parts/product-summary';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { useLibraryQuery } from '@/parts/use-library-query';
import { Button, IconButton } from '@/ui/button';
import { confirmDelete, showMenu } from '@/ui/dialogs';
import { Grid } from '@/ui/grid';
import { Row } from '@/ui/layout';
import { Group, ListRow } from '@/ui/list';
import { TabPage, useCollectionId } from '@/parts/collection-tab';
import { NoRecipe } from './no-recipe';

export function RecipesTab(): ReactNode {
  const id = useCollectionId();
  const recipes = useLibraryQuery(listRecipes, id).data;
  if (!recipes) return null;
  const create = (): void => router.navigate(routes.newRecipe(id));
  return (
    <TabPage
      footer={
        recipes.length > 0 && (
          <Button grow kind="primary" icon={Plus} label="New recipe" onPress={create} />
        )
      }
    >
      {recipes.length === 0 ? (
        <NoRecipe collectionId={id} />
      ) : (
        <Grid items={recipes} minWidth={320} render={(recipe) => <RecipeCard recipe={recipe} />} />
      )}
    </TabPage>
  );
}

function RecipeCard({ recipe }: { recipe: Recipe }): ReactNode {
  const { id, name, views, collectionId } = recipe;
  const references = useLibraryQuery(listReferences, collectionId).data;
  const cover = references?.find((reference) =>
    views.some((view) => view.referenceId === reference.id),
  );
  const duplicate = useAction((library) => duplicateRecipe(library, id));
  const remove = useAction(async (library) => {
    const text = 'Its views, notes and recordings are deleted. References stay.';
    if (await confirmDelete(name, text)) {
      await deleteRecipe(library, id);
    }
  });
  const openMenu = (): void =>
    showMenu(name, [
      { title: 'Duplicate', icon: Copy, onPress: duplicate.run },
      { title: 'Delete', icon: Trash, danger: true, onPress: remove.run },
    ]);
  return (
    <Group>
      <Row>
        <ListRow
          title={name}
          detail={views.map((view) => view.name).join(' · ')}
          leading={
            <Tile picture={cover ? pictureOf(cover.photo, 'free') : null} style={{ width: 64 }} />
          }
          trailing={null}
          style={{ flex: 1 }}
          onPress={() => router.navigate(routes.recipe(id))}
        />
        <IconButton label={`More for ${name}`} icon={Ellipsis} onPress={openMenu} />
      </Row>
    </Group>
  );
}
