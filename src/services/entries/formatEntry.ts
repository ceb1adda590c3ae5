import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';
import type { EntryContent } from '../../types/entry';
import type { Language } from '../../types/language';
import type { ReferenceContent } from '../../types/reference';
import { capitalizeFirstLetter, type Formatters } from '../common/formatters';
import { findAnimalClass, findSpecies, getSpeciesName } from '../species/speciesLookup';

export interface EntryFormatContext {
  t: TFunction;
  language: Language;
  formatters: Formatters;
  referenceContent: ReferenceContent;
}

interface EntryFact {
  label: string;
  value: string;
}

/** Joins the parts that are set with a middle dot. */
export function joinTextParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatSpeciesName(
  { speciesId }: Pick<EntryContent, 'speciesId'>,
  { language, referenceContent }: EntryFormatContext,
): string | undefined {
  const species = findSpecies(referenceContent, speciesId);
  return species && getSpeciesName(species, language);
}

/** The hunters' term where the species has one, otherwise sex and age class in general words. */
export function formatAnimalClass(
  entry: Pick<EntryContent, 'speciesId' | 'sex' | 'ageClass'>,
  { t, language, referenceContent }: EntryFormatContext,
): string {
  const species = findSpecies(referenceContent, entry.speciesId);
  const animalClass = species && findAnimalClass(species, entry);
  return animalClass
    ? capitalizeFirstLetter(animalClass.name[language])
    : joinTextParts([
        entry.sex && t(`entries.sexes.${entry.sex}`),
        entry.ageClass && t(`entries.ageClasses.${entry.ageClass}`),
      ]);
}

/** "Harvest", "Facility · Hide" */
export function formatEntryType(
  { type, facilityKind, eventKind }: EntryContent,
  t: TFunction,
): string {
  return joinTextParts([
    t(`entries.types.${type}`),
    facilityKind && t(`entries.facilityKinds.${facilityKind}`),
    eventKind && eventKind !== 'other' && t(`entries.eventKinds.${eventKind}`),
  ]);
}

/** "Harvest · Red deer", "Event · Roadkill · Badger" */
export function formatEntrySummary(entry: EntryContent, context: EntryFormatContext): string {
  return joinTextParts([formatEntryType(entry, context.t), formatSpeciesName(entry, context)]);
}

/** "7 Jan 2027, 08:00", or "7 Jan 2027, 08:00 – 13:00" for an entry with an end. */
export function formatEntryTime(
  { occurredAt, endsAt }: EntryContent,
  { formatDateTime, formatTime }: Formatters,
): string {
  if (!endsAt) {
    return formatDateTime(occurredAt);
  }
  const formatEnd = isSameDay(occurredAt, endsAt) ? formatTime : formatDateTime;
  return `${formatDateTime(occurredAt)} – ${formatEnd(endsAt)}`;
}

/** The species and those optional details that are set. */
export function getEntryFacts(entry: EntryContent, context: EntryFormatContext): EntryFact[] {
  const { t } = context;
  const { formatNumber } = context.formatters;
  const { animalCount, weightKg, areaSquareMeters } = entry;
  const factValues = [
    ['species', formatSpeciesName(entry, context)],
    ['animalClass', formatAnimalClass(entry, context)],
    ['animalCount', animalCount && formatNumber(animalCount)],
    ['weight', weightKg && `${formatNumber(weightKg, 3)} kg`],
    ['tagNumber', entry.tagNumber],
    ['crop', entry.cropName],
    ['area', areaSquareMeters && `${formatNumber(areaSquareMeters, 2)} m²`],
    ['groupCode', entry.groupCode],
  ] as const;
  return factValues.flatMap(([factName, value]) =>
    value ? [{ label: t(`entries.facts.${factName}`), value }] : [],
  );
}
