import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { nextSteps, redo, undo } from '@/library/changes';
import type { Library } from '@/library/library';
import { IconButton } from '@/ui/button';
import { useAction } from './use-action';
import { useLibraryQuery } from './use-library-query';
import { useShortcuts } from './use-shortcuts';

function readSteps(library: Library, batchId: string): Promise<ReturnType<typeof nextSteps>> {
  return Promise.resolve(nextSteps(library, batchId));
}

export function UndoButtons({ batchId }: { batchId: string }): ReactNode {
  const steps = useLibraryQuery(readSteps, batchId).data;
  const back = useAction((library) => undo(library, batchId));
  const forward = useAction((library) => redo(library, batchId));
  useShortcuts({ 'mod+z': back.run, 'mod+shift+z': forward.run });
  return (
    <>
      <IconButton
        label={`Undo ${steps?.undo ?? ''}`.trim()}
        icon={Undo}
        disabled={!steps?.undo}
        onPress={back.run}
      />
      {steps?.redo && <IconButton label={`Redo ${steps.redo}`} icon={Redo} onPress={forward.run} />}
    </>
  );
}
