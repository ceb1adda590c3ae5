import type { EntryContent } from '../../types/entry';
import type { Language } from '../../types/language';
import { hasAmbiguousSeparator } from '../common/parseDecimal';
import type { CoordinateSystem } from '../coordinates/parseCoordinatePair';
import type { EntryForm } from './entryForm';

export interface FormDefaults {
  now: Date;
  list: EntryForm['list'];
  language: Language;
  coordinateSystem: CoordinateSystem;
}

/** Keeps every digit, so that an untouched field is saved with its previous value. */
function formatEditableNumber(value: number | undefined, language: Language): string {
  const text = String(value ?? '').replace('.', language === 'sl' ? ',' : '.');
  return hasAmbiguousSeparator(text) ? `${text}0` : text;
}

export function createEntryForm(
  content: Partial<EntryContent>,
  { now, list, language, coordinateSystem }: FormDefaults,
): EntryForm {
  const { lat, lon, accuracyMeters } = content;
  const position = lat === undefined || lon === undefined ? null : { lat, lon, accuracyMeters };
  return {
    type: content.type ?? 'observation',
    title: content.title ?? '',
    description: content.description ?? '',
    speciesId: content.speciesId ?? null,
    occurredAt: content.occurredAt ?? now.toISOString(),
    list,
    location: { position, isAutomatic: !position, system: coordinateSystem, texts: null },
    sex: content.sex ?? null,
    ageClass: content.ageClass ?? null,
    animalCount: formatEditableNumber(content.animalCount, language),
    weightKg: formatEditableNumber(content.weightKg, language),
    tagNumber: content.tagNumber ?? '',
    facilityKind: content.facilityKind ?? null,
    eventKind: content.eventKind ?? null,
    cropName: content.cropName ?? '',
    areaSquareMeters: formatEditableNumber(content.areaSquareMeters, language),
    endsAt: content.endsAt ?? null,
    groupCode: content.groupCode ?? '',
    capturedMedia: [],
    removedMediaIds: [],
  };
}
