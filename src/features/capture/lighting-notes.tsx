import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import type { Library } from '@/library/library';
import { recipeNotesOf } from '@/library/recipes';
import { useAction } from '@/parts/use-action';
import { IconButton } from '@/ui/button';
import { ask } from '@/ui/dialogs';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

async function showNotes(library: Library, batchId: string): Promise<void> {
  const recipe = await recipeNotesOf(library, batchId);
  await ask<void>((close) => (
    <Sheet title="Lighting notes" onClose={close}>
      <Text>
        {recipe.lightingNotes || 'This recipe has none yet. Add them in the Recipes tab.'}
      </Text>
    </Sheet>
  ));
}

export function LightingNotesButton({ batchId }: { batchId: string }): ReactNode {
  const show = useAction(showNotes);
  return <IconButton label="Lighting notes" icon={Lightbulb} onPress={() => show.run(batchId)} />;
}
