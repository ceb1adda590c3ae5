import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryField } from '../../hooks/editor/useEntryField';
import type { DetailName } from '../../services/editor/detailNames';
import { EVENT_KINDS, FACILITY_KINDS } from '../../types/entry';
import { OptionChips } from './OptionChips';

export function KindFields({ detailNames }: { detailNames: readonly DetailName[] }): ReactElement {
  const { t } = useTranslation();
  const facilityKindField = useEntryField('facilityKind');
  const eventKindField = useEntryField('eventKind');
  return (
    <>
      {detailNames.includes('facilityKind') && (
        <OptionChips
          {...facilityKindField}
          title={t('editor.fields.facilityKind')}
          options={FACILITY_KINDS}
          getLabel={kind => t(`entries.facilityKinds.${kind}`)}
        />
      )}
      {detailNames.includes('eventKind') && (
        <OptionChips
          {...eventKindField}
          title={t('editor.fields.eventKind')}
          options={EVENT_KINDS}
          getLabel={kind => t(`entries.eventKinds.${kind}`)}
        />
      )}
    </>
  );
}
