import { screen } from '@testing-library/react-native';
import { createLawn } from '@/database/lawns';
import { createTestServices, seedScan } from '../../../../test/create-test-services';
import { pressControl, renderApp } from '../../../../test/render-app';

const CRABGRASS = { 'Digitaria sanguinalis': 0.98 };

async function createServicesAt(time, settings) {
  const services = await createTestServices(settings);
  return { ...services, clock: { ...services.clock, getTime: () => new Date(time).getTime() } };
}

test("the plan covers only this lawn's confident weeds, and links to their scans", async () => {
  const services = await createServicesAt('2026-09-10T12:00', { subdivision: 'US-OH' });
  const otherLawn = await createLawn(services.database, { name: 'Other' });
  const { id: lawnId } = await createLawn(services.database, {});
  const dandelionScan = await seedScan(services, { lawnId });
  await seedScan(services, { lawnId, probabilities: CRABGRASS, confidence: 'low' });
  await seedScan(services, { lawnId: otherLawn.id, probabilities: CRABGRASS });
  await renderApp(services, `/lawns/${lawnId}/plan`);

  expect(await screen.findByLabelText(/^Weed: September/)).toBeVisible();
  expect(screen.queryByText(/crabgrass/i)).toBeNull();
  await pressControl(/dandelion scan$/i);
  expect(screen).toHavePathname(`/scan/${dandelionScan.id}`);
});

test.each([
  ['AU', 'AU-NSW', 'Water in dry spells'],
  ['US', 'US-MN', 'Keep off frozen or soggy grass'],
])("Home shows January's tasks in %s, %s", async (country, subdivision, expectedTitle) => {
  const services = await createServicesAt('2027-01-10T12:00', { country, subdivision });
  await createLawn(services.database, {});
  await renderApp(services);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});
