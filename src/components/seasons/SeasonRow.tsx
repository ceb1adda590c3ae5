import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLanguage } from '../../hooks/common/useLanguage';
import { capitalizeFirstLetter } from '../../services/common/formatters';
import { getDateInYear, type SeasonStatus } from '../../services/seasons/seasonStatus';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { SeasonBadge } from './SeasonBadge';
import { YearBar } from './YearBar';

interface SeasonRowProps {
  status: SeasonStatus;
  date: Date;
  hasBadge: boolean;
}

function formatCountdown(isOpen: boolean, count: number, t: TFunction): string {
  if (!isOpen) {
    return t('seasons.opensIn', { count });
  }
  return count === 0 ? t('seasons.lastDay') : t('seasons.endsIn', { count });
}

export function SeasonRow({ status, date, hasBadge }: SeasonRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDayMonth } = useFormatters();
  const { season, isOpen, remainingDayCount } = status;
  const period = [season.startMonthDay, season.endMonthDay]
    .map(monthDay => formatDayMonth(getDateInYear(monthDay, date.getFullYear())))
    .join(' – ');
  const countdownSuffix =
    remainingDayCount === null ? '' : ` · ${formatCountdown(isOpen, remainingDayCount, t)}`;
  return (
    <View style={styles.row}>
      <View>
        {(season.subgroup || hasBadge) && (
          <Row>
            <AppText style={styles.subgroup}>
              {capitalizeFirstLetter(season.subgroup?.[language] ?? '')}
            </AppText>
            {hasBadge && <SeasonBadge status={status} />}
          </Row>
        )}
        <AppText variant="caption" color="headingText">
          {remainingDayCount === null ? t('seasons.allYear') : period}
          <AppText variant="caption" color={remainingDayCount === 0 ? 'statusWarning' : 'hintText'}>
            {countdownSuffix}
          </AppText>
        </AppText>
      </View>
      <YearBar status={status} date={date} />
      {season.note && (
        <AppText variant="caption" color="statusWarning">
          {season.note[language]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: 2 },
  subgroup: { flex: 1 },
});
