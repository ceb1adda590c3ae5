import { fromByteArray } from 'base64-js';
import { REFERENCE_CONTENT } from '../../../src/data/referenceContent';
import { createI18n } from '../../../src/i18n';
import { createFormatters } from '../../../src/services/common/formatters';
import { buildCalendar } from '../../../src/services/planning/buildCalendar';

/** Returns the Base64 calendar file of each plan. */
export default function runCalendar(plans) {
  const { t } = createI18n('sl');
  const formatters = createFormatters('sl', t);
  const context = { t, formatters, language: 'sl', referenceContent: REFERENCE_CONTENT } as const;
  return plans.map(plan =>
    fromByteArray(buildCalendar({ plan, ground: null, includesLocation: true }, context)),
  );
}
