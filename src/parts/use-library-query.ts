import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Library } from '@/library/library';
import { useInView } from '@/ui/screen';
import { useLibrary } from './library-context';

const keys = new WeakMap<object, number>();
let known = 0;

function keyOf(query: object): number {
  if (!keys.has(query)) keys.set(query, ++known);
  return keys.get(query) ?? 0;
}

/**
 * Runs `query(library, ...args)`, and again after each commit while the screen is in view. `query`
 * must be a module-level function, the arguments JSON, and the result never undefined.
 */
export function useLibraryQuery<Args extends unknown[], Data>(
  query: (library: Library, ...args: Args) => Promise<Data>,
  ...args: Args
): UseQueryResult<Data> {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', keyOf(query), ...args],
    queryFn: () => query(library, ...args),
    enabled: useInView(),
  });
}
