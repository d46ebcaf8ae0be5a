import { Q } from '@nozbe/watermelondb';
import { formatLocalDate } from '@/platform/clock';
import { CHAT_DRAFTS } from './conversations';
import { deleteWithPhotos, type LocalStore } from './photos';
import { SETTINGS } from './settings';
import { USER_TABLES } from './snapshot';
import { runTransaction } from './transaction';

/** Keeps only Premium, the onboarding consent, and the usage of the day that holds `time`. */
export async function deleteAllData({ database, photoStore }: LocalStore, time: number): Promise<void> {
  // Rows are deleted one by one, because mounted observers do not notice a reset of the database.
  await deleteWithPhotos(photoStore, await photoStore.listPhotoPaths(), () =>
    runTransaction(database, async (transaction) => {
      for (const table of USER_TABLES) await transaction.deleteRecords(table, []);
      await transaction.deleteRecords('usage_counters', [Q.where('id', Q.notEq(formatLocalDate(time)))]);
      await transaction.deleteRecords('preferences', CHAT_DRAFTS.key);
      await transaction.updateRecords('preferences', SETTINGS.key, { value: { onboardingDone: true } });
    }),
  );
}
