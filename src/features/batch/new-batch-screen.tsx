import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { MAX_BATCH, parseProductList } from '@/domain/product-list';
import { count } from '@/domain/text';
import { createBatch } from '@/library/batches';
import { listRecipes } from '@/library/recipes';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { useLeaveGuard } from '@/parts/use-leave-guard';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

export function NewBatchScreen(): ReactNode {
  const collectionId = useRouteId();
  const recipes = useLibraryQuery(listRecipes, collectionId).data ?? [];
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [text, setText] = useState('');
  const recipe = recipes.find(({ id }) => id === chosenId) ?? recipes[0];
  const { rows, problems, notes } = parseProductList(text);
  const markSaved = useLeaveGuard(rows.length > 0);
  const create = useAction(async (library, recipeId: string) => {
    const [first] = (await createBatch(library, recipeId, rows)).productIds;
    markSaved();
    if (first) router.replace(routes.product(first));
  });

  return (
    <Screen
      title="New batch"
      back={routes.collection(collectionId)}
      footer={
        <Button
          grow
          kind="primary"
          label={rows.length > 0 ? `Create ${count(rows.length, 'product')}` : 'Create products'}
          disabled={!recipe || rows.length === 0 || problems.length > 0}
          busy={create.busy}
          onPress={() => recipe && create.run(recipe.id)}
        />
      }
    >
      <Column>
        <Choice
          label="Recipe"
          options={recipes.map(({ id, name }) => ({ value: id, label: name }))}
          value={recipe?.id ?? null}
          onChange={setChosenId}
        />
        <Text variant="small" colour="muted">
          {recipe?.views.map((view) => view.name).join(' · ')}
        </Text>
      </Column>
      <TextField
        multiline
        label="Product names"
        placeholder={'Moon hoops\nClay arches\nPearl drops'}
        hint={`One per line, up to ${MAX_BATCH}. Rows pasted from a spreadsheet work too: name, SKU, materials.`}
        autoCorrect={false}
        value={text}
        error={problems.length > 0 ? problems.join('\n') : null}
        onChangeText={setText}
        style={{ minHeight: 240 }}
      />
      {notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
    </Screen>
  );
}
