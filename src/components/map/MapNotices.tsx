import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useGroundIndex } from '../../hooks/grounds/useGroundIndex';
import { Banner } from '../common/Banner';

export function MapErrorBanner(props: { message: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: props.onRetry };
  return <Banner tone="error" message={props.message} action={action} style={styles.banner} />;
}

export function MapNotices(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isError, refetch } = useGroundIndex();
  return (
    <>
      {!isOnline && <Banner icon="wifi-off" message={t('map.offline')} style={styles.banner} />}
      {isError && <MapErrorBanner message={t('map.boundariesFailed')} onRetry={refetch} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, borderWidth: 0 },
});
