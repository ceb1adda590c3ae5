import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { SeasonDate } from '../../hooks/seasons/useSeasonDate';
import { Chip } from '../common/Chip';
import { DateTimeDialog } from '../common/DateTimeDialog';

export function SeasonDateChip({ date, isToday, selectDate }: SeasonDate): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon="calendar"
        label={isToday ? t('seasons.today', { date: formatDayMonth(date) }) : formatDate(date)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={t('seasons.pickDate')}
          mode="date"
          initialValue={date}
          onConfirm={nextDate => {
            setIsPickerOpen(false);
            selectDate(nextDate);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
