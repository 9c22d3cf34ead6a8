export type StorageFault = 'full' | 'damaged' | 'newer' | 'unavailable';

export class NewerDatabaseError extends Error {}

/** SQLite's error codes reach JavaScript only as text. */
export function storageFault(error: unknown): StorageFault {
  if (error instanceof NewerDatabaseError) return 'newer';
  const text = String(error);
  if (/disk is full|code 13\b|quota|no space/i.test(text)) return 'full';
  return /malformed|not a database|no such (table|column)|code (11|26)\b/i.test(text) ? 'damaged' : 'unavailable';
}
