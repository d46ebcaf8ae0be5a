import { fireEvent, screen } from '@testing-library/react-native';
import { createLawn } from '@/database/lawns';
import { createTestServices } from '../../../test/create-test-services';
import { pressControl, renderApp } from '../../../test/render-app';

test("another region's name finds a guide, with the local name and advice for the active lawn", async () => {
  const services = await createTestServices();
  await createLawn(services.database, { grassTaxonIds: ['st-augustinegrass'], isGrassConfirmed: true });
  await renderApp(services, '/library');

  fireEvent.changeText(screen.getByLabelText('Search by any name'), 'summer grass');
  await pressControl('Crabgrass');

  expect(await screen.findByLabelText('Avoid')).toHaveTextContent(/quinclorac/i);
});

test('a search with no match says what to try', async () => {
  await renderApp(await createTestServices(), '/library');
  await pressControl('Dangerous', 'radio');
  fireEvent.changeText(screen.getByLabelText('Search by any name'), 'dandelion');
  expect(await screen.findByText('No plant by that name')).toBeVisible();
});
