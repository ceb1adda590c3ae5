import { parseDecimal } from '../../common/parseDecimal';
import {
  entryContentSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../entries/entrySchema';
import { convertRows, READING_PROGRESS_SHARE, type EntryCandidate } from '../import/convertRows';
import type { ImportContext, ParsedImport } from '../import/importTypes';
import { convertReadingToInstant, parseDateText } from '../import/parseDateText';
import { createSpeciesResolver } from '../import/speciesResolver';
import { lookUpType } from '../import/vocabulary';
import { EXCHANGED_DETAILS } from '../fileFormat';
import { scaleProgress } from '../progress';
import { joinLines, truncateText } from '../text';
import { readWaypoint, type Waypoint } from './readWaypoint';
import { getChildText, parseXmlTree } from './xmlTree';

/** Points from other apps mark places, and a facility counts in no harvest or observation total. */
const DEFAULT_TYPE = { type: 'facility' };

function parseTime(text: string): Date | null {
  const reading = parseDateText(text);
  return reading && reading !== 'ambiguous' ? new Date(convertReadingToInstant(reading)) : null;
}

/** Other apps may use the same property names, so a value that is not ours is left out. */
function readDetails({ properties }: Waypoint): EntryCandidate {
  const details: EntryCandidate = {};
  EXCHANGED_DETAILS.forEach(field => {
    const text = properties.get(field);
    const value = (text ? [text, parseDecimal(text)] : []).find(
      candidate => entryContentSchema.shape[field].safeParse(candidate).success,
    );
    if (value !== undefined) {
      details[field] = value;
    }
  });
  return details;
}

/** Imports the points of a GPX or KML document. */
export async function parseWaypointFile(
  xml: string,
  context: ImportContext,
): Promise<ParsedImport> {
  const { root, rowElements } = await parseXmlTree(
    xml.replace(/\r\n?/g, '\n'),
    scaleProgress(context.reportProgress, 0, READING_PROGRESS_SHARE),
  );
  const resolveSpecies = createSpeciesResolver(context);
  const defaultTitle = context.t('exchange.unnamedWaypoint');

  function convertWaypoint(waypoint: Waypoint, rowNumber: number): EntryCandidate {
    const name = waypoint.name.replace(/\n\s*/g, ' ');
    const time = parseTime(waypoint.time);
    // The description keeps a name that is too long and a time that is unreadable.
    const description = joinLines([
      name.length > MAX_TITLE_LENGTH && name,
      !time && waypoint.time,
      waypoint.description,
    ]);
    return {
      title: truncateText(name, MAX_TITLE_LENGTH) || `${defaultTitle} ${rowNumber}`,
      occurredAt: (time ?? context.now).toISOString(),
      lat: parseDecimal(waypoint.lat) ?? waypoint.lat,
      lon: parseDecimal(waypoint.lon) ?? waypoint.lon,
      ...(lookUpType(waypoint.properties.get('type') ?? '') ?? DEFAULT_TYPE),
      ...resolveSpecies(
        waypoint.properties.get('speciesId') ?? '',
        truncateText(description, MAX_DESCRIPTION_LENGTH),
      ),
      ...readDetails(waypoint),
    };
  }

  const rows = rowElements.map((element, index) => ({ element, rowNumber: index + 1 }));
  return {
    ...(await convertRows(
      rows,
      row => convertWaypoint(readWaypoint(row.element), row.rowNumber),
      context,
    )),
    listName:
      getChildText(root, 'metadata', 'name') ||
      getChildText(root, 'Document', 'name').replace(/\.km[lz]$/i, '') ||
      getChildText(root, 'name'),
  };
}
