import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineAreas } from '../../hooks/offline/useOfflineAreas';
import type { MapViewport } from '../../platform/map';
import type { HuntingGround } from '../../types/ground';
import { Button } from '../common/Button';
import { AreaRow } from './AreaRow';
import { SaveAreaDialog } from './SaveAreaDialog';

interface SaveOfflineButtonProps {
  ground: HuntingGround;
  viewport: MapViewport | null;
  /** Called when the user starts a download. */
  onSave?(): void;
}

/** Shows the ground's latest offline area once it has one. A large ground can be saved in parts. */
export function SaveOfflineButton({
  ground,
  viewport,
  onSave,
}: SaveOfflineButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { data: areas = [] } = useOfflineAreas();
  const area = areas.filter(({ groundCode }) => groundCode === ground.groundCode).pop();
  const canSave = !area || (area.partNumber !== null && area.status !== 'downloading');
  return (
    <>
      {area && <AreaRow key={area.id} area={area} title={t('offline.areaTitle')} />}
      {canSave && (
        <Button
          icon="download"
          variant={area ? 'secondary' : 'primary'}
          label={area ? t('offline.saveAnotherPart') : t('offline.save')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <SaveAreaDialog
          ground={ground}
          visibleBounds={(viewport ?? ground).bounds}
          onSave={onSave}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
