import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { strToU8 } from 'fflate';
import { createEvent } from 'ics';
import { formatWgs } from '../coordinates/formatCoordinates';
import type { EntryFormatContext } from '../entries/formatEntry';
import { formatInvitationDetails, type Invitation } from './invitation';

const REMINDER_OFFSET = { hours: 1, before: true };
const DEFAULT_EVENT_DURATION = { hours: 1 };

/** An iCalendar document with one event. Its instants are in UTC, which no clock change affects. */
export function buildCalendar(invitation: Invitation, context: EntryFormatContext): Uint8Array {
  const { plan, includesLocation } = invitation;
  const { error, value } = createEvent({
    productId: '-//Zalaz//Planned activity//EN',
    // With the same uid and a higher sequence, an edited plan replaces the earlier event.
    uid: plan.id,
    sequence: Math.max(differenceInSeconds(plan.updatedAt, plan.createdAt), 0),
    title: plan.title,
    description: formatInvitationDetails(invitation, context).trim(),
    start: Date.parse(plan.occurredAt),
    startOutputType: 'utc',
    ...(plan.endsAt ? { end: Date.parse(plan.endsAt) } : { duration: DEFAULT_EVENT_DURATION }),
    ...(includesLocation && { location: formatWgs(plan), geo: { lat: plan.lat, lon: plan.lon } }),
    alarms: [{ action: 'display', description: plan.title, trigger: REMINDER_OFFSET }],
  });
  if (!value) {
    throw error;
  }
  return strToU8(value);
}
