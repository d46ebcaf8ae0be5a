/** Product limits that the app and the server both enforce. */
export const LIMITS = {
  freeScansPerDay: 3,
  freeChatMessagesPerDay: 10,
  photoLongEdgePixels: 1568,
  photoJpegQuality: 0.8,
  photosPerScan: 3,
  /** Decoded size of one uploaded image. */
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 50_000_000,
  requestTimeoutMs: 30_000,
  busyRetryDelayMs: 2_000,
  lawnAreaSquareMeters: 1_000_000,
  noteLength: 2_000,
  chatMessageLength: 1_000,
  chatAnswerLength: 6_000,
  chatContextMessages: 20,
  conversationTitleLength: 40,
  scansPerExport: 50,
} as const;
