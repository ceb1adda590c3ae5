import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useGroupState } from '../../context/GroupSessionContext';
import { Banner } from '../common/Banner';

/** Displayed until the server has confirmed every removal. */
export function PendingRemovalBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { removals } = useGroupState().record;
  if (removals.every(removal => removal.isAcknowledged)) {
    return null;
  }
  return <Banner icon="eye-outline" message={t('group.removal.pendingNotice')} style={style} />;
}
