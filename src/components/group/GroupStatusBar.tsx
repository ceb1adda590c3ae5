import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupState } from '../../context/GroupSessionContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { GroupPoints } from '../../hooks/group/useGroupPoints';
import { hasPendingRemoval } from '../../services/group/groupRecord';
import type { LocationFix } from '../../types/geo';
import { MapNotice } from '../map/MapNotice';
import { OwnPointNotice } from './OwnPointNotice';

interface GroupStatusBarProps {
  points: GroupPoints;
  fix: LocationFix | null;
}

/** The notices above a map with group points. A pending removal outlives its session. */
export function GroupStatusBar({
  points: { members, isUnavailable, snapshotAgeMs },
  fix,
}: GroupStatusBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { record } = useGroupState();
  const ownMember = members.find(member => member.isOwn);
  return (
    <>
      {isUnavailable && (
        <MapNotice
          icon="cloud-off-outline"
          color="statusError"
          message={t('group.unavailable')}
          detail={
            snapshotAgeMs === null
              ? undefined
              : t('group.lastUpdate', { age: formatAge(snapshotAgeMs) })
          }
        />
      )}
      {hasPendingRemoval(record) && (
        <MapNotice icon="eye-outline" message={t('group.removal.stillVisible')} />
      )}
      {ownMember && !isUnavailable && <OwnPointNotice member={ownMember} fix={fix} />}
    </>
  );
}
