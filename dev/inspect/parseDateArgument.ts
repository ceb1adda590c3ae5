import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** Returns the start of that day in the process's time zone. */
export function parseDateArgument(text: string): Date {
  if (!z.iso.date().safeParse(text).success) {
    throw new Error(`date must be a calendar date as YYYY-MM-DD, received ${text}`);
  }
  return parseISO(text);
}
