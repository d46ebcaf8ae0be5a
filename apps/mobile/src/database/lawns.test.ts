import { createTestServices } from '../../test/create-test-services';
import { createLawn } from './lawns';

test('unnamed lawns get distinct names', async () => {
  const { database } = await createTestServices();
  expect(await createLawn(database, {})).toMatchObject({ name: 'My lawn' });
  expect(await createLawn(database, {})).toMatchObject({ name: 'My lawn 2' });
});
