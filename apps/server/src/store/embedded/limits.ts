/** What one person may ask of the embedded database. Each is well above what the app needs. */
export const DATABASE_LIMITS = {
  bodyBytes: 16 * 1024,
  writesPerMinute: 600,
  heldPolls: 16,
  rowsPerReply: 1000,
  sessions: 20,
} as const;
