import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useGroupActions } from '../../hooks/group/useGroupActions';
import type { GroupMember } from '../../services/group/groupMembers';
import { measureDepartureMeters } from '../../services/group/ownPoint';
import type { LocationFix } from '../../types/geo';
import { MapNotice } from '../map/MapNotice';

interface OwnPointNoticeProps {
  member: GroupMember;
  fix: LocationFix | null;
}

/** Offers to move a point that the user has left, and to renew one that is expiring. */
export function OwnPointNotice({ member, fix }: OwnPointNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { mutate, isPending } = useMutation({ mutationFn: useGroupActions().sharePoint });
  const departureMeters = fix && measureDepartureMeters(member.point, fix);

  return (
    <>
      {!!departureMeters && (
        <MapNotice
          icon="map-marker-distance"
          message={t('group.departure.message', { distance: formatDistance(departureMeters) })}
          action={{
            label: t('group.departure.label'),
            isBusy: isPending,
            // The note describes the previous position.
            onPress: () => mutate({ ...fix, note: '' }),
          }}
        />
      )}
      {member.isRenewable && (
        <MapNotice
          icon="timer-sand"
          message={t('group.renewal.message', { minutes: member.remainingMinutes })}
          action={{
            label: t('group.renewal.label'),
            isBusy: isPending,
            onPress: () => mutate(member.point),
          }}
        />
      )}
    </>
  );
}
