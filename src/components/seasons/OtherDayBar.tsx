import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { SeasonDate } from '../../hooks/seasons/useSeasonDate';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Stays on screen while the statuses of another day are displayed. Pressing it returns to today. */
export function OtherDayBar({ date, selectDate }: SeasonDate): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Touchable onPress={() => selectDate(null)} style={styles.bar}>
      <AppText variant="title" color="textOnBright">
        {t('seasons.notToday', { date: formatDate(date) })}
      </AppText>
      <AppText variant="label" color="textOnBright" style={styles.action}>
        {t('seasons.backToToday')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.statusWarning,
  },
  action: { textDecorationLine: 'underline' },
});
