import { deleteCollection, renameCollection, type Collection } from '@/library/collections';
import { useItemMenu } from '@/parts/use-item-menu';

export function useCollectionMenu(collection: Collection, onDeleted?: () => void): () => void {
  return useItemMenu(collection, {
    kind: 'collection',
    warning:
      'Its products, photos, recipes, recordings and exports are deleted from this device. This cannot be undone.',
    rename: renameCollection,
    remove: deleteCollection,
    onDeleted,
  });
}
