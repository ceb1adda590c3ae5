import { getMoonIllumination } from 'suncalc';

const PRINCIPAL_PHASES = ['newMoon', 'firstQuarter', 'fullMoon', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

export type MoonPhase = (typeof PRINCIPAL_PHASES | typeof INTERMEDIATE_PHASES)[number];

function getQuarterIndex(date: Date): number {
  return Math.floor(getMoonIllumination(date).phase * 4) % 4;
}

/** As in a calendar, only the day on which a principal phase occurs has its name. */
export function getMoonPhase(dayStart: Date, dayEnd: Date): MoonPhase {
  const quarterIndex = getQuarterIndex(dayEnd);
  return quarterIndex === getQuarterIndex(dayStart)
    ? INTERMEDIATE_PHASES[quarterIndex]
    : PRINCIPAL_PHASES[quarterIndex];
}
