import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

export function createId(): string {
  // A browser has no randomUUID on a plain HTTP origin, and Hermes has no Web Crypto.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
