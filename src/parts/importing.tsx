import * as v from 'valibot';
import { count } from '@/domain/text';
import { addCandidates } from '@/library/candidates';
import type { Ingested, Refusal } from '@/library/ingest';
import type { Library } from '@/library/library';
import { addReferences } from '@/library/references';
import { defineSetting } from '@/library/settings';
import type { IncomingFile } from '@/platform/files/types';
import { picker } from '@/platform/picker';
import { Button } from '@/ui/button';
import { ask } from '@/ui/dialogs';
import { Group, ListRow } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { withProgress } from './progress-sheet';

const targetSchema = v.object({ into: v.picklist(['slot', 'references']), id: v.string() });

/** A slot by its id, or the references of a collection by its id. */
export type ImportTarget = v.InferOutput<typeof targetSchema>;

/** Android may close the app behind its picker, and hand over the photos at the next launch. */
const lastTarget = defineSetting('importTarget', v.nullable(targetSchema), null);

export function showRefusals(refused: readonly Refusal[]): Promise<void> {
  if (refused.length === 0) return Promise.resolve();
  return ask<void>((close) => (
    <Sheet
      title={`${count(refused.length, 'file')} not imported`}
      onClose={close}
      footer={<Button grow kind="primary" label="OK" onPress={close} />}
    >
      <Group>
        {refused.map(({ file, message }, index) => (
          <ListRow key={index} title={file} detail={message} />
        ))}
      </Group>
    </Sheet>
  ));
}

/** Imports with progress, and names the files that could not be read. */
export async function importFiles(
  library: Library,
  target: ImportTarget,
  files: IncomingFile[],
): Promise<string[]> {
  if (files.length === 0) return [];
  const { ids, refused }: Ingested = await withProgress('Importing photos', (job) =>
    target.into === 'references'
      ? addReferences(library, target.id, files, job)
      : addCandidates(
          library,
          'library',
          files.map((file) => ({ slotId: target.id, file })),
          job,
        ),
  );
  await showRefusals(refused);
  return ids;
}

/** Opens the photo picker, and returns the ids of the candidates or references that it added. */
export async function pickAndImport(library: Library, target: ImportTarget): Promise<string[]> {
  // Started together: browsers open a picker only straight after a tap.
  const [files] = await Promise.all([
    picker.pickPhotos('library'),
    lastTarget.set(library, target),
  ]);
  return importFiles(library, target, files);
}

export async function resumeImport(library: Library): Promise<void> {
  const files = await picker.recoverPicked();
  const target = files.length > 0 && (await lastTarget.get(library));
  if (target) await importFiles(library, target, files);
}
