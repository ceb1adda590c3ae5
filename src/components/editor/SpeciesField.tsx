import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useToday } from '../../hooks/common/useNow';
import { useEntryField } from '../../hooks/editor/useEntryField';
import type { AnimalSelection } from '../../services/editor/animalSelection';
import type { EntryForm } from '../../services/editor/entryForm';
import { getSpeciesName } from '../../services/species/speciesLookup';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { SpeciesStatusBadge } from '../seasons/SpeciesStatusBadge';
import { Silhouette } from '../species/Silhouette';
import { PickerField } from './PickerField';
import { SpeciesPickerSheet } from './SpeciesPickerSheet';

export function SpeciesField({ species, animalClass, status }: AnimalSelection): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { setValue } = useFormContext<EntryForm>();
  const occurredAt = useEntryField('occurredAt').value;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const classSuffix = animalClass ? ` · ${animalClass.name[language]}` : '';

  function selectSpecies(speciesId: string | null): void {
    setIsPickerOpen(false);
    // A class that was chosen for one species would give another species an unchecked season.
    if (species && speciesId !== species.id) {
      setValue('sex', null);
      setValue('ageClass', null);
    }
    setValue('speciesId', speciesId);
  }

  return (
    <Section title={t('editor.fields.speciesId')}>
      <PickerField
        label={t('editor.fields.speciesId')}
        text={species && getSpeciesName(species, language) + classSuffix}
        icon={species ? <Silhouette iconKey={species.iconKey} size={28} /> : 'paw'}
        trailing={
          status && (
            <View style={styles.badge}>
              <SpeciesStatusBadge status={status} />
            </View>
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {species && !species.protected && !isSameDay(occurredAt, today) && (
        <AppText variant="caption" color="statusWarning">
          {t('editor.seasonNotToday', { date: formatDate(occurredAt) })}
        </AppText>
      )}
      {isPickerOpen && (
        <SpeciesPickerSheet
          occurredAt={occurredAt}
          hasSelection={!!species}
          onSelect={selectSpecies}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '42%', marginRight: spacing.md, marginVertical: spacing.xs },
});
