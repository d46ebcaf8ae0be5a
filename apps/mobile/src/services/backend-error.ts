export type BackendErrorKind =
  | 'cancelled'
  | 'timeout'
  | 'network'
  | 'busy'
  | 'models_loading'
  | 'invalid_image'
  | 'invalid_response'
  | 'rejected'
  | 'server';

export class BackendError extends Error {
  override name = 'BackendError';

  /** `code` is the backend's error code, when it sent one. */
  constructor(
    readonly kind: BackendErrorKind,
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}
