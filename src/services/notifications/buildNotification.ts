import type { TFunction } from 'i18next';
import type { SeasonNotification } from '../../platform/notifier';
import type { Language } from '../../types/language';
import type { ReferenceContent, Season } from '../../types/reference';
import { createFormatters } from '../common/formatters';
import { getSpeciesName } from '../species/speciesLookup';
import type { SeasonEvent } from './planSeasonEvents';

/** "Red deer (hind, calves of both sexes); Mallard" */
function describeSeasons(
  seasons: readonly Season[],
  content: ReferenceContent,
  language: Language,
): string {
  return content.species
    .filter(species => seasons.some(season => season.speciesId === species.id))
    .map(species => {
      const name = getSpeciesName(species, language);
      const subgroups = seasons.flatMap(({ speciesId, subgroup }) =>
        speciesId === species.id && subgroup ? subgroup[language] : [],
      );
      return subgroups.length > 0 ? `${name} (${subgroups.join(', ')})` : name;
    })
    .join('; ');
}

/** The text names the date, not "today", because a notification can stay unread for days. */
export function buildNotification(
  { date, time, openingSeasons, endingSeasons }: SeasonEvent,
  content: ReferenceContent,
  language: Language,
  t: TFunction,
): SeasonNotification {
  const lines = [
    openingSeasons.length > 0 &&
      t('notifications.opening', { seasons: describeSeasons(openingSeasons, content, language) }),
    endingSeasons.length > 0 &&
      t('notifications.ending', { seasons: describeSeasons(endingSeasons, content, language) }),
  ];
  return {
    id: `seasons-${date}`,
    title: t('notifications.title', { date: createFormatters(language, t).formatDayMonth(time) }),
    body: lines.filter(Boolean).join('\n'),
    channelName: t('notifications.toggle'),
  };
}
