import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useEntryDeletion } from '../../hooks/entries/useEntryDeletion';
import type { Entry } from '../../types/entry';
import { ActionTile } from '../common/ActionTile';
import { Row } from '../common/Row';
import { ShareEntryTile } from '../media/ShareEntryTile';
import { SharePlanTile } from '../planning/SharePlanTile';

interface EntryActionsProps {
  entry: Entry;
  onDeleted(): void;
}

/** Edit, Share, Navigate and Delete. */
export function EntryActions({ entry, onDeleted }: EntryActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linkOpener } = usePlatform();
  const showSnackbar = useSnackbar();
  const deleteEntry = useEntryDeletion(onDeleted);

  function openMapsApp(): void {
    linkOpener
      .openMapsApp({ lat: entry.lat, lon: entry.lon, label: entry.title })
      .catch(() => showSnackbar({ message: t('entries.navigateFailed'), isError: true }));
  }

  return (
    <Row>
      <ActionTile
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
      />
      {entry.type === 'plannedActivity' ? (
        <SharePlanTile plan={entry} />
      ) : (
        <ShareEntryTile entry={entry} />
      )}
      <ActionTile icon="navigation-variant" label={t('entries.navigate')} onPress={openMapsApp} />
      <ActionTile
        icon="trash-can-outline"
        color="statusError"
        label={t('common.delete')}
        onPress={() => deleteEntry(entry.id)}
      />
    </Row>
  );
}
