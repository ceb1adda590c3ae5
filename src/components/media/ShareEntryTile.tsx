import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntrySharing } from '../../hooks/media/useEntrySharing';
import type { Entry } from '../../types/entry';
import { ActionTile } from '../common/ActionTile';
import { ShareLocationDialog } from './ShareLocationDialog';

/** Shares the entry's title, date, time, coordinates and map link as text. */
export function ShareEntryTile({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { startSharing, isSharing, locationPrompt } = useEntrySharing(entry);
  return (
    <>
      <ActionTile
        icon="share-variant"
        label={t('common.share')}
        isDisabled={isSharing}
        onPress={startSharing}
      />
      {locationPrompt && <ShareLocationDialog {...locationPrompt} />}
    </>
  );
}
