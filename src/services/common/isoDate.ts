import { lightFormat } from 'date-fns/lightFormat';

/** The local calendar day of `date` as "YYYY-MM-DD". */
export function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
