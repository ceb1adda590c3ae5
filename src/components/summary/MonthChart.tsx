import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { getMonthStart } from '../../services/summary/summaryScope';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';

const MAX_BAR_HEIGHT = 88;

interface MonthChartProps {
  year: number;
  monthlyCounts: readonly number[];
}

export function MonthChart({ year, monthlyCounts }: MonthChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();
  const maxCount = Math.max(1, ...monthlyCounts);
  const months = monthlyCounts.map((count, monthIndex) => ({
    name: formatDatePattern(getMonthStart(year, monthIndex), 'LLLL'),
    count,
  }));
  const description = months
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => `${name} ${count}`)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('summary.byMonth')}: ${description}`}
      style={styles.chart}
    >
      {months.map(({ name, count }) => (
        <View key={name} style={styles.column}>
          {count > 0 && (
            <AppText variant="small" isTabular numberOfLines={1} adjustsFontSizeToFit>
              {count}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              count === 0 && styles.emptyBar,
              { height: (MAX_BAR_HEIGHT * count) / maxCount },
            ]}
          />
          <AppText variant="small" color="hintText">
            {name.charAt(0).toUpperCase()}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: spacing.md },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '68%',
    minHeight: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
  },
  emptyBar: { backgroundColor: colors.divider },
});
