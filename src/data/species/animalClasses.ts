import type { AnimalClass } from '../../types/reference';

export const ROE_DEER_CLASSES: readonly AnimalClass[] = [
  { sex: 'male', ageClass: 'adult', name: { sl: 'srnjak', en: 'buck' }, seasonId: 'roe-deer-buck' },
  { sex: 'female', ageClass: 'adult', name: { sl: 'srna', en: 'doe' }, seasonId: 'roe-deer-doe' },
  {
    sex: 'male',
    ageClass: 'secondYear',
    name: { sl: 'lanščak', en: 'yearling buck' },
    seasonId: 'roe-deer-buck',
  },
  {
    sex: 'female',
    ageClass: 'secondYear',
    name: { sl: 'mladica', en: 'yearling doe' },
    seasonId: 'roe-deer-yearling-doe',
  },
  {
    sex: 'male',
    ageClass: 'firstYear',
    name: { sl: 'mladič (samec)', en: 'male fawn' },
    seasonId: 'roe-deer-doe',
  },
  {
    sex: 'female',
    ageClass: 'firstYear',
    name: { sl: 'mladič (samica)', en: 'female fawn' },
    seasonId: 'roe-deer-doe',
  },
];

export const RED_DEER_CLASSES: readonly AnimalClass[] = [
  { sex: 'male', ageClass: 'adult', name: { sl: 'jelen', en: 'stag' }, seasonId: 'red-deer-stag' },
  {
    sex: 'female',
    ageClass: 'adult',
    name: { sl: 'košuta', en: 'hind' },
    seasonId: 'red-deer-hind',
  },
  {
    sex: 'male',
    ageClass: 'secondYear',
    name: { sl: 'lanščak', en: 'yearling stag' },
    seasonId: 'red-deer-yearling',
  },
  {
    sex: 'female',
    ageClass: 'secondYear',
    name: { sl: 'junica', en: 'yearling hind' },
    seasonId: 'red-deer-yearling',
  },
  {
    sex: 'male',
    ageClass: 'firstYear',
    name: { sl: 'tele (samec)', en: 'male calf' },
    seasonId: 'red-deer-calf',
  },
  {
    sex: 'female',
    ageClass: 'firstYear',
    name: { sl: 'tele (samica)', en: 'female calf' },
    seasonId: 'red-deer-calf',
  },
];

export const FALLOW_DEER_CLASSES: readonly AnimalClass[] = [
  {
    sex: 'male',
    ageClass: 'adult',
    name: { sl: 'jelen', en: 'buck' },
    seasonId: 'fallow-deer-buck',
  },
  {
    sex: 'female',
    ageClass: 'adult',
    name: { sl: 'košuta', en: 'doe' },
    seasonId: 'fallow-deer-doe',
  },
  {
    sex: 'male',
    ageClass: 'secondYear',
    name: { sl: 'lanščak', en: 'yearling buck' },
    seasonId: 'fallow-deer-yearling',
  },
  {
    sex: 'female',
    ageClass: 'secondYear',
    name: { sl: 'junica', en: 'yearling doe' },
    seasonId: 'fallow-deer-yearling',
  },
  {
    sex: 'male',
    ageClass: 'firstYear',
    name: { sl: 'tele (samec)', en: 'male fawn' },
    seasonId: 'fallow-deer-fawn',
  },
  {
    sex: 'female',
    ageClass: 'firstYear',
    name: { sl: 'tele (samica)', en: 'female fawn' },
    seasonId: 'fallow-deer-fawn',
  },
];

export const MOUFLON_CLASSES: readonly AnimalClass[] = [
  { sex: 'male', ageClass: 'adult', name: { sl: 'oven', en: 'ram' }, seasonId: 'mouflon-ram' },
  { sex: 'female', ageClass: 'adult', name: { sl: 'ovca', en: 'ewe' }, seasonId: 'mouflon-ewe' },
  {
    sex: 'male',
    ageClass: 'secondYear',
    name: { sl: 'enoletni oven', en: 'yearling ram' },
    seasonId: 'mouflon-ram',
  },
  {
    sex: 'female',
    ageClass: 'secondYear',
    name: { sl: 'enoletna ovca', en: 'yearling ewe' },
    seasonId: 'mouflon-ram',
  },
  {
    sex: 'male',
    ageClass: 'firstYear',
    name: { sl: 'jagnje (samec)', en: 'male lamb' },
    seasonId: 'mouflon-ram',
  },
  {
    sex: 'female',
    ageClass: 'firstYear',
    name: { sl: 'jagnje (samica)', en: 'female lamb' },
    seasonId: 'mouflon-ram',
  },
];

export const WILD_BOAR_CLASSES: readonly AnimalClass[] = [
  {
    sex: 'male',
    ageClass: 'adult',
    name: { sl: 'merjasec', en: 'adult male' },
    seasonId: 'wild-boar-male',
  },
  {
    sex: 'female',
    ageClass: 'adult',
    name: { sl: 'svinja', en: 'sow' },
    seasonId: 'wild-boar-sow',
  },
  {
    sex: 'male',
    ageClass: 'secondYear',
    name: { sl: 'lanščak', en: 'yearling male' },
    seasonId: 'wild-boar-young',
  },
  {
    sex: 'female',
    ageClass: 'secondYear',
    name: { sl: 'lanščakinja', en: 'yearling female' },
    seasonId: 'wild-boar-young',
  },
  {
    sex: 'male',
    ageClass: 'firstYear',
    name: { sl: 'ozimec (samec)', en: 'male piglet' },
    seasonId: 'wild-boar-young',
  },
  {
    sex: 'female',
    ageClass: 'firstYear',
    name: { sl: 'ozimec (samica)', en: 'female piglet' },
    seasonId: 'wild-boar-young',
  },
];

/** Chamois and ibex share their terms, and each has one season for all classes. */
export function buildCaprineClasses(seasonId: string): readonly AnimalClass[] {
  return [
    { sex: 'male', ageClass: 'adult', name: { sl: 'kozel', en: 'adult male' }, seasonId },
    { sex: 'female', ageClass: 'adult', name: { sl: 'koza', en: 'adult female' }, seasonId },
    {
      sex: 'male',
      ageClass: 'secondYear',
      name: { sl: 'enoletni kozel', en: 'yearling male' },
      seasonId,
    },
    {
      sex: 'female',
      ageClass: 'secondYear',
      name: { sl: 'enoletna koza', en: 'yearling female' },
      seasonId,
    },
    {
      sex: 'male',
      ageClass: 'firstYear',
      name: { sl: 'kozlič (samec)', en: 'male kid' },
      seasonId,
    },
    {
      sex: 'female',
      ageClass: 'firstYear',
      name: { sl: 'kozlič (samica)', en: 'female kid' },
      seasonId,
    },
  ];
}
