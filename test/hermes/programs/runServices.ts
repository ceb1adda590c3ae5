import { fromByteArray, toByteArray } from 'base64-js';
import { createI18n } from '../../../src/i18n';
import { parseCoordinateInput } from '../../../src/services/coordinates/parseCoordinateInput';
import { createFormatters } from '../../../src/services/common/formatters';
import { normalizeSearchText } from '../../../src/services/common/searchText';
import { convertGkToWgs, convertWgsToGk } from '../../../src/services/coordinates/gkConversion';
import { createGroundIndex } from '../../../src/services/grounds/groundIndex';
import { insertExif } from '../../../src/services/media/insertExif';
import { planSeasonEvents } from '../../../src/services/notifications/planSeasonEvents';
import { getSeasonStatus } from '../../../src/services/seasons/seasonStatus';
import { getSkyDay } from '../../../src/services/sky/skyDay';

/** Applies each service to its part of `input`. */
export default function runServices(input) {
  const { t } = createI18n('sl');
  const { formatDatePattern, formatDateTime } = createFormatters('sl', t);
  const { season, point } = input;
  const now = new Date(input.localTime);
  const pref = { enabled: true, speciesIds: [season.speciesId], lastSentDate: null };

  return {
    dates: [formatDateTime(now), formatDatePattern(now, 'EEEE')],
    plurals: input.counts.map(count => t('common.daysAgo', { count })),
    searchText: normalizeSearchText(input.searchText),
    openStates: input.seasonTimes.map(time => getSeasonStatus(season, new Date(time)).isOpen),
    notificationTimes: planSeasonEvents([season], pref, now).map(event => event.time),
    gkPoints: input.referencePoints.map(convertWgsToGk),
    wgsPoints: input.referencePoints.map(convertGkToWgs),
    parsedPoints: input.coordinateTexts.map(parseCoordinateInput),
    ground: createGroundIndex(input.groundData).findGroundAtPoint(point),
    skyDay: getSkyDay(input.sky.localDate, input.sky, () => 60),
    jpeg: fromByteArray(insertExif(toByteArray(input.jpeg), now, point)),
  };
}
