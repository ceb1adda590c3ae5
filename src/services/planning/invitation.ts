import type { TFunction } from 'i18next';
import type { Entry } from '../../types/entry';
import type { HuntingGround } from '../../types/ground';
import { formatMapLink, formatWgs } from '../coordinates/formatCoordinates';
import { getEntryFacts, type EntryFormatContext } from '../entries/formatEntry';
import { joinLines } from '../exchange/text';
import { buildInviteLink } from '../group/inviteLink';
import { formatSchedule } from './planSchedule';

export interface Invitation {
  plan: Entry;
  ground: HuntingGround | null | undefined;
  includesLocation: boolean;
}

export function formatGround({ name, groundCode }: HuntingGround, t: TFunction): string {
  return t('planning.ground', { name, code: groundCode });
}

/** Everything but the title and the time, for which a calendar has its own fields. */
export function formatInvitationDetails(
  { plan, ground, includesLocation }: Invitation,
  context: EntryFormatContext,
): string {
  const { t } = context;
  const description = plan.description.trim();
  const locationLines = [
    !!ground && formatGround(ground, t),
    `${t('editor.fields.location')}: ${formatWgs(plan)}`,
    `${t('planning.invitation.map')}: ${formatMapLink(plan)}`,
  ];
  return joinLines([
    ...(includesLocation ? locationLines : []),
    ...getEntryFacts(plan, context).map(({ label, value }) => `${label}: ${value}`),
    plan.groupCode && `${t('planning.invitation.groupLink')}: ${buildInviteLink(plan.groupCode)}`,
    description && `\n${description}`,
  ]);
}

export function formatInvitation(invitation: Invitation, context: EntryFormatContext): string {
  const { plan } = invitation;
  const { t, formatters } = context;
  return joinLines([
    t('planning.invitation.heading', { title: plan.title }),
    `${t('planning.invitation.schedule')}: ${formatSchedule(plan, formatters)}`,
    formatInvitationDetails(invitation, context),
  ]);
}
