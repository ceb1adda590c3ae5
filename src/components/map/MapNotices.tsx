import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useGroundIndex } from '../../hooks/grounds/useGroundIndex';
import { MapNotice } from './MapNotice';

export function MapErrorNotice(props: { message: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MapNotice
      icon="alert-circle-outline"
      color="statusError"
      message={props.message}
      action={{ label: t('common.retry'), onPress: props.onRetry }}
    />
  );
}

export function MapNotices(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isError, refetch } = useGroundIndex();
  return (
    <>
      {!isOnline && <MapNotice icon="wifi-off" message={t('map.offline')} />}
      {isError && <MapErrorNotice message={t('map.boundariesFailed')} onRetry={refetch} />}
    </>
  );
}
