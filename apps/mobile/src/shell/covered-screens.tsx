import type { ReactElement } from 'react';

/** The defaults: on a phone, a covered screen keeps its layout and is out of reach. */
export const STACK_PRESENTATION: 'card' | 'transparentModal' = 'card';

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
