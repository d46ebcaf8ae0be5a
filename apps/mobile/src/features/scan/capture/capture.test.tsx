import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createLawn } from '@/database/lawns';
import { getScans } from '@/database/scans';
import { FAKE_PROBABILITIES } from '../../../../dev/fake-ai-client';
import { createTestServices } from '../../../../test/create-test-services';
import { createImageFile, fakeImagePicker, getCameraPermission } from '../../../../test/fake-camera';
import { pressControl, renderApp } from '../../../../test/render-app';
import {
  EMPTY_STORAGE,
  findHeading,
  getStorageSummary,
  mockIdentification,
  ONE_SCAN_STORAGE,
  pressShutter,
} from '../../../../test/scan-flow';

async function pressTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

test('a denied permission offers the settings, and the preview recovers on return', async () => {
  getCameraPermission.mockResolvedValueOnce({ granted: false });
  await renderApp(await createTestServices(), '/capture');
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('camera-preview')).toBeNull();

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByTestId('camera-preview')).toBeVisible();
});

test('the gallery works without the camera permission', async () => {
  const services = await createTestServices();
  getCameraPermission.mockResolvedValueOnce({ granted: false });
  await renderApp(services, '/capture');
  await screen.findByText('Camera access is off');

  await pressControl('Choose from gallery');

  await findHeading('Result');
  expect(await getStorageSummary(services)).toEqual(ONE_SCAN_STORAGE);
});

test('a dismissed gallery and a corrupt file stay on Capture and send nothing', async () => {
  const services = await createTestServices();
  const requests = mockIdentification(FAKE_PROBABILITIES.weed);
  fakeImagePicker.launchImageLibrary
    .mockResolvedValueOnce({ didCancel: true })
    .mockResolvedValueOnce({ assets: [{ uri: createImageFile('not an image') }] });
  await renderApp(services, '/capture');

  await pressControl('Choose from gallery');
  await pressControl('Choose from gallery');

  expect(await screen.findByText(/That file is damaged or isn't a photo/)).toBeOnTheScreen();
  expect(await findHeading('Capture')).toBeVisible();
  expect(requests).toEqual([]);
  expect(await getStorageSummary(services)).toEqual(EMPTY_STORAGE);
});

test('the torch switch reaches the camera', async () => {
  await renderApp(await createTestServices(), '/capture');

  await pressControl('Torch', 'switch');

  expect(screen.getByTestId('camera-preview')).toHaveProp('enableTorch', true);
});

test('a double tap on Scan and on the shutter makes one screen, one request and one count', async () => {
  const services = await createTestServices();
  const requests = mockIdentification(FAKE_PROBABILITIES.weed);
  await renderApp(services);

  await pressTwice('Scan');
  await pressTwice('Take photo');
  await findHeading('Result');
  await pressControl('Back');

  expect(await findHeading('Recent scans')).toBeVisible();
  expect(requests).toHaveLength(1);
  expect(await getStorageSummary(services)).toEqual(ONE_SCAN_STORAGE);
});

test('the scan and its request belong to the lawn chosen on Capture', async () => {
  const services = await createTestServices();
  const lawn = await createLawn(services.database, { name: 'Front', grassTaxonIds: ['tall-fescue'] });
  await createLawn(services.database, { name: 'Side' });
  const requests = mockIdentification(FAKE_PROBABILITIES.weed);
  await renderApp(services, '/capture');

  await pressControl('Active lawn: Side');
  await pressControl(/^Front/, 'radio');
  await pressShutter();

  await findHeading('Result');
  expect(requests[0].body.lawnContext.grassScientificNames).toEqual(['Festuca arundinacea']);
  expect(await getScans(services.database)).toMatchObject([{ lawnId: lawn.id }]);
});
