import { act, renderHook } from '@testing-library/react-native';
import { usePageLimit } from './use-page-limit';

test.each([
  { rowCount: 2, expectedLimit: 4 },
  { rowCount: 1, expectedLimit: 2 },
])('the end of $rowCount rows gives a limit of $expectedLimit', ({ rowCount, expectedLimit }) => {
  const { result } = renderHook(() => usePageLimit({ pageSize: 2 }));
  const [, loadNextPage] = result.current;

  act(() => loadNextPage(Array(rowCount)));

  expect(result.current[0]).toBe(expectedLimit);
});
