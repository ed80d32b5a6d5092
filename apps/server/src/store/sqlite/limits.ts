/** What one person may ask of the embedded database. Each is well above what the app needs. */
export const DATABASE_LIMITS = {
  writesPerMinute: 600,
  heldPolls: 16,
  sessions: 20,
} as const;
