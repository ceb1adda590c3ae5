import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/common/useLanguage';
import { spacing } from '../../theme';
import type { Species } from '../../types/reference';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

const FACT_NAMES = ['description', 'size', 'habitat', 'matingSeason'] as const;

export function SpeciesFacts({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('game.factsTitle')}>
      <RowGroup>
        {FACT_NAMES.map(factName => (
          <View key={factName} style={styles.fact}>
            <AppText variant="caption" color="hintText">
              {t(`game.facts.${factName}`)}
            </AppText>
            <AppText>{species[factName][language]}</AppText>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: { gap: 2, paddingVertical: spacing.md },
});
