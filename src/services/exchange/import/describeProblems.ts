import type { TFunction } from 'i18next';
import { REQUIRED_COLUMNS } from '../columns';
import { truncateText } from '../text';
import type { ImportRefusal, RowProblem } from './importErrors';

const MAX_QUOTED_LENGTH = 40;

export function describeRefusal({ reason, detail }: ImportRefusal, t: TFunction): string {
  return t(`exchange.refusals.${reason}`, { detail, columns: REQUIRED_COLUMNS.join(', ') });
}

export function describeRowProblem(
  { reason, field, value = '…' }: RowProblem,
  t: TFunction,
): string {
  return t(`exchange.skipReasons.${reason}`, {
    field,
    value: truncateText(value, MAX_QUOTED_LENGTH),
  });
}
