import { fireEvent, screen } from '@testing-library/react-native';
import { getSettings } from '@/database/settings';
import { createTestServices } from '../../../test/create-test-services';
import { openTab, pressControl, renderApp } from '../../../test/render-app';

test('a link shows no other screen until the user consents', async () => {
  const services = await createTestServices({ onboardingDone: false });
  await renderApp(services, '/history');
  expect(screen.getByText(/we send your photos and questions to our server/)).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'History' })).toBeNull();

  await pressControl('Agree and start');
  await openTab('History');

  expect(await screen.findByRole('heading', { name: 'History' })).toBeVisible();
  expect(await getSettings(services.database)).toMatchObject({
    onboardingDone: true,
    country: 'US',
    units: 'imperial',
  });
});

test('the units follow the chosen country', async () => {
  const services = await createTestServices({ onboardingDone: false });
  await renderApp(services);
  await pressControl(/^Country/);
  fireEvent.changeText(screen.getByLabelText('Search'), 'austral');
  await pressControl('Australia', 'radio');
  await pressControl('Agree and start');
  await openTab('Settings');

  expect(await getSettings(services.database)).toMatchObject({ country: 'AU', units: 'metric' });
});
