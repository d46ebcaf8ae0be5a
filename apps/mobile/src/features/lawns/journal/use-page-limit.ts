import { useState } from 'react';

const PAGE_SIZE = 30;

/** Returns the row limit of a paged query, and the function that extends it to one page past `loadedRows`. */
export function usePageLimit(): [number, (loadedRows?: readonly unknown[]) => void] {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return [limit, (loadedRows = []) => setLimit(loadedRows.length + PAGE_SIZE)];
}
