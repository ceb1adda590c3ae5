import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../common/useIsForeground';
import { useToday } from '../common/useNow';

export interface SeasonDate {
  date: Date;
  isToday: boolean;
  /** Null returns to today. */
  selectDate(date: Date | null): void;
}

/** A selected date is dropped when the app is left, so that it is not later mistaken for today. */
export function useSeasonDate(): SeasonDate {
  const today = useToday();
  const isForeground = useIsForeground();
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);

  useEffect(() => {
    if (!isForeground) {
      setSelectedDate(null);
    }
  }, [isForeground]);

  const date = selectedDate ?? today;
  return {
    date,
    isToday: isSameDay(date, today),
    selectDate: nextDate =>
      setSelectedDate(nextDate && !isSameDay(nextDate, today) ? nextDate : null),
  };
}
