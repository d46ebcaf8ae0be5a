import { useNavigation } from 'expo-router';
import { useState } from 'react';

const DEFAULT_PAGE_SIZE = 30;

interface PageOptions {
  pageSize?: number;
  /** A new value returns to the first page. */
  queryKey?: string;
}

/** Returns the row limit of a paged query, and the function that extends it when `loadedRows` fill it. */
export function usePageLimit({ pageSize = DEFAULT_PAGE_SIZE, queryKey }: PageOptions = {}): [
  number,
  (loadedRows?: readonly unknown[]) => void,
] {
  const navigation = useNavigation();
  const [paging, setPaging] = useState({ queryKey, limit: pageSize });
  if (paging.queryKey !== queryKey) setPaging({ queryKey, limit: pageSize });

  function loadNextPage(loadedRows?: readonly unknown[]): void {
    // In a browser, the rows of a covered screen have no height, so its list is always at its end.
    if (navigation.isFocused() && loadedRows?.length === paging.limit)
      setPaging({ queryKey, limit: paging.limit + pageSize });
  }
  return [paging.limit, loadNextPage];
}
