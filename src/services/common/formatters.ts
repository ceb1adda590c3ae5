import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sl } from 'date-fns/locale/sl';
import type { TFunction } from 'i18next';
import type { Language } from '../../types/language';

const LOCALES = {
  en: { dateLocale: enGB, numberLocale: 'en-GB', date: 'd MMM yyyy', dayMonth: 'd MMM' },
  sl: { dateLocale: sl, numberLocale: 'sl-SI', date: 'd. M. yyyy', dayMonth: 'd. M.' },
} as const;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

type DateInput = Date | string | number;

/** Dates and times are formatted in the device's time zone. */
export interface Formatters {
  /** "7 Jan 2027", "7. 1. 2027" */
  formatDate(date: DateInput): string;
  /** "7 Jan", "7. 1." */
  formatDayMonth(date: DateInput): string;
  formatTime(date: DateInput): string;
  formatDateTime(date: DateInput): string;
  /** Any date-fns pattern, for weekday and month names. */
  formatDatePattern(date: DateInput, pattern: string): string;
  /** "5 min ago" */
  formatAge(ageMs: number): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** "410 m", "2.4 km" */
  formatDistance(meters: number): string;
  formatByteSize(byteCount: number): string;
  /** "NE", "SV" */
  formatCompassPoint(bearingDegrees: number): string;
}

export function getCompassPoint(bearingDegrees: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round((bearingDegrees + 360) / 45) % COMPASS_POINTS.length];
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const locale = LOCALES[language];
  const numberFormats: Intl.NumberFormat[] = [];

  function formatDatePattern(date: DateInput, pattern: string): string {
    return format(date, pattern, { locale: locale.dateLocale });
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(locale.numberLocale, {
      maximumFractionDigits,
    });
    // Without this, -0.2 rounded to whole units is displayed as "-0".
    const roundsToZero = Number(value.toFixed(maximumFractionDigits)) === 0;
    return numberFormats[maximumFractionDigits].format(roundsToZero ? 0 : value);
  }

  function formatAge(ageMs: number): string {
    const minuteCount = Math.floor(ageMs / 60_000);
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) {
      return t('common.justNow');
    }
    if (hourCount < 1) {
      return t('common.minutesAgo', { count: minuteCount });
    }
    return hourCount < 48
      ? t('common.hoursAgo', { count: hourCount })
      : t('common.daysAgo', { count: Math.floor(hourCount / 24) });
  }

  function formatByteSize(byteCount: number): string {
    if (byteCount < 1e6) {
      return `${formatNumber(Math.ceil(byteCount / 1e3))} kB`;
    }
    return byteCount < 1e9
      ? `${formatNumber(byteCount / 1e6, 1)} MB`
      : `${formatNumber(byteCount / 1e9, 1)} GB`;
  }

  return {
    formatDate: date => formatDatePattern(date, locale.date),
    formatDayMonth: date => formatDatePattern(date, locale.dayMonth),
    formatTime: date => formatDatePattern(date, 'HH:mm'),
    formatDateTime: date => formatDatePattern(date, `${locale.date}, HH:mm`),
    formatDatePattern,
    formatAge,
    formatNumber,
    formatDistance: meters =>
      Math.round(meters) < 1000
        ? `${formatNumber(meters)} m`
        : `${formatNumber(meters / 1000, 1)} km`,
    formatByteSize,
    formatCompassPoint: bearingDegrees =>
      t(`common.compassPoints.${getCompassPoint(bearingDegrees)}`),
  };
}
