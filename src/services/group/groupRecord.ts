import { z } from 'zod';
import { memberParamsSchema } from '../../../contracts/groups';
import type { StoredValueDefinition } from '../storage/storedValue';

/** An unanswered share may arrive after its removal, which is then repeated for two minutes. */
const REPEATED_REMOVAL_SEND_COUNT = 24;

const sessionSchema = memberParamsSchema.extend({
  displayName: z.string(),
  joinedAt: z.string(),
  pointId: z.string(),
  /** That of the member's latest share or removal. */
  sequenceNumber: z.number(),
  /** True from a share until the point is removed or known to be absent. */
  mayHavePoint: z.boolean(),
  unansweredShareCount: z.number(),
});

const removalSchema = memberParamsSchema.extend({
  sequenceNumber: z.number(),
  isAcknowledged: z.boolean(),
  remainingSendCount: z.number(),
});

const recordSchema = z.object({
  session: sessionSchema.nullable(),
  /** At most one per member. A removal outlives its session. */
  removals: z.array(removalSchema),
  lastDisplayName: z.string(),
});

export type GroupSession = z.infer<typeof sessionSchema>;
export type PendingRemoval = z.infer<typeof removalSchema>;
/** What survives a restart. Other members' points are never written to the device. */
export type GroupRecord = z.infer<typeof recordSchema>;

export const STORED_GROUP_RECORD: StoredValueDefinition<GroupRecord> = {
  key: 'groupSession',
  schema: recordSchema,
  defaultValue: { session: null, removals: [], lastDisplayName: '' },
};

export function updateSession(
  record: GroupRecord,
  memberId: string,
  getChanges: (session: GroupSession) => Partial<GroupSession>,
): GroupRecord {
  const { session } = record;
  return session?.memberId === memberId
    ? { ...record, session: { ...session, ...getChanges(session) } }
    : record;
}

export function beginShare(
  record: GroupRecord,
  memberId: string,
  sequenceNumber: number,
): GroupRecord {
  return updateSession(record, memberId, session => ({
    sequenceNumber,
    mayHavePoint: true,
    unansweredShareCount: session.unansweredShareCount + 1,
  }));
}

/** Records that the server has accepted or refused a share. */
export function endShare(record: GroupRecord, memberId: string): GroupRecord {
  return updateSession(record, memberId, session => ({
    unansweredShareCount: session.unansweredShareCount - 1,
  }));
}

export function addRemoval(record: GroupRecord, session: GroupSession): GroupRecord {
  const { code, memberId, unansweredShareCount } = session;
  const sequenceNumber = session.sequenceNumber + 1;
  const remainingSendCount = unansweredShareCount > 0 ? REPEATED_REMOVAL_SEND_COUNT : 1;
  return {
    ...record,
    session: { ...session, sequenceNumber, mayHavePoint: false },
    removals: [
      ...record.removals.filter(removal => removal.memberId !== memberId),
      { code, memberId, sequenceNumber, isAcknowledged: false, remainingSendCount },
    ],
  };
}

/** Records that the server has applied the member's write, which also covers every earlier one. */
export function acknowledgeWrite(
  record: GroupRecord,
  { memberId, sequenceNumber }: Pick<PendingRemoval, 'memberId' | 'sequenceNumber'>,
): GroupRecord {
  const removals = record.removals.map(removal =>
    removal.memberId === memberId && removal.sequenceNumber <= sequenceNumber
      ? { ...removal, isAcknowledged: true, remainingSendCount: removal.remainingSendCount - 1 }
      : removal,
  );
  return { ...record, removals: removals.filter(removal => removal.remainingSendCount > 0) };
}

export function hasPendingRemoval({ removals }: GroupRecord): boolean {
  return removals.some(removal => !removal.isAcknowledged);
}
