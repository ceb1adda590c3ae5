import { REFERENCE_CONTENT } from '../../../data/referenceContent';
import { getSeasonStatus } from '../seasonStatus';
import { getSpeciesStatuses } from '../speciesStatus';
import { getSeasonSpans } from '../yearSpans';

const { seasons } = REFERENCE_CONTENT;
const findSeason = id => seasons.find(season => season.id === id);

// An independent model: walk the calendar and switch the season on and off.
test.each(seasons.map(season => [season.id, season]))(
  '%s has the right status and countdown on every day of 2027 and 2028',
  (_id, season) => {
    const dates = Array.from({ length: 4 * 365 + 1 }, (_item, index) =>
      new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
    );
    let isOpen = false;
    const openFlags = dates.map((date, index) => {
      isOpen =
        date.endsWith(season.startMonthDay) ||
        (isOpen && !dates[index - 1].endsWith(season.endMonthDay));
      return isOpen;
    });

    for (let index = dates.indexOf('2027-01-01'); dates[index] < '2029'; index += 1) {
      const changeIndex = openFlags.indexOf(!openFlags[index], index);
      const remainingDayCount =
        changeIndex < 0 ? null : changeIndex - index - (openFlags[index] ? 1 : 0);
      for (const time of [`${dates[index]}T00:00:00`, `${dates[index]}T23:59:59`]) {
        expect({ time, ...getSeasonStatus(season, new Date(time)) }).toEqual({
          time,
          season,
          isOpen: openFlags[index],
          remainingDayCount,
        });
      }
    }
  },
);

test('seasons that end on 28 February are closed on 29 February', () => {
  const openIds = getSpeciesStatuses(REFERENCE_CONTENT, new Date('2028-02-29T12:00'))
    .filter(status => status.openSeasonCount > 0)
    .map(status => status.species.id);
  expect(openIds).toEqual([
    'wild-boar',
    'muskrat',
    'nutria',
    'red-fox',
    'golden-jackal',
    'raccoon-dog',
  ]);
});

test('a wrapping season has a span at each end of the year', () => {
  expect(getSeasonSpans(findSeason('mallard'), 2027)).toEqual([
    { start: 0, end: 15 / 365 },
    { start: 243 / 365, end: 1 },
  ]);
  expect(getSeasonSpans(findSeason('nutria'), 2028)).toEqual([{ start: 0, end: 1 }]);
});
