import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { migrations, schema } from './schema';

export function createAdapter(dbName: string): DatabaseAdapter {
  // WatermelonDB's JSI mode needs manual linking on Android and lacks 16 KB page alignment.
  const adapter = new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
  // After a failed set-up every query rejects too, which is what reports it.
  adapter.initializingPromise.catch(() => {});
  return adapter;
}
