import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import Share from 'react-native-share';
import { deleteScans, getScan } from '@/database/scans';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { pressControl, renderApp } from '../../../test/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a shared backup restores a deleted scan, and its cached copy is removed', async () => {
  const services = await createTestServices();
  const scan = await seedScan(services, { note: 'By the gate' });
  await renderApp(services, '/settings/backup');
  await pressControl('Create a backup');
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ type: 'application/zip' })),
  );
  const { url } = Share.open.mock.lastCall[0];
  await act(() => deleteScans(services, [scan.id]));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: url }] });

  await pressControl('Restore a backup');

  expect(await screen.findByText('Restored 1 scan.')).toBeVisible();
  expect(await getScan(services.database, scan.id)).toEqual(scan);
  expect(new File(url).exists).toBe(false);
});
