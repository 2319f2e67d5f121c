import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { starterRecipe } from '@/domain/recipe';
import { newId } from '@/library/ids';
import { createRecipe } from '@/library/recipes';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/feedback';

export function NoRecipe({ collectionId }: { collectionId: string }): ReactNode {
  const start = useAction((library) => createRecipe(library, collectionId, starterRecipe(newId)));
  return (
    <EmptyState
      icon={BookOpen}
      title="Start with a recipe"
      text="A recipe lists the views that you shoot of every pair. The starter has Front, Side, Back, Detail, Scale and Worn."
    >
      <Button kind="primary" label="Use the starter recipe" busy={start.busy} onPress={start.run} />
      <Button
        kind="quiet"
        label="Write my own"
        onPress={() => router.navigate(routes.newRecipe(collectionId))}
      />
    </EmptyState>
  );
}
