import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { TFunction } from 'i18next';
import type { Entry } from '../../types/entry';
import type { EntryPreset } from '../editor/loadEditorSession';
import { MAX_TITLE_LENGTH } from '../entries/entrySchema';
import { truncateText } from '../exchange/text';

/** A hunt at `facility` that starts at the next full hour. */
export function buildPlanPreset(facility: Entry, now: Date, t: TFunction): EntryPreset {
  return {
    type: 'plannedActivity',
    title: truncateText(t('planning.huntTitle', { facility: facility.title }), MAX_TITLE_LENGTH),
    lat: facility.lat,
    lon: facility.lon,
    occurredAt: startOfHour(addHours(now, 1)).toISOString(),
  };
}

/** A harvest at the start of `plan`, or at `now` while its start or end is still in the future. */
export function buildResultPreset(plan: Entry, now: Date): EntryPreset {
  const { listId, speciesId, lat, lon, occurredAt, endsAt = occurredAt } = plan;
  return {
    type: 'harvest',
    listId,
    speciesId,
    lat,
    lon,
    occurredAt: now < new Date(endsAt) ? now.toISOString() : occurredAt,
  };
}
