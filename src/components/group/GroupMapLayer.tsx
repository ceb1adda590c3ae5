import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupState } from '../../context/GroupSessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useGroupPoints } from '../../hooks/group/useGroupPoints';
import type { MapController } from '../../hooks/map/useMapController';
import type { MapMarker } from '../../platform/map';
import { joinTextParts } from '../../services/entries/formatEntry';
import type { GroupMember } from '../../services/group/groupMembers';
import { LegalNotice } from '../common/LegalNotice';
import { buildMemberMarkers } from './buildMemberMarkers';
import { GroupStatusBar } from './GroupStatusBar';

interface GroupMapLayerProps {
  controller: MapController;
  /** When false, pressing a marker counts as pressing the map. */
  isInteractive: boolean;
  children(markers: readonly MapMarker[]): ReactElement;
}

/** Gives the Map tab's map the markers of the joined group, and surrounds it with their notices. */
export function GroupMapLayer({
  controller: { viewport, location },
  isInteractive,
  children,
}: GroupMapLayerProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { session } = useGroupState().record;
  const points = useGroupPoints();
  const zoom = viewport?.zoom ?? 0;

  const markers = useMemo(() => {
    function describeMember({ name, point, ageMs }: GroupMember): void {
      showSnackbar({
        message: joinTextParts([name, point.note, formatAge(ageMs)]),
        action: { label: t('navigation.Group'), onPress: () => navigation.navigate('Group') },
      });
    }
    return buildMemberMarkers(points, {
      t,
      zoom,
      onPress: isInteractive ? describeMember : undefined,
    });
  }, [points, zoom, isInteractive, formatAge, navigation, showSnackbar, t]);

  return (
    <>
      <GroupStatusBar points={points} fix={location.fix} />
      {children(markers)}
      {session && <LegalNotice message={t('group.safetyNotice')} />}
    </>
  );
}
