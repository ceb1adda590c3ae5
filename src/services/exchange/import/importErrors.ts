import type { en } from '../../../i18n/en';

type RefusalReason = keyof typeof en.exchange.refusals;
type SkipReason = keyof typeof en.exchange.skipReasons;

/** The whole file cannot be imported. `detail` holds the column names or version concerned. */
export class ImportRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly detail = '',
  ) {
    super(`import refused with reason ${reason} ${detail}`.trim());
  }
}

export interface RowProblem {
  reason: SkipReason;
  /** The column or key as the file spells it. */
  field?: string;
  value?: string;
}

/** One row cannot be imported. */
export class RowRejection extends Error {
  readonly problem: RowProblem;

  constructor(reason: SkipReason, field?: string, value?: unknown) {
    super(`row skipped with reason ${reason}`);
    const isScalar = value !== undefined && typeof value !== 'object';
    this.problem = { reason, field, value: isScalar ? String(value) : undefined };
  }
}

/** Runs a library's parser, whose every failure means that the file is damaged. */
export function runFileParser<Result>(parseFile: () => Result): Result {
  try {
    return parseFile();
  } catch {
    throw new ImportRefusal('damagedFile');
  }
}
