import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useNotificationPref } from '../../hooks/notifications/useNotificationPref';
import { isOpenAllYear } from '../../services/seasons/speciesStatus';
import type { Species } from '../../types/reference';
import { PermissionBanner } from '../common/PermissionBanner';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';

export function FollowSwitch({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation();
  const { referenceContent } = usePlatform();
  const { isFollowed, isPermissionMissing, setFollowed } = useNotificationPref();
  const [wasPressed, setWasPressed] = useState(false);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          title={t('notifications.follow')}
          subtitle={
            isOpenAllYear(referenceContent, species)
              ? t('notifications.allYearHint')
              : t('notifications.toggleHint')
          }
          value={isFollowed(species.id)}
          onValueChange={value => {
            setWasPressed(true);
            setFollowed([species.id], value);
          }}
        />
      </RowGroup>
      {wasPressed && isPermissionMissing && (
        <PermissionBanner message={t('notifications.permissionHint')} />
      )}
    </>
  );
}
