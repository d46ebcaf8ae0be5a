import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { migrations, schema } from './schema';

export function createAdapter(dbName: string): DatabaseAdapter {
  // WatermelonDB's JSI mode needs manual linking on Android and lacks 16 KB page alignment.
  return new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
}
