import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { formatBytes } from '@/domain/format';
import { storageUse, totalOf } from '@/library/storage';
import { routes } from '@/parts/routes';
import { useAction } from '@/parts/use-action';
import { useLibraryQuery } from '@/parts/use-library-query';
import { clearCaches } from '@/platform/caches';
import { promptText } from '@/ui/dialogs';
import { Group, ListRow, Section } from '@/ui/list';
import { Screen } from '@/ui/screen';

export function SettingsScreen(): ReactNode {
  const collections = useLibraryQuery(storageUse).data ?? [];
  const total = collections.reduce((sum, usage) => sum + totalOf(usage), 0);
  const erase = useAction(async (library) => {
    const typed = await promptText({
      title: 'Delete all local data?',
      label: 'Type DELETE to remove every collection, photo and export. This cannot be undone.',
      action: 'Delete everything',
      check: (value) => (value.trim() === 'DELETE' ? null : 'Type DELETE in capitals.'),
    });
    if (typed === null) return;
    await library.erase();
    await clearCaches();
    router.dismissTo(routes.home);
  });
  return (
    <Screen title="Settings">
      <Section title="Storage" hint="Your library is kept on this device only.">
        <Group>
          <ListRow title="All collections" detail={formatBytes(total)} />
          {collections.map((usage) => (
            <ListRow
              key={usage.id}
              title={usage.name}
              detail={`${formatBytes(usage.photos)} of photos · ${formatBytes(usage.exports)} of exports`}
            />
          ))}
        </Group>
      </Section>
      <Group>
        <ListRow danger icon={Trash} title="Delete all local data" onPress={erase.run} />
      </Group>
    </Screen>
  );
}
