import { z } from 'zod';

export const POINT_LIFETIME_MS = 60 * 60_000;
export const MAX_POINTS_PER_GROUP = 200;
export const MAX_NOTE_LENGTH = 140;

/** Zero-width spaces and direction controls, which pasted text carries unseen. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/** Control characters and unpaired surrogates. */
// eslint-disable-next-line no-control-regex
const INVALID_CHARACTER = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff]/u;

const singleLineTextSchema = z
  .string()
  .overwrite(text => text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' '))
  .normalize()
  .trim()
  .refine(text => !INVALID_CHARACTER.test(text), 'must contain only printable characters');

/** Codes are case-insensitive; the parsed form is upper case. */
export const groupCodeSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]{6,12}$/)
  .toUpperCase();

export const displayNameSchema = singleLineTextSchema.min(2).max(20);
export const noteSchema = singleLineTextSchema.max(MAX_NOTE_LENGTH);

const sequenceNumberSchema = z.int32().nonnegative();
const SEQUENCE_NUMBER_DESCRIPTION =
  'Increases with each write of a member. The request has no effect on a point with a higher one.';

export const groupParamsSchema = z.object({ code: groupCodeSchema });
export const memberParamsSchema = groupParamsSchema.extend({ memberId: z.uuid().toLowerCase() });

export const joinRequestSchema = z.object({ displayName: displayNameSchema });

export const joinResponseSchema = z.object({
  memberId: z.uuid().describe('The only write credential. No other response contains it.'),
  pointId: z.uuid().describe('The `id` of this member’s point in the point list.'),
});

export const shareRequestSchema = z.object({
  displayName: displayNameSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  note: noteSchema.default(''),
  sequenceNumber: sequenceNumberSchema.optional().describe(SEQUENCE_NUMBER_DESCRIPTION),
});

export const removalQuerySchema = z.object({
  sequenceNumber: z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(sequenceNumberSchema)
    .optional()
    .describe(SEQUENCE_NUMBER_DESCRIPTION),
});

export const groupPointSchema = z.object({
  id: z.uuid(),
  code: z.string(),
  displayName: z.string(),
  lat: z.number(),
  lon: z.number(),
  note: z.string(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});

export const pointListSchema = z.object({
  serverTime: z.iso.datetime(),
  points: z.array(groupPointSchema),
});

export type MemberParams = z.infer<typeof memberParamsSchema>;
export type JoinResponse = z.infer<typeof joinResponseSchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type GroupPoint = z.infer<typeof groupPointSchema>;
export type PointList = z.infer<typeof pointListSchema>;
