import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Library } from '@/library/library';
import { confirmDelete, showMenu } from '@/ui/dialogs';
import { askName } from './ask-name';
import { useAction } from './use-action';

interface Options {
  kind: 'collection' | 'batch' | 'product';
  /** Says what is deleted with it. */
  warning: string;
  rename: (library: Library, id: string, name: string) => Promise<void>;
  remove: (library: Library, id: string) => Promise<void>;
  onDeleted?: () => void;
}

/** Returns the function that offers to rename or delete an item. */
export function useItemMenu(
  { id, name }: { id: string; name: string },
  { kind, warning, rename, remove, onDeleted }: Options,
): () => void {
  const renaming = useAction(async (library) => {
    const next = await askName(`Rename ${kind}`, name);
    if (next !== null) await rename(library, id, next);
  });
  const removing = useAction(async (library) => {
    if (!(await confirmDelete(name, warning))) return;
    await remove(library, id);
    onDeleted?.();
  });
  return () =>
    showMenu(name, [
      { title: 'Rename', icon: Pencil, onPress: renaming.run },
      { title: 'Delete', icon: Trash, danger: true, onPress: removing.run },
    ]);
}
