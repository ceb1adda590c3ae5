import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationPrompt } from '../../hooks/media/useEntrySharing';
import { Dialog } from '../common/Dialog';
import { SwitchRow } from '../common/SwitchRow';

export function ShareLocationDialog({ isBusy, onConfirm, onClose }: LocationPrompt): ReactElement {
  const { t } = useTranslation();
  const [includesLocation, setIncludesLocation] = useState(false);
  const label = t(includesLocation ? 'media.shareWithLocation' : 'media.shareWithoutLocation');
  return (
    <Dialog
      title={t('media.protectedTitle')}
      message={t('media.protectedMessage')}
      actions={[{ label, isBusy, onPress: () => onConfirm(includesLocation) }]}
      onClose={onClose}
    >
      <SwitchRow
        title={t('media.includeLocation')}
        value={includesLocation}
        onValueChange={setIncludesLocation}
      />
    </Dialog>
  );
}
