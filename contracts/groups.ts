import { z } from 'zod';

/** Codes are case-insensitive; the parsed form is upper case. */
export const groupCodeSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]{6,12}$/)
  .toUpperCase();
