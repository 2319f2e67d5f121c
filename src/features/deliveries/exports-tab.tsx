import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { formatBytes, formatMoment } from '@/domain/format';
import { count } from '@/domain/text';
import { getDeliveries, listDeliveryIds } from '@/library/deliveries';
import { TabPage, useCollectionId } from '@/parts/collection-tab';
import { routes } from '@/parts/routes';
import { useLibraryQuery } from '@/parts/use-library-query';
import { EmptyState } from '@/ui/feedback';
import { Grid } from '@/ui/grid';
import { Group, ListRow } from '@/ui/list';
import { FileThumbnail } from './file-preview';

export function ExportsTab(): ReactNode {
  const ids = useLibraryQuery(listDeliveryIds, useCollectionId()).data;
  if (!ids) return null;
  return (
    <TabPage>
      {ids.length === 0 ? (
        <EmptyState
          icon={Package}
          title="Nothing exported yet"
          text="Open a product, prepare its listing and export it. Every export is kept here."
        />
      ) : (
        <Grid items={ids} minWidth={340} render={(id) => <DeliveryRow id={id} />} />
      )}
    </TabPage>
  );
}

function DeliveryRow({ id }: { id: string }): ReactNode {
  const delivery = useLibraryQuery(getDeliveries, 'id', id).data?.[0];
  return (
    <Group>
      <ListRow
        title={delivery?.productName ?? 'Export'}
        detail={
          delivery &&
          `${formatMoment(delivery.createdAt)}\n${count(delivery.files.length, 'file')} · ${formatBytes(delivery.totalBytes)}`
        }
        leading={<FileThumbnail file={delivery?.files[0]} />}
        onPress={() => router.navigate(routes.delivery(id))}
      />
    </Group>
  );
}
