import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryField } from '../../hooks/editor/useEntryField';
import { ENTRY_TYPES } from '../../types/entry';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { ENTRY_TYPE_APPEARANCE } from '../entries/entryAppearance';

export function TypeChips(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useEntryField('type');
  return (
    <Row role="radiogroup" aria-label={t('editor.fields.type')} isWrapping>
      {ENTRY_TYPES.map(type => (
        <Chip
          key={type}
          icon={ENTRY_TYPE_APPEARANCE[type].icon}
          label={
            type === 'facility' || type === 'plannedActivity'
              ? t(`editor.shortTypes.${type}`)
              : t(`entries.types.${type}`)
          }
          isSelected={type === value}
          onPress={() => setValue(type)}
        />
      ))}
    </Row>
  );
}
