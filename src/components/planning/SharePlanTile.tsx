import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../../types/entry';
import { ActionTile } from '../common/ActionTile';
import { SharePlanSheet } from './SharePlanSheet';

export function SharePlanTile({ plan }: { plan: Entry }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionTile
        icon="share-variant"
        label={t('common.share')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SharePlanSheet plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
