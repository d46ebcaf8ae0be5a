import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Alert } from 'react-native';
import { networkState, ONLINE } from './fake-network';
import { mockBackend } from './mock-backend';

configure({ asyncUtilTimeout: 5_000 });

beforeAll(() => mockBackend.listen({ onUnhandledRequest: 'error' }));
afterAll(() => mockBackend.close());

beforeEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert');
  mockBackend.resetHandlers();
  networkState.next(ONLINE);
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});
