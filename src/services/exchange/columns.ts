export const REQUIRED_COLUMNS = [
  'title',
  'type',
  'species',
  'date',
  'lat',
  'lon',
  'gkE',
  'gkN',
  'description',
] as const;

/** The columns that the importer reads, each with its other accepted headers by priority. */
export const COLUMN_ALIASES = {
  title: ['naslov', 'naziv', 'name', 'ime'],
  type: ['tip', 'tip vnosa', 'vrsta vnosa', 'entry type'],
  species: ['vrsta divjadi', 'živalska vrsta', 'vrsta živali', 'divjad', 'žival'],
  date: ['datum', 'datum in ura', 'datum in čas', 'date and time', 'date time', 'occurredAt'],
  lat: ['latitude', 'zemljepisna širina', 'geografska širina', 'širina'],
  lon: ['longitude', 'lng', 'long', 'zemljepisna dolžina', 'geografska dolžina', 'dolžina'],
  gkE: ['GK Y', 'Y GK', 'vzhod (Y)', 'easting (Y)', 'easting', 'Y'],
  gkN: ['GK X', 'X GK', 'sever (X)', 'northing (X)', 'northing', 'X'],
  description: ['opis', 'opombe', 'opomba', 'notes'],
  time: ['ura', 'čas'],
  sex: ['spol'],
  ageClass: ['starostni razred'],
  animalCount: ['število živali', 'število', 'count'],
  weightKg: ['masa (kg)', 'teža (kg)', 'masa', 'teža', 'weight'],
  tagNumber: ['številka markice', 'št. markice', 'markica', 'številka oznake', 'oznaka', 'tag'],
  facilityKind: ['vrsta objekta'],
  eventKind: ['vrsta dogodka'],
  cropName: ['kultura', 'poljščina', 'crop'],
  areaSquareMeters: ['površina (m2)', 'area (m2)'],
  accuracyMeters: ['natančnost (m)', 'accuracy (m)'],
  endsAt: ['konec'],
  utcOffset: [],
  endsAtUtcOffset: [],
  exportedDate: [],
  exportedEndsAt: [],
} satisfies Record<string, string[]>;

export type ImportColumn = keyof typeof COLUMN_ALIASES;

/** Exported for the reader. The importer does not need them. */
export const INFORMATIVE_COLUMNS = ['media', 'ground', 'groundCode'] as const;

export type ExportColumn = Exclude<ImportColumn, 'time'> | (typeof INFORMATIVE_COLUMNS)[number];

/** Fills the GK cells of an exported position that is outside the D48/GK range. */
export const NO_GK_TEXT = '–';

/** The three columns that hold one instant. */
export interface InstantColumns {
  wallTime: 'date' | 'endsAt';
  utcOffset: 'utcOffset' | 'endsAtUtcOffset';
  /** A hidden copy of the exported instant, by which the importer detects an edited date. */
  exportedInstant: 'exportedDate' | 'exportedEndsAt';
}

export const START_COLUMNS: InstantColumns = {
  wallTime: 'date',
  utcOffset: 'utcOffset',
  exportedInstant: 'exportedDate',
};

export const END_COLUMNS: InstantColumns = {
  wallTime: 'endsAt',
  utcOffset: 'endsAtUtcOffset',
  exportedInstant: 'exportedEndsAt',
};
