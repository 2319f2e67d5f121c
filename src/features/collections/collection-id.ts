import { createContext, use } from 'react';

/** A tab that was not opened by its address has no route parameters, so the layout passes the id. */
export const CollectionIdContext = createContext('');

export function useCollectionId(): string {
  return use(CollectionIdContext);
}
