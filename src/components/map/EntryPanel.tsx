import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLists } from '../../hooks/lists/useLists';
import { joinTextParts } from '../../services/entries/formatEntry';
import { describeOffset } from '../../services/map/describePosition';
import type { Entry } from '../../types/entry';
import type { LocationFix } from '../../types/geo';
import { SheetPanel } from '../common/SheetPanel';
import { EntryActions } from '../entries/EntryActions';
import { EntryDetails } from '../entries/EntryDetails';
import { EntryTypeBadge } from '../entries/EntryTypeBadge';
import { MarkerShortcuts } from './MarkerShortcuts';

interface EntryPanelProps {
  entry: Entry;
  fix: LocationFix | null;
  onWindPress(): void;
  onClose(): void;
}

export function EntryPanel({ entry, fix, onWindPress, onClose }: EntryPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data: lists } = useLists();
  const isUsedForPlanning = entry.type === 'facility' || entry.type === 'plannedActivity';
  const shortcuts = <MarkerShortcuts entry={entry} onWindPress={onWindPress} />;
  return (
    <SheetPanel
      title={entry.title}
      subtitle={joinTextParts([
        t(`entries.types.${entry.type}`),
        lists?.find(list => list.id === entry.listId)?.name,
        fix && describeOffset(fix, entry, { t, formatters }),
      ])}
      leading={<EntryTypeBadge type={entry.type} facilityKind={entry.facilityKind} />}
      footer={<EntryActions entry={entry} onDeleted={onClose} />}
      onClose={onClose}
    >
      {isUsedForPlanning && shortcuts}
      <EntryDetails entry={entry} />
      {!isUsedForPlanning && shortcuts}
    </SheetPanel>
  );
}
