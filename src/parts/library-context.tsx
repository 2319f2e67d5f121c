import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Library } from '@/library/library';

const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('No library is open.');
  return library;
}

/** Reads again after each commit. Commits that come during a read share the next one. */
function refreshOnChange(library: Library, client: QueryClient): () => void {
  let stale = false;
  let reading = false;
  const refresh = async (): Promise<void> => {
    reading = true;
    while (stale) {
      stale = false;
      const filter = { queryKey: ['library'] };
      // A first read that began before the commit is not restarted by invalidating alone.
      await client.cancelQueries({ ...filter, predicate: ({ state }) => state.data === undefined });
      await client.invalidateQueries(filter);
    }
    reading = false;
  };
  const onChange = (): void => {
    stale = true;
    if (!reading) void refresh();
  };
  library.events.on('changed', onChange);
  return () => library.events.off('changed', onChange);
}

export function LibraryProvider({
  library,
  children,
}: {
  library: Library;
  children: ReactNode;
}): ReactNode {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
          mutations: { networkMode: 'always' },
        },
      }),
  );
  useEffect(() => refreshOnChange(library, client), [library, client]);
  return (
    <LibraryContext value={library}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </LibraryContext>
  );
}
