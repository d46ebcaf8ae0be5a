import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { createLawn, deleteLawn } from '@/database/lawns';
import { getScans, updateScan } from '@/database/scans';
import { FAKE_PROBABILITIES } from '../../../dev/fake-ai-client';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { pressAlertButton, pressControl, renderApp } from '../../../test/render-app';

const GRASS = 'Kentucky bluegrass';
const WEED = 'Common dandelion';
const OTHER = 'Fly agaric';
const SCAN_NAME = new RegExp(`^(${GRASS}|${WEED}|${OTHER})$`);

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function seedEachCategory({ grass = {}, weed = {}, other = {} } = {}) {
  await seedScan(services, { id: 'grass', createdAt: 3, probabilities: FAKE_PROBABILITIES.grass, ...grass });
  await seedScan(services, { id: 'weed', createdAt: 2, ...weed });
  await seedScan(services, {
    id: 'other',
    createdAt: 1,
    probabilities: { 'Amanita muscaria': 0.97 },
    ...other,
  });
}

function expectListedNames(expectedNames) {
  // FlashList recycles its rows, so their order in the tree is not their order on screen.
  const listNames = () => screen.queryAllByText(SCAN_NAME).map(({ props }) => props.children);
  return waitFor(() => expect(listNames().sort()).toEqual([...expectedNames].sort()));
}

async function searchFor(text) {
  fireEvent.changeText(await screen.findByLabelText('Search names and notes'), text);
}

const getButton = (name) => screen.getByRole('button', { name });

test('acceptance 5: Notes and favourites', async () => {
  await seedEachCategory();
  const { unmount } = await renderApp(services, '/history');
  await pressControl(new RegExp(WEED));
  await pressControl('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'By the back gate');
  await pressControl('Done');
  await pressControl('Favourite', 'switch');
  act(() => router.back());

  await pressControl('Favourites', 'radio');
  await expectListedNames([WEED]);

  unmount();
  await renderApp(services, '/history');
  await expectListedNames([GRASS, WEED, OTHER]);
  await searchFor('back gate');
  await expectListedNames([WEED]);
  expect(screen.getByText('By the back gate')).toBeVisible();
});

test('each filter lists its own scans, and no match offers a way back', async () => {
  await seedEachCategory();
  await renderApp(services, '/history');

  for (const [filterName, name] of Object.entries({ Grass: GRASS, Weeds: WEED, Other: OTHER })) {
    await pressControl(filterName, 'radio');
    await expectListedNames([name]);
  }
  await searchFor('dandelion');
  expect(await screen.findByText('No scans match')).toBeVisible();
  await pressControl('Show all scans');

  await expectListedNames([GRASS, WEED, OTHER]);
});

test('search on SQLite folds case and accents, and takes punctuation literally', async () => {
  await seedEachCategory({
    grass: { note: 'Газон, 50% dead (north side)' },
    weed: { note: 'Césped by plot_7, 500 m away' },
    other: { note: 'In the St. Augustine' },
  });
  await renderApp(services, '/history');
  const expectedNameByQuery = {
    газон: GRASS,
    CÉSPED: WEED,
    '50%': GRASS,
    cesped: WEED,
    '(': GRASS,
    _: WEED,
    'st augustine': OTHER,
    ' taraxacum ': WEED,
  };

  for (const [query, name] of Object.entries(expectedNameByQuery)) {
    await searchFor(query);
    await expectListedNames([name]);
  }
});

test('a row updates when its favourite changes under the mounted list', async () => {
  await seedEachCategory();
  await renderApp(services, '/history');
  await expectListedNames([GRASS, WEED, OTHER]);
  expect(screen.queryByLabelText('Favourite')).toBeNull();

  await act(() => updateScan(services.database, 'weed', { favorite: true }));

  expect(await screen.findByLabelText('Favourite')).toBeVisible();
});

test('the lawn filter lists one lawn, and clears when that lawn is deleted', async () => {
  const lawn = await createLawn(services.database, { name: 'Elm Street' });
  await seedEachCategory({ weed: { lawnId: lawn.id } });
  await renderApp(services, '/history');

  await pressControl('Lawn: All lawns');
  await pressControl(/Elm Street/, 'radio');
  await expectListedNames([WEED]);
  await act(() => deleteLawn(services.database, lawn.id));

  await expectListedNames([GRASS, WEED, OTHER]);
});

test('Delete asks first, and spares the checked scans that the filter hides', async () => {
  await seedEachCategory();
  await renderApp(services, '/history');
  await pressControl('Select');
  await pressControl('Select all');
  await screen.findByText('3 selected');
  await pressControl('Weeds', 'radio');
  await screen.findByText('1 selected');

  await pressControl('Delete');
  await pressAlertButton('Cancel');
  expect(await getScans(services.database)).toHaveLength(3);
  await pressControl('Delete');
  expect(await pressAlertButton('Delete')).toMatchObject({ title: 'Delete 1 scan?' });

  await screen.findByRole('heading', { name: 'History' });
  expect(await getScans(services.database)).toMatchObject([{ id: 'grass' }, { id: 'other' }]);
  expect(await services.photoStore.listPhotoPaths()).toHaveLength(4);
});

test('Compare needs exactly two scans', async () => {
  await seedEachCategory();
  await renderApp(services, '/history');
  await userEvent.longPress(await screen.findByText(GRASS));
  await screen.findByText('1 selected');
  expect(getButton('Compare')).toBeDisabled();
  await pressControl('Select all');
  expect(getButton('Compare')).toBeDisabled();

  await pressControl(new RegExp(OTHER), 'checkbox');
  await pressControl('Compare');

  expect(screen).toHavePathname('/compare');
  expect(screen).toHaveSearchParams({ scanIds: 'grass,weed' });
});

test('Export is disabled for 0 scans and for more than 50', async () => {
  for (let index = 0; index < 51; index++) await seedScan(services, { createdAt: index });
  await renderApp(services, '/history');
  await pressControl('Select');
  expect(getButton('Export')).toBeDisabled();

  await pressControl('Select all');
  expect(await screen.findByText('Select up to 50')).toBeVisible();
  expect(getButton('Export')).toBeDisabled();

  await userEvent.press(screen.getAllByRole('checkbox')[0]);
  expect(screen.queryByText('Select up to 50')).toBeNull();
  expect(getButton('Export')).toBeEnabled();
});

test("Android's back button leaves selection and stays on History", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await seedEachCategory();
  await renderApp(services, '/history');
  await pressControl('Select');

  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => expect(handleBackPress()).toBe(true));

  expect(screen.getByRole('heading', { name: 'History' })).toBeVisible();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
