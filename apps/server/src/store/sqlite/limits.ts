/** What one person may ask of the embedded database. Each is well above what the app needs. */
export const DATABASE_LIMITS = {
  writesPerMinute: 600,
  heldPolls: 16,
  /** Replies that the server still holds because they are being read slowly. */
  repliesAtOnce: 32,
  sessions: 20,
} as const;
