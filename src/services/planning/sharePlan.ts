import { v4 as generateUuid } from 'uuid';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { EntryFormatContext } from '../entries/formatEntry';
import { buildFileName } from '../exchange/export/fileNames';
import { formatInvitation, type Invitation } from './invitation';

export const PLAN_SHARE_FORMATS = ['invitation', 'calendar'] as const;
export type PlanShareFormat = (typeof PLAN_SHARE_FORMATS)[number];

export async function sharePlan(
  { fileSystem, shareSheet }: Pick<PlatformServices, 'fileSystem' | 'shareSheet'>,
  { format, ...invitation }: Invitation & { format: PlanShareFormat },
  context: EntryFormatContext,
): Promise<void> {
  const { title } = invitation.plan;
  if (format === 'invitation') {
    await shareSheet.share({ title, message: formatInvitation(invitation, context) });
    return;
  }
  const { buildCalendar } = await import('./buildCalendar');
  const outputDirectory = `${fileSystem.cacheDirectory}/calendar/${generateUuid()}`;
  const path = `${outputDirectory}/${buildFileName(title, 'ics')}`;
  await fileSystem.writeBytes(path, buildCalendar(invitation, context));
  await shareSheet.share({ title, files: [{ path, mimeType: 'text/calendar' }] });
}
