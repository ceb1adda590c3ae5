import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupCamera } from '../../hooks/group/useGroupCamera';
import { useGroupPoints } from '../../hooks/group/useGroupPoints';
import { useShareDraft } from '../../hooks/group/useShareDraft';
import { useBackButton } from '../../hooks/map/useBackButton';
import { useMapController } from '../../hooks/map/useMapController';
import type { GroupMember } from '../../services/group/groupMembers';
import type { GroupSession } from '../../services/group/groupRecord';
import { GROUND_ZOOM } from '../../services/map/mapCamera';
import { Button } from '../common/Button';
import { LegalNotice } from '../common/LegalNotice';
import { Screen } from '../common/Screen';
import { GroundMap } from '../map/GroundMap';
import { buildMemberMarkers } from './buildMemberMarkers';
import { FacilityPicker } from './FacilityPicker';
import { GroupFooter } from './GroupFooter';
import { GroupStatusBar } from './GroupStatusBar';
import { LeaveDialog } from './LeaveDialog';
import { MemberPanel } from './MemberPanel';
import { SharePointSheet } from './SharePointSheet';

interface JoinedGroupProps {
  session: GroupSession;
  invitedCode: string | undefined;
  onInviteHandled(): void;
}

export function JoinedGroup({
  session,
  invitedCode,
  onInviteHandled,
}: JoinedGroupProps): ReactElement {
  const { t } = useTranslation();
  const controller = useMapController();
  const { fix } = controller.location;
  const zoom = controller.viewport?.zoom ?? 0;
  const canPickPoint = Math.round(zoom) >= GROUND_ZOOM;
  const points = useGroupPoints();
  const draft = useShareDraft();
  const isPickingPoint = draft.step === 'mapPicker';
  const { showAllPoints } = useGroupCamera(controller, points.members, isPickingPoint);
  const [selectedPointId, setSelectedPointId] = useState<string>();
  const [isLeaving, setIsLeaving] = useState(false);
  const markers = useMemo(
    () =>
      buildMemberMarkers(points, {
        t,
        zoom,
        selectedPointId,
        onPress: ({ point }) => setSelectedPointId(point.id),
      }),
    [points, t, zoom, selectedPointId],
  );
  useBackButton(isPickingPoint ? () => draft.openStep('form') : null);

  function showMember({ point }: GroupMember): void {
    setSelectedPointId(point.id);
    controller.camera.showPoint({ lat: point.lat, lon: point.lon });
  }

  function renderModal(): ReactElement | false {
    if (invitedCode && invitedCode !== session.code) {
      return (
        <LeaveDialog code={session.code} invitedCode={invitedCode} onClose={onInviteHandled} />
      );
    }
    if (isLeaving) {
      return <LeaveDialog code={session.code} onClose={() => setIsLeaving(false)} />;
    }
    if (draft.step === 'facilityPicker') {
      return (
        <FacilityPicker
          onSelect={entry =>
            draft.selectTarget({ kind: 'facility', position: entry, title: entry.title })
          }
          onClose={() => draft.openStep('form')}
        />
      );
    }
    return (
      draft.step === 'form' && (
        <SharePointSheet
          draft={draft}
          fix={fix}
          hasSharedPoint={points.members.some(member => member.isOwn)}
        />
      )
    );
  }

  return (
    <Screen
      title={t('navigation.Group')}
      actions={
        <Button variant="text" label={t('group.leave.label')} onPress={() => setIsLeaving(true)} />
      }
      footer={
        <GroupFooter
          draft={draft}
          mapCenter={canPickPoint ? controller.viewport?.center : undefined}
          mayHavePoint={session.mayHavePoint}
        />
      }
    >
      <GroupStatusBar points={points} fix={fix} />
      <GroundMap
        controller={controller}
        hasMarkerPriority
        markers={markers}
        hasCrosshair={isPickingPoint}
        onPress={point =>
          isPickingPoint ? controller.camera.showPoint(point) : setSelectedPointId(undefined)
        }
        onLongPress={position =>
          canPickPoint
            ? draft.selectTarget({ kind: 'map', position })
            : controller.camera.showPoint(position)
        }
      />
      <LegalNotice message={t('group.safetyNotice')} />
      {!isPickingPoint && (
        <MemberPanel
          code={session.code}
          points={points}
          mapBounds={controller.viewport?.bounds}
          fix={fix}
          selectedPointId={selectedPointId}
          onMemberPress={showMember}
          onShowAll={showAllPoints}
        />
      )}
      {renderModal()}
    </Screen>
  );
}
