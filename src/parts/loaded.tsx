import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/domain/errors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/feedback';
import { useTheme } from '@/ui/theme';
import { routes } from './routes';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a screen once its data is read. Reads take milliseconds, so a spinner would only flash. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { ground } = useTheme();
  if (query.isSuccess) return children(query.data);
  return (
    <View style={{ flex: 1, backgroundColor: ground }}>
      {query.isError && (
        <EmptyState icon={SearchX} title="Nothing to show" text={messageOf(query.error)}>
          <Button
            kind="primary"
            label="Go to Collections"
            onPress={() => router.dismissTo(routes.home)}
          />
        </EmptyState>
      )}
    </View>
  );
}
