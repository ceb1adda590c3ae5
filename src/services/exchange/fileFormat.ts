export const JSON_FORMAT_VERSION = 1;

/** The optional details that files carry. `groupCode` is never exported or imported. */
export const EXCHANGED_DETAILS = [
  'sex',
  'ageClass',
  'animalCount',
  'weightKg',
  'tagNumber',
  'facilityKind',
  'eventKind',
  'cropName',
  'areaSquareMeters',
  'accuracyMeters',
  'endsAt',
] as const;
