import type { Edit } from '@/domain/edit';
import { applyChanges } from '@/library/changes';
import { useLibrary } from './library-context';
import { showError } from './use-action';

type EditPhotos = (
  label: string,
  candidateIds: string[],
  update: (edit: Edit) => Edit,
) => Promise<void>;

/** Edits photos as one step that can be undone. Quick edits queue up; none is dropped. */
export function useEdit(batchId: string): EditPhotos {
  const library = useLibrary();
  return (label, ids, update) =>
    applyChanges(library, batchId, {
      label,
      edits: ids.map((candidateId) => ({ candidateId, update })),
    }).catch(showError);
}
