import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { getCollection, type Collection } from '@/library/collections';
import { Loaded } from '@/parts/loaded';
import { routes, type CollectionTab } from '@/parts/routes';
import { screenLayout } from '@/parts/screen-scope';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { space, TARGET } from '@/ui/tokens';
import { Touch } from '@/ui/touch';
import { CollectionIdContext } from '@/parts/collection-tab';
import { useCollectionMenu } from './collection-menu';

const TABS: [CollectionTab, string][] = [
  ['products', 'Products'],
  ['recipes', 'Recipes'],
  ['references', 'References'],
  ['exports', 'Exports'],
];

export function CollectionLayout(): ReactNode {
  const query = useLibraryQuery(getCollection, useRouteId());
  return (
    <Loaded query={query}>{(collection) => <CollectionTabs collection={collection} />}</Loaded>
  );
}

function CollectionTabs({ collection }: { collection: Collection }): ReactNode {
  const openMenu = useCollectionMenu(collection, goBack);
  return (
    <Screen
      title={collection.name}
      scroll={false}
      width="page"
      actions={<IconButton label="More" icon={Ellipsis} onPress={openMenu} />}
    >
      <CollectionIdContext value={collection.id}>
        <Tabs
          backBehavior="none"
          screenLayout={screenLayout}
          screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
          tabBar={({ state }) => (
            <TabBar id={collection.id} current={state.routes[state.index]?.name} />
          )}
        >
          {TABS.map(([name]) => (
            <Tabs.Screen key={name} name={name} />
          ))}
        </Tabs>
      </CollectionIdContext>
    </Screen>
  );
}

function TabBar({ id, current }: { id: string; current: string | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" wrap style={styles.bar}>
      {TABS.map(([name, label]) => (
        <Touch
          key={name}
          role="tab"
          aria-selected={name === current}
          style={[styles.tab, name === current && styles.current]}
          onPress={() => router.replace(routes.collection(id, name))}
        >
          <Text variant="label" colour={name === current ? 'accent' : 'muted'}>
            {label}
          </Text>
        </Touch>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { marginHorizontal: space.lg, borderBottomWidth: 1, borderColor: theme.line },
  tab: {
    flexGrow: 1,
    maxWidth: 160,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: theme.accent },
}));
