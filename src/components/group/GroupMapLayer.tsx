import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupState } from '../../context/GroupSessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useGroupPoints } from '../../hooks/group/useGroupPoints';
import type { MapMarker } from '../../platform/map';
import type { GroupMember } from '../../services/group/groupMembers';
import { LegalNotice } from '../common/LegalNotice';
import { buildMemberMarkers } from './buildMemberMarkers';
import { GroupStatusBar } from './GroupStatusBar';

interface GroupMapLayerProps {
  /** When false, pressing a marker counts as pressing the map. */
  isInteractive: boolean;
  children(markers: readonly MapMarker[]): ReactElement;
}

/** Gives the Map tab's map the markers of the joined group, and surrounds it with their notices. */
export function GroupMapLayer({ isInteractive, children }: GroupMapLayerProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { session } = useGroupState().record;
  const points = useGroupPoints();

  const markers = useMemo(() => {
    function describeMember({ name, point, ageMs }: GroupMember): void {
      showSnackbar({
        message: [name, point.note, formatAge(ageMs)].filter(Boolean).join(' · '),
        action: { label: t('navigation.Group'), onPress: () => navigation.navigate('Group') },
      });
    }
    return buildMemberMarkers(points, t, isInteractive ? describeMember : undefined);
  }, [points, isInteractive, formatAge, navigation, showSnackbar, t]);

  return (
    <>
      <GroupStatusBar points={points} />
      {children(markers)}
      {session && <LegalNotice message={t('group.safetyNotice')} />}
    </>
  );
}
