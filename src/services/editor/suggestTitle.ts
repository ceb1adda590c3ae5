import type { TFunction } from 'i18next';
import type { Language } from '../../types/language';
import { getSpeciesName } from '../species/speciesLookup';
import type { AnimalSelection } from './animalSelection';
import type { EntryForm } from './entryForm';

type TitleFields = Pick<EntryForm, 'type' | 'facilityKind' | 'eventKind'>;

function getKindName({ type, facilityKind, eventKind }: TitleFields, t: TFunction): string {
  if (type === 'facility' && facilityKind) {
    return t(`entries.facilityKinds.${facilityKind}`);
  }
  if (type === 'event' && eventKind && eventKind !== 'other') {
    return t(`entries.eventKinds.${eventKind}`);
  }
  return t(`entries.types.${type}`);
}

/** "Observation", "Hide", "Red deer, hind", "Roadkill: Roe deer" */
export function suggestTitle(
  fields: TitleFields,
  { species, animalClass }: AnimalSelection,
  language: Language,
  t: TFunction,
): string {
  if (!species) {
    return getKindName(fields, t);
  }
  const speciesName = getSpeciesName(species, language);
  if (fields.type !== 'harvest' && fields.type !== 'observation') {
    return `${getKindName(fields, t)}: ${speciesName}`;
  }
  const className = animalClass?.name[language];
  // In Slovenian the doe has the name of its species.
  return className && className !== speciesName.toLowerCase()
    ? `${speciesName}, ${className}`
    : speciesName;
}
