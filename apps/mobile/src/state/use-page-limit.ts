import { useState } from 'react';

const DEFAULT_PAGE_SIZE = 20;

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
  const [paging, setPaging] = useState({ queryKey, limit: pageSize });
  if (paging.queryKey !== queryKey) setPaging({ queryKey, limit: pageSize });

  function loadNextPage(loadedRows?: readonly unknown[]): void {
    if (loadedRows?.length === paging.limit) setPaging({ queryKey, limit: paging.limit + pageSize });
  }
  return [paging.limit, loadNextPage];
}
