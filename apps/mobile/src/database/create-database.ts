import { Database } from '@nozbe/watermelondb';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { createAdapter } from './create-adapter';
import { MODEL_CLASSES } from './models';

export type { Database };

export function createDatabase(name: string): Database {
  // WatermelonDB logs routine set-up as warnings. Failures still reject the call that caused them.
  logger.silence();
  return new Database({ adapter: createAdapter(name), modelClasses: MODEL_CLASSES });
}
