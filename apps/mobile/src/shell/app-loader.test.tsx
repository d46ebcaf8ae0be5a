import { readFileSync, writeFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { createDatabase } from '@/database/create-database';
import { restartApp } from '@/platform/restart-app';
import { Text } from '@/ui';
import { createTestServices, seedScan } from '../../test/create-test-services';
import { reserveDatabasePath } from '../../test/database-file';
import { pressControl } from '../../test/render-app';
import { AppLoader } from './app-loader';

jest.mock('@/platform/restart-app');

const databasePath = reserveDatabasePath();

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

async function expectRecoveryScreen() {
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  await pressControl('Restart the app');
  expect(restartApp).toHaveBeenCalledTimes(1);
}

test('a database that fails to open shows the recovery screen, and neither it nor a photo is erased', async () => {
  const services = { ...(await createTestServices()), database: createDatabase(databasePath) };
  await seedScan(services);
  const damagedBytes = readFileSync(databasePath).fill(0, 0, 16);
  writeFileSync(databasePath, damagedBytes);

  render(
    <AppLoader createServices={() => ({ ...services, database: createDatabase(databasePath) })}>
      <Text>Home</Text>
    </AppLoader>,
  );

  await expectRecoveryScreen();
  expect(readFileSync(databasePath).equals(damagedBytes)).toBe(true);
  expect(await services.photoStore.listPhotoPaths()).toHaveLength(2);
});

test('a screen that throws shows the recovery screen', async () => {
  function FailingScreen() {
    throw new Error('Render failure');
  }

  render(
    <AppLoader createServices={createTestServices}>
      <FailingScreen />
    </AppLoader>,
  );

  await expectRecoveryScreen();
});
