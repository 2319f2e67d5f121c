import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { namePart } from '@/domain/file-names';
import { formatBytes, formatMoment } from '@/domain/format';
import { count } from '@/domain/text';
import {
  deleteDeliveries,
  getDeliveries,
  zipOf,
  type Delivery,
  type DeliveryFile,
} from '@/library/deliveries';
import { Loaded } from '@/parts/loaded';
import { withProgress } from '@/parts/progress-sheet';
import { useAction } from '@/parts/use-action';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { prepareShare } from '@/platform/share';
import { Button, IconButton } from '@/ui/button';
import { ask, confirmDelete } from '@/ui/dialogs';
import { Grid } from '@/ui/grid';
import { Group, ListRow } from '@/ui/list';
import { goBack, Screen } from '@/ui/screen';
import { FilePreview, FileThumbnail } from './file-preview';

export function DeliveryScreen(): ReactNode {
  return (
    <Loaded query={useLibraryQuery(getDeliveries, 'id', useRouteId())}>
      {(all) => <Detail deliveries={all} />}
    </Loaded>
  );
}

export function DropScreen(): ReactNode {
  return (
    <Loaded query={useLibraryQuery(getDeliveries, 'runId', useRouteId())}>
      {(all) => <Detail deliveries={all} />}
    </Loaded>
  );
}

function describe({ width, height, bytes, limitedBySource }: DeliveryFile): string {
  return [
    width && `${width} × ${height}`,
    formatBytes(bytes),
    limitedBySource && 'limited by source',
  ]
    .filter(Boolean)
    .join(' · ');
}

function Detail({ deliveries }: { deliveries: Delivery[] }): ReactNode {
  const [first, ...others] = deliveries;
  const title =
    first && others.length === 0 ? first.productName : count(deliveries.length, 'product');
  const files = deliveries.flatMap((delivery) => delivery.files);
  const bytes = files.reduce((sum, file) => sum + file.bytes, 0);
  const share = useAction(async (library) => {
    const send = await withProgress('Packing the ZIP', (job) =>
      prepareShare({
        name: `${namePart(title)}.zip`,
        mimeType: 'application/zip',
        content: zipOf(library, deliveries, job),
      }),
    );
    await send();
  });
  const remove = useAction(async (library) => {
    const text = 'The exported files are deleted. Your photos and edits stay.';
    if (!(await confirmDelete('this export', text))) return;
    await deleteDeliveries(
      library,
      deliveries.map(({ id }) => id),
    );
    goBack();
  });
  return (
    <Screen
      title={title}
      subtitle={`${count(files.length, 'file')} · ${formatBytes(bytes)} · ${formatMoment(first?.createdAt ?? 0)}`}
      scroll={false}
      width="page"
      actions={<IconButton label="Delete export" icon={Trash} onPress={remove.run} />}
      footer={<Button grow kind="primary" icon={Share} label="Share as ZIP" onPress={share.run} />}
    >
      <Grid
        items={files}
        minWidth={340}
        render={(file) => (
          <Group>
            <ListRow
              title={file.name}
              detail={describe(file)}
              leading={<FileThumbnail file={file} />}
              onPress={() => ask<void>((close) => <FilePreview file={file} close={close} />)}
            />
          </Group>
        )}
      />
    </Screen>
  );
}
