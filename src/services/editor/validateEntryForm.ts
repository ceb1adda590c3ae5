import type { Entry, EntryContent } from '../../types/entry';
import { hasAmbiguousSeparator, parseDecimal } from '../common/parseDecimal';
import { entryContentSchema, isOccurrenceAllowed } from '../entries/entrySchema';
import { getDetailNames, type DetailName } from './detailNames';
import type { EntryForm } from './entryForm';
import { resolvePosition } from './locationInput';

/** The fields that can be invalid, in the order in which the editor displays them. */
export const VALIDATED_FIELD_NAMES = [
  'title',
  'occurredAt',
  'endsAt',
  'location',
  'animalCount',
  'weightKg',
  'tagNumber',
  'cropName',
  'areaSquareMeters',
  'groupCode',
  'description',
] as const satisfies readonly (keyof EntryForm)[];

export type ValidatedFieldName = (typeof VALIDATED_FIELD_NAMES)[number];
/** A field's own name stands for its general rule. */
export type FormErrorCode = ValidatedFieldName | 'ambiguousNumber';
type FormErrors = Partial<Record<ValidatedFieldName, FormErrorCode>>;

interface ValidationContext {
  savedEntry: Entry | null;
  suggestedTitle: string;
  now: Date;
}

const NUMERIC_FIELD_NAMES = ['animalCount', 'weightKg', 'areaSquareMeters'] as const;

function readDetail(form: EntryForm, name: DetailName): [DetailName, string | number][] {
  const text = form[name];
  if (!text?.trim()) {
    return [];
  }
  const isNumeric = NUMERIC_FIELD_NAMES.some(numericName => numericName === name);
  return [[name, isNumeric ? (parseDecimal(text) ?? NaN) : text]];
}

/** `content` is null when `errors` is not empty. */
export function validateEntryForm(
  form: EntryForm,
  { savedEntry, suggestedTitle, now }: ValidationContext,
): { content: EntryContent | null; errors: FormErrors } {
  const { type, description, speciesId, occurredAt, endsAt } = form;
  const detailNames = getDetailNames(type, savedEntry);
  const result = entryContentSchema.safeParse({
    type,
    title: form.title.trim() || suggestedTitle,
    description,
    speciesId,
    occurredAt,
    ...resolvePosition(form.location),
    ...Object.fromEntries(detailNames.flatMap(name => readDetail(form, name))),
  });

  const errors: FormErrors = {};
  for (const { path } of result.error?.issues ?? []) {
    const name = VALIDATED_FIELD_NAMES.find(fieldName => fieldName === path[0]) ?? 'location';
    errors[name] = name;
  }
  for (const name of NUMERIC_FIELD_NAMES) {
    if (detailNames.includes(name) && hasAmbiguousSeparator(form[name])) {
      errors[name] = 'ambiguousNumber';
    }
  }
  if (!isOccurrenceAllowed(form, now)) {
    errors.occurredAt = 'occurredAt';
  }
  if (detailNames.includes('endsAt') && endsAt && Date.parse(endsAt) <= Date.parse(occurredAt)) {
    errors.endsAt = 'endsAt';
  }
  return {
    content: result.success && Object.keys(errors).length === 0 ? result.data : null,
    errors,
  };
}
