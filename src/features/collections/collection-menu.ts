import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { deleteCollection, renameCollection, type Collection } from '@/library/collections';
import { askName } from '@/parts/ask-name';
import { useAction } from '@/parts/use-action';
import { confirm, showMenu } from '@/ui/dialogs';

/** Returns the function that offers a collection's actions. */
export function useCollectionMenu({ id, name }: Collection, onDeleted?: () => void): () => void {
  const rename = useAction(async (library) => {
    const next = await askName('Rename collection', name);
    if (next !== null) await renameCollection(library, id, next);
  });
  const remove = useAction(async (library) => {
    const text =
      'Its products, photos, recipes, recordings and exports are deleted from this device. This cannot be undone.';
    if (!(await confirm({ title: `Delete ${name}?`, text, action: 'Delete', danger: true })))
      return;
    await deleteCollection(library, id);
    onDeleted?.();
  });
  return () =>
    showMenu(name, [
      { title: 'Rename', icon: Pencil, onPress: rename.run },
      { title: 'Delete', icon: Trash, danger: true, onPress: remove.run },
    ]);
}
