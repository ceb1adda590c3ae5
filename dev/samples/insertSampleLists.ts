import { nextSaturday } from 'date-fns/nextSaturday';
import { set } from 'date-fns/set';
import type { Database, SqlStatement } from '../../src/platform/storage';
import { buildEntry } from '../../src/services/entries/buildEntry';
import { buildEntryUpserts } from '../../src/services/entries/entryRows';
import { buildList, buildListUpserts } from '../../src/services/lists/listRepository';
import type { EntryContent } from '../../src/types/entry';
import type { GeoBounds } from '../../src/types/geo';
import { generateEntryContents } from './generateEntryContents';

const LOCAL_BOUNDS: GeoBounds = { south: 45.905, west: 14.875, north: 45.955, east: 14.935 };
const REGIONAL_BOUNDS: GeoBounds = { south: 45.7, west: 13.9, north: 46.4, east: 15.4 };

function buildListStatements(
  name: string,
  contents: readonly EntryContent[],
  now: Date,
): SqlStatement[] {
  const list = buildList(name, now);
  return [
    ...buildListUpserts([list]),
    ...buildEntryUpserts(contents.map(content => buildEntry(content, { listId: list.id }, now))),
  ];
}

export async function insertSampleLists(
  database: Database,
  now: Date,
  entryCount: number,
): Promise<void> {
  const facility = {
    type: 'facility',
    description: '',
    speciesId: null,
    occurredAt: now.toISOString(),
  } as const;
  const facilities: EntryContent[] = [
    { ...facility, title: 'Preža 1', facilityKind: 'hide', lat: 45.9281, lon: 14.9043 },
    { ...facility, title: 'Preža 2', facilityKind: 'hide', lat: 45.9205, lon: 14.8968 },
    {
      ...facility,
      title: 'Krmišče pod starim hrastom ob gozdni cesti proti zgornjim senožetim',
      facilityKind: 'feeder',
      lat: 45.9332,
      lon: 14.9105,
    },
    { ...facility, title: 'Solnica', facilityKind: 'saltLick', lat: 45.9174, lon: 14.9089 },
    {
      type: 'plannedActivity',
      title: 'Skupni lov',
      description: 'Zborno mesto je pri koči.',
      speciesId: 'wild-boar',
      lat: 45.9259,
      lon: 14.9151,
      occurredAt: set(nextSaturday(now), {
        hours: 8,
        minutes: 0,
        seconds: 0,
        milliseconds: 0,
      }).toISOString(),
    },
  ];
  const bounds = entryCount > 500 ? REGIONAL_BOUNDS : LOCAL_BOUNDS;
  await database.executeBatch([
    ...buildListStatements('Sample: preže in načrti', facilities, now),
    ...buildListStatements(
      'Sample: dnevnik odstrela, opažanj in škod zadnjih dveh let',
      generateEntryContents({ entryCount, bounds, now }),
      now,
    ),
  ]);
}
