import { groupCodeSchema } from '../../../contracts/groups';

export function buildInviteLink(code: string): string {
  return `zalaz://group/${code}`;
}

/** The code of the invite link in `text`, or null when there is no valid one. */
export function parseInviteLink(text: string): string | null {
  const code = /zalaz:\/\/group\/([^\s/?#.,)]*)/i.exec(text)?.[1];
  return groupCodeSchema.safeParse(code).data ?? null;
}
