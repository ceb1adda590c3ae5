import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SeasonStatus } from '../../services/seasons/seasonStatus';
import { getDaySpan, getSeasonSpans } from '../../services/seasons/yearSpans';
import { colors, radii } from '../../theme';

interface YearBarProps {
  status: SeasonStatus;
  date: Date;
}

/** January to December, with the season filled and `date` marked. The row's text says the same. */
export function YearBar({ status, date }: YearBarProps): ReactElement {
  const daySpan = getDaySpan(date);
  return (
    <View aria-hidden style={styles.track}>
      {getSeasonSpans(status.season, date.getFullYear()).map(({ start, end }) => (
        <View
          key={start}
          style={[
            styles.span,
            status.isOpen && styles.openSpan,
            { left: `${start * 100}%`, width: `${(end - start) * 100}%` },
          ]}
        />
      ))}
      <View style={[styles.dayMarker, { left: `${(daySpan.start + daySpan.end) * 50}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    marginVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.screenBackground,
  },
  span: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  openSpan: { backgroundColor: colors.statusOpen },
  dayMarker: {
    position: 'absolute',
    top: -4,
    width: 5,
    height: 14,
    marginLeft: -2.5,
    borderWidth: 1,
    borderColor: colors.screenBackground,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
});
