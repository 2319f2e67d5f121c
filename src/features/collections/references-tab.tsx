import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { labelSchema, problemWith } from '@/domain/text';
import {
  deleteReference,
  labelReference,
  listReferences,
  type Reference,
} from '@/library/references';
import { importFiles, pickAndImport } from '@/parts/importing';
import { ReferenceCard, referenceName } from '@/parts/reference-picker';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { useFileDrop } from '@/parts/use-file-drop';
import { useLibraryQuery } from '@/parts/use-library-query';
import type { IncomingFile } from '@/platform/files/types';
import { Button } from '@/ui/button';
import { confirmDelete, promptText, showMenu } from '@/ui/dialogs';
import { EmptyState } from '@/ui/feedback';
import { Grid } from '@/ui/grid';
import { TabPage, useCollectionId } from '@/parts/collection-tab';

export function ReferencesTab(): ReactNode {
  const id = useCollectionId();
  const references = useLibraryQuery(listReferences, id).data;
  const target = { into: 'references', id } as const;
  const add = useAction((library, dropped?: IncomingFile[]) =>
    dropped ? importFiles(library, target, dropped) : pickAndImport(library, target),
  );
  useFileDrop(add.run);
  const label = useAction(async (library, reference: Reference) => {
    const text = await promptText({
      title: 'Label this reference',
      label: 'Label',
      action: 'Save',
      initial: reference.label,
      check: (value) => problemWith(labelSchema, value),
    });
    if (text !== null) await labelReference(library, reference.id, text);
  });
  const remove = useAction(async (library, reference: Reference) => {
    const text = 'Recipes lose it. Products that already use it keep it.';
    if (await confirmDelete('this reference', text)) {
      await deleteReference(library, reference.id);
    }
  });
  const openMenu = (reference: Reference): void =>
    showMenu(referenceName(reference), [
      { title: 'Label', icon: Tag, onPress: () => label.run(reference) },
      { title: 'Delete', icon: Trash, danger: true, onPress: () => remove.run(reference) },
    ]);

  if (!references) return null;
  return (
    <TabPage
      footer={
        <>
          <Button
            grow
            icon={Camera}
            label="Shoot"
            onPress={() => router.navigate(routes.shootReference(id))}
          />
          <Button grow kind="primary" icon={ImagePlus} label="Import" onPress={add.run} />
        </>
      }
    >
      {references.length === 0 ? (
        <EmptyState
          icon={Images}
          title="Add a photo to match"
          text="A reference lies over the camera while you shoot, so that every pair is framed the same way."
        />
      ) : (
        <Grid
          items={references}
          minWidth={150}
          render={(each) => <ReferenceCard reference={each} onPress={() => openMenu(each)} />}
        />
      )}
    </TabPage>
  );
}
