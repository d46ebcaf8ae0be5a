import { findSpeciesByScientificName } from '@lawn/agronomy';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createJournalEntry, getJournalEntries } from '@/database/journal-entries';
import { createLawn, getLawn } from '@/database/lawns';
import { getScan } from '@/database/scans';
import { getSettings } from '@/database/settings';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { pressAlertButton, pressControl, renderApp } from '../../../test/render-app';

const getGuideId = (scientificName) => findSpeciesByScientificName(scientificName)[0].guide.id;

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function getActiveLawn({ database }) {
  return getLawn(database, (await getSettings(database)).activeLawnId);
}

test('the form names each invalid field, then saves the lawn as the active one', async () => {
  const services = await createTestServices();
  await createLawn(services.database, { name: 'Front' });
  await renderApp(services, '/lawns/new');
  await enterText('Area (optional)', '12 gallons');
  await pressControl('Save lawn');
  expect(await screen.findByText('Give the lawn a name.')).toBeVisible();
  expect(screen.getByText(/can’t use “gallons”/)).toBeVisible();
  await enterText('Name', 'front');
  expect(await screen.findByText('You already have a lawn with this name.')).toBeVisible();

  await enterText('Name', ' Back garden ');
  await enterText('Area (optional)', '50 x 100');
  expect(await screen.findByText('Read as 5,000 sq ft')).toBeVisible();
  expect(screen.queryByText('You already have a lawn with this name.')).toBeNull();
  await pressControl('Part shade', 'radio');
  await pressControl(/^Seeding date/);
  const picker = screen.UNSAFE_getByProps({ display: 'inline' });
  fireEvent(picker, 'valueChange', {}, new Date(2027, 8, 15, 23, 30));
  await pressControl('Save lawn');

  expect(await screen.findByRole('heading', { name: 'Back garden' })).toBeVisible();
  expect(await getActiveLawn(services)).toMatchObject({
    name: 'Back garden',
    areaSquareMetres: expect.closeTo(464.515),
    sunExposure: 'part_shade',
    seedingDate: '2027-09-15',
  });
});

test('renaming a lawn in imperial units keeps its metric area exactly', async () => {
  const services = await createTestServices();
  const { id } = await createLawn(services.database, { areaSquareMetres: 200 });
  await renderApp(services, `/lawns/${id}`);
  await pressControl('Edit lawn');
  expect(await screen.findByDisplayValue('2,153 sq ft')).toBeVisible();
  await enterText('Name', 'Orchard');
  await pressControl('Save lawn');

  expect(await screen.findByRole('heading', { name: 'Orchard' })).toBeVisible();
  expect(await getLawn(services.database, id)).toMatchObject({ areaSquareMetres: 200 });
});

test('leaving a changed form asks first', async () => {
  const services = await createTestServices();
  await renderApp(services, '/lawns');
  await pressControl('Add a lawn');
  await enterText('Name', 'Orchard');
  await pressControl('Back');
  await pressAlertButton('Keep editing');
  expect(screen.getByDisplayValue('Orchard')).toBeVisible();

  await pressControl('Back');
  await pressAlertButton('Discard');

  expect(await screen.findByText('Get advice made for your lawn')).toBeVisible();
});

test('one of 200 lawns is found without its accents and made active', async () => {
  const services = await createTestServices();
  const { id } = await createLawn(services.database, { name: 'Señora Muñoz' });
  for (let index = 1; index < 200; index++) await createLawn(services.database, { name: `Client ${index}` });
  await renderApp(services, '/lawns');
  await enterText('Search by name or grass', 'munoz senora');
  await pressControl('Make active: Señora Muñoz', 'radio');

  expect(await screen.findByRole('radio', { name: 'Active: Señora Muñoz' })).toBeChecked();
  expect(screen.queryByText(/^Client/)).toBeNull();
  expect(await getActiveLawn(services)).toMatchObject({ id });
});

test('confirming an uncertain grass drops the others', async () => {
  const services = await createTestServices();
  const grassTaxonIds = ['Poa pratensis', 'Lolium perenne'].map(getGuideId);
  const { id } = await createLawn(services.database, { grassTaxonIds });
  await renderApp(services, `/lawns/${id}`);
  await pressControl(/^Which grass/);
  await pressControl(/^Perennial ryegrass/, 'checkbox');
  await pressControl('Done');

  await waitFor(() => expect(screen.queryByText('Confirm the grass')).toBeNull());
  expect(await getLawn(services.database, id)).toMatchObject({
    grassTaxonIds: [grassTaxonIds[0]],
    isGrassConfirmed: true,
  });
});

test.each([
  ['Scan this lawn', '/capture'],
  ['Ask the expert', '/chat/new'],
])('"%s" activates the lawn and opens %s', async (label, pathname) => {
  const services = await createTestServices();
  const { id } = await createLawn(services.database, { name: 'Inactive' });
  await createLawn(services.database, { name: 'Active' });
  await renderApp(services, `/lawns/${id}`);
  await pressControl(new RegExp(`^${label}`));

  await waitFor(() => expect(screen).toHavePathname(pathname));
  expect(await getActiveLawn(services)).toMatchObject({ id });
});

test('deleting a lawn removes its journal and keeps its scans', async () => {
  const services = await createTestServices();
  const { database } = services;
  const { id: lawnId } = await createLawn(database, { name: 'Orchard' });
  const scan = await seedScan(services, { lawnId });
  await createJournalEntry(database, { lawnId, kind: 'mowing', note: '', occurredAt: scan.createdAt });
  await renderApp(services, '/lawns');
  await pressControl(/^Orchard/);
  await pressControl('Delete lawn');
  const { message } = await pressAlertButton('Delete');

  expect(message).toContain('scans and chats will remain');
  expect(await screen.findByText('Get advice made for your lawn')).toBeVisible();
  expect(await getScan(database, scan.id)).toMatchObject({ lawnId: null });
  expect(await getJournalEntries(database, { lawnId })).toEqual([]);
});

test('a lawn screen closes before its deletion, so that it never shows "Not found"', async () => {
  const services = await createTestServices();
  await createLawn(services.database, { name: 'Orchard' });
  await renderApp(services, '/lawns');
  await pressControl(/^Orchard/);
  jest.spyOn(services.database, 'write').mockReturnValue(new Promise(() => {}));

  await pressControl('Delete lawn');
  await pressAlertButton('Delete');

  expect(screen).toHavePathname('/lawns');
});

test('the calculators parse typed quantities and give no answer for a refused one', async () => {
  const services = await createTestServices();
  const { id } = await createLawn(services.database, {});
  await renderApp(services, `/lawns/${id}/calculators`);
  await enterText('Area', '5,000');
  await enterText('Numbers on the bag', '25-0-6');
  expect(screen.getByText('20 lb')).toBeVisible();
  await enterText('Numbers on the bag', '0.25');
  expect(screen.getByText(/percentage of at least 1/)).toBeVisible();
  expect(screen.queryByText(/^Spread/)).toBeNull();

  await pressControl('Sprinkler', 'radio');
  await enterText('Minutes it ran', '20 min');
  await enterText('Average depth in the cans', '1/4');

  expect(screen.getByText('Read as 0.25 in')).toBeVisible();
  expect(screen.getByText('80 minutes a week')).toBeVisible();
});
