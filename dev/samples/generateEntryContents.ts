import { REFERENCE_CONTENT } from '../../src/data/referenceContent';
import { EVENT_KINDS, FACILITY_KINDS, type EntryContent } from '../../src/types/entry';
import type { GeoBounds } from '../../src/types/geo';
import { createRandom } from './createRandom';

const TWO_YEARS_MS = 730 * 86_400_000;
const LOCATION_NAMES = [
  'pri potoku',
  'nad žago',
  'za gričem',
  'ob čistini',
  'pod hrastom',
  'v smrečju',
  'na jasi',
];
const DESCRIPTIONS = [
  '',
  '',
  'Vzorčni vnos.',
  'Vzorčni vnos. Rahel veter s severa, sledi vodijo proti potoku.',
];
const CROP_NAMES = ['Koruza', 'Travnik', 'Pšenica'];

interface GenerationOptions {
  entryCount: number;
  bounds: GeoBounds;
  /** Entries fall into the two years before this time. */
  now: Date;
  seed?: number;
}

/** Invented entries of every past type, for the preview and the benchmarks. */
export function generateEntryContents({
  entryCount,
  bounds,
  now,
  seed = 1,
}: GenerationOptions): EntryContent[] {
  const getRandom = createRandom(seed);
  const hoofedGame = REFERENCE_CONTENT.species.filter(species => species.animalClasses);

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(getRandom() * items.length)];
  }

  function generateDetails(): Pick<EntryContent, 'type' | 'title'> & Partial<EntryContent> {
    const typeRoll = getRandom();
    const {
      id: speciesId,
      nameSl,
      animalClasses = [],
    } = pickItem(typeRoll < 0.55 ? hoofedGame : REFERENCE_CONTENT.species);
    if (typeRoll < 0.35) {
      const { sex, ageClass } = pickItem(animalClasses);
      const weightKg = Math.round(120 + getRandom() * 400) / 10;
      return {
        type: 'harvest',
        title: nameSl,
        speciesId,
        sex,
        ageClass,
        weightKg,
        tagNumber: String(Math.floor(getRandom() * 90_000) + 10_000),
      };
    }
    if (typeRoll < 0.45) {
      const areaSquareMeters = Math.ceil(getRandom() * 200) * 10;
      return {
        type: 'damage',
        title: 'Škoda',
        speciesId,
        cropName: pickItem(CROP_NAMES),
        areaSquareMeters,
      };
    }
    if (typeRoll < 0.55) {
      return { type: 'event', title: nameSl, speciesId, eventKind: pickItem(EVENT_KINDS) };
    }
    if (typeRoll < 0.62) {
      return { type: 'facility', title: 'Objekt', facilityKind: pickItem(FACILITY_KINDS) };
    }
    return {
      type: 'observation',
      title: nameSl,
      speciesId,
      animalCount: Math.floor(getRandom() * 5) + 1,
    };
  }

  return Array.from({ length: entryCount }, () => {
    const details = generateDetails();
    return {
      speciesId: null,
      ...details,
      title: `${details.title} ${pickItem(LOCATION_NAMES)}`,
      description: pickItem(DESCRIPTIONS),
      lat: Number((bounds.south + getRandom() * (bounds.north - bounds.south)).toFixed(6)),
      lon: Number((bounds.west + getRandom() * (bounds.east - bounds.west)).toFixed(6)),
      occurredAt: new Date(
        Math.floor((now.getTime() - getRandom() * TWO_YEARS_MS) / 60_000) * 60_000,
      ).toISOString(),
    };
  });
}
