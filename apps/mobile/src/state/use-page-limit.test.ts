import { act, renderHook } from '@testing-library/react-native';
import { useNavigation } from 'expo-router';
import { usePageLimit } from './use-page-limit';

jest.mock('expo-router', () => ({ useNavigation: jest.fn() }));

test.each([
  { isFocused: true, rowCount: 2, expectedLimit: 4 },
  { isFocused: true, rowCount: 1, expectedLimit: 2 },
  { isFocused: false, rowCount: 2, expectedLimit: 2 },
])(
  'the end of $rowCount rows with isFocused=$isFocused gives a limit of $expectedLimit',
  ({ isFocused, rowCount, expectedLimit }) => {
    useNavigation.mockReturnValue({ isFocused: () => isFocused });
    const { result } = renderHook(() => usePageLimit({ pageSize: 2 }));
    const [, loadNextPage] = result.current;

    act(() => loadNextPage(Array(rowCount)));

    expect(result.current[0]).toBe(expectedLimit);
  },
);
