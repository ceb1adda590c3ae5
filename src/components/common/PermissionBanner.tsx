import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { Banner } from './Banner';

/** Explains a missing permission and offers the system settings. */
export function PermissionBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  return (
    <Banner
      message={message}
      action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
    />
  );
}
