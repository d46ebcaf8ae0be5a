import { LIMITS, type Category, type Confidence } from '@lawn/contract';
import { PhotoDecodeError, type DecodeFailure } from '@/platform/photo-preparation/types';
import { isStorageFullError } from '@/platform/storage-error';
import { BackendError, type BackendErrorKind } from '@/services/backend-error';

export const APP_NAME = 'Grass ID';

/** Texts that several features show, or whose wording is fixed. */
export const MESSAGES = {
  noScans: 'No scans yet — take your first photo.',
  noChats: 'Ask about brown patches, mowing height…',
  rescan: 'Photo may be unclear — try a rescan',
  offline: "You're offline",
  unreadableResult: "Couldn't read the result — try again",
  serviceBusy: 'Service busy',
  storageFull: 'Not enough storage',
  retryMessage: 'Tap to retry',
  exportLimit: `Select up to ${LIMITS.scansPerExport}`,
  disclaimer:
    'Plants are identified by AI, which can be wrong. Check the plant yourself before you treat it, and always read and follow the product label. Never eat a plant or mushroom because of a scan.',
} as const;

export const CATEGORY_LABELS: Record<Category, string> = {
  grass: 'Lawn grass',
  weed: 'Weed',
  other: 'Other plant',
};
export const CONFIDENCE_LABELS: Record<Confidence, string> = { high: 'High', medium: 'Medium', low: 'Low' };

const BACKEND_ERROR_MESSAGES: Record<BackendErrorKind, string> = {
  cancelled: 'Cancelled',
  timeout: 'That took too long — try again',
  network: "Couldn't reach the server — check your connection",
  busy: MESSAGES.serviceBusy,
  models_loading: 'The server is still loading its models — try again shortly',
  invalid_image: "Couldn't read that photo — try another",
  invalid_response: MESSAGES.unreadableResult,
  rejected: "The server couldn't accept that — try again",
  server: 'Something went wrong on our server — try again',
};

const DECODE_ERROR_MESSAGES: Record<DecodeFailure, string> = {
  unsupported_heic: "This browser can't open HEIC photos — choose a JPEG or PNG",
  invalid_image: "That file is damaged or isn't a photo — choose a JPEG or PNG",
};

/** An error whose message is written for the user. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof BackendError) return BACKEND_ERROR_MESSAGES[error.kind];
  if (error instanceof PhotoDecodeError) return DECODE_ERROR_MESSAGES[error.reason];
  return isStorageFullError(error) ? MESSAGES.storageFull : "That didn't work — try again";
}
