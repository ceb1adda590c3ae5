import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { capitalizeFirstLetter } from '../../services/common/formatters';
import { getAnimalSelection, getHarvestNote } from '../../services/editor/animalSelection';
import { getDetailNames } from '../../services/editor/detailNames';
import type { EntryForm } from '../../services/editor/entryForm';
import { AGE_CLASSES, SEXES, type Entry } from '../../types/entry';
import { Banner } from '../common/Banner';
import { OptionChips } from './OptionChips';
import { SpeciesField } from './SpeciesField';

/** The species, its sex and age class, and the note on a harvest outside the season. */
export function AnimalFields({ savedEntry }: { savedEntry: Entry | null }): ReactElement {
  const { t } = useTranslation();
  const { referenceContent } = usePlatform();
  const language = useLanguage();
  const { control, setValue } = useFormContext<EntryForm>();
  const [type, speciesId, sex, ageClass, occurredAt] = useWatch({
    control,
    name: ['type', 'speciesId', 'sex', 'ageClass', 'occurredAt'],
  });
  const fields = { type, speciesId, sex, ageClass, occurredAt };
  const selection = getAnimalSelection(referenceContent, fields, savedEntry);
  const { species, animalClass, status } = selection;
  const harvestNote = type === 'harvest' && status && getHarvestNote(status);
  const hasClassFields =
    !!(species ?? sex ?? ageClass) &&
    getDetailNames(type, savedEntry).some(name => name === 'sex' || name === 'ageClass');
  // The hunters' terms cannot express a sex without an age class, which an import may contain.
  const animalClasses = !sex === !ageClass ? species?.animalClasses : undefined;

  return (
    <>
      <SpeciesField {...selection} />
      {hasClassFields && animalClasses && (
        <OptionChips
          title={t('editor.fields.animalClass')}
          options={animalClasses}
          getLabel={({ name }) => capitalizeFirstLetter(name[language])}
          value={animalClass ?? null}
          setValue={nextClass => {
            setValue('sex', nextClass?.sex ?? null);
            setValue('ageClass', nextClass?.ageClass ?? null);
          }}
        />
      )}
      {hasClassFields && !animalClasses && (
        <>
          <OptionChips
            title={t('editor.fields.sex')}
            options={SEXES}
            getLabel={option => t(`entries.sexes.${option}`)}
            value={sex}
            setValue={option => setValue('sex', option)}
          />
          <OptionChips
            title={t('editor.fields.ageClass')}
            options={AGE_CLASSES}
            getLabel={option => t(`entries.ageClasses.${option}`)}
            value={ageClass}
            setValue={option => setValue('ageClass', option)}
          />
        </>
      )}
      {!!harvestNote && <Banner message={t(`editor.harvestNotes.${harvestNote}`)} />}
    </>
  );
}
