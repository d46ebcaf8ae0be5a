import { toByteArray } from 'base64-js';
import { createDatabase } from '@/database/create-database';
import { createId } from '@/database/create-id';
import { buildScan, saveScan } from '@/database/scans';
import { updateSettings } from '@/database/settings';
import { createDevServices } from '../dev/create-dev-services';
import { buildFakeResult, FAKE_PROBABILITIES } from '../dev/fake-ai-client';
import { API_URL } from './mock-backend';

/** An 8 × 8 px green JPEG. */
export const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCAAATL/9k=';
export const JPEG_BYTES = toByteArray(JPEG_BASE64);
const TEST_IMAGE = { bytes: JPEG_BYTES, base64: JPEG_BASE64, aspectRatio: 1 };
export const TEST_PHOTO = { image: TEST_IMAGE, thumbnail: TEST_IMAGE };

/** Returns services on an empty SQLite database and the mock backend, past onboarding by default. */
export async function createTestServices(settings = {}) {
  const services = await createDevServices(API_URL, createDatabase(':memory:'));
  await updateSettings(services.database, { onboardingDone: true, ...settings });
  return services;
}

/** Saves a scan, counted on the day of its `createdAt`. `probabilities` are keyed by scientific name. */
export async function seedScan(services, { probabilities = FAKE_PROBABILITIES.weed, ...fields } = {}) {
  const origin = { id: createId(), createdAt: services.clock.getTime(), lawnId: null, ...fields };
  const scan = { ...buildScan(buildFakeResult(probabilities), origin), ...fields };
  await saveScan(services, scan, TEST_PHOTO, scan.createdAt);
  return scan;
}
