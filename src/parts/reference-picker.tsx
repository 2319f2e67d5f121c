import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { pictureOf } from '@/library/pictures';
import { listReferences, type Reference } from '@/library/references';
import { Button } from '@/ui/button';
import { ask } from '@/ui/dialogs';
import { Grid } from '@/ui/grid';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Touch } from '@/ui/touch';
import { pickAndImport } from './importing';
import { Tile } from './product-summary';
import { useAction } from './use-action';
import { useLibraryQuery } from './use-library-query';

/** A reference, null for none, or undefined when the maker closed the sheet. */
type Answer = Reference | null | undefined;

export function referenceName({ label, photo }: Reference): string {
  return label || photo.name;
}

export function ReferenceCard({
  reference,
  onPress,
}: {
  reference: Reference;
  onPress: () => void;
}): ReactNode {
  return (
    <Touch onPress={onPress}>
      <Column gap="xs">
        <Tile picture={pictureOf(reference.photo, 'free')} />
        <Text variant="small" numberOfLines={1}>
          {referenceName(reference)}
        </Text>
      </Column>
    </Touch>
  );
}

function ReferencePicker({
  collectionId,
  close,
}: {
  collectionId: string;
  close: (answer: Answer) => void;
}): ReactNode {
  const references = useLibraryQuery(listReferences, collectionId).data ?? [];
  const add = useAction(async (library) => {
    const ids = await pickAndImport(library, { into: 'references', id: collectionId });
    if (ids.length !== 1) return;
    close((await listReferences(library, collectionId)).find(({ id }) => id === ids[0]));
  });
  return (
    <Sheet
      title="Choose a reference"
      onClose={() => close(undefined)}
      footer={
        <>
          <Button grow label="No reference" onPress={() => close(null)} />
          <Button grow kind="primary" icon={ImagePlus} label="Import" onPress={add.run} />
        </>
      }
    >
      {references.length === 0 ? (
        <Text colour="muted">Import a photo that you want the others to match.</Text>
      ) : (
        <Column style={{ height: 320 }}>
          <Grid
            items={references}
            minWidth={88}
            render={(reference) => (
              <ReferenceCard reference={reference} onPress={() => close(reference)} />
            )}
          />
        </Column>
      )}
    </Sheet>
  );
}

export function pickReference(collectionId: string): Promise<Answer> {
  return ask<Answer>((close) => <ReferencePicker collectionId={collectionId} close={close} />);
}
