import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useAreaPlan } from '../../hooks/offline/useAreaPlan';
import { MAX_AREA_BYTES, type AreaPlan } from '../../services/offline/areaPlan';
import { getOfflineServices } from '../../services/offline/offlineServices';
import type { GeoBounds } from '../../types/geo';
import type { HuntingGround } from '../../types/ground';
import { Banner } from '../common/Banner';
import { Dialog } from '../common/Dialog';
import { FieldError } from '../common/FieldError';

interface SaveAreaDialogProps {
  ground: HuntingGround;
  visibleBounds: GeoBounds;
  onSave?(): void;
  onClose(): void;
}

export function SaveAreaDialog({
  ground,
  visibleBounds,
  onSave,
  onClose,
}: SaveAreaDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { areas } = getOfflineServices(usePlatform());
  const isOnline = useIsOnline();
  const planQuery = useAreaPlan(ground, visibleBounds);
  const { plan, planError } = planQuery.data ?? {};
  const saving = useMutation({
    mutationFn: (confirmedPlan: AreaPlan) => areas.addArea(ground, confirmedPlan),
    onSuccess() {
      onClose();
      onSave?.();
    },
  });
  const downloadAction = plan &&
    !planError && {
      label: plan.isPartial ? t('offline.downloadVisible') : t('offline.download'),
      isBusy: saving.isPending,
      onPress: () => saving.mutate(plan),
    };
  const connectionHint = isOnline ? t('offline.onlineHint') : t('offline.offlineHint');

  return (
    <Dialog
      title={t('offline.save')}
      message={
        plan &&
        t(plan.isPartial ? 'offline.partMessage' : 'offline.groundMessage', { name: ground.name })
      }
      actions={downloadAction ? [downloadAction] : []}
      onClose={onClose}
    >
      {plan && (
        <Banner
          tone={planError ? 'warning' : 'info'}
          title={
            plan.estimatedBytes > 0
              ? t('offline.estimate', { size: formatByteSize(plan.estimatedBytes) })
              : undefined
          }
          message={
            planError
              ? t(`offline.planErrors.${planError}`, { maxSize: formatByteSize(MAX_AREA_BYTES) })
              : connectionHint
          }
        />
      )}
      {(planQuery.isError || saving.isError) && <FieldError message={t('common.saveFailed')} />}
    </Dialog>
  );
}
