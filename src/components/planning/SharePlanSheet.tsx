import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanSharing } from '../../hooks/planning/usePlanSharing';
import { PLAN_SHARE_FORMATS, type PlanShareFormat } from '../../services/planning/sharePlan';
import type { Entry } from '../../types/entry';
import { Banner } from '../common/Banner';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

const FORMAT_ICONS: Record<PlanShareFormat, IconName> = {
  invitation: 'message-text-outline',
  calendar: 'calendar-plus',
};

/** Stays open until sharing ends, because iOS presents the share sheet on top of it. */
export function SharePlanSheet({ plan, onClose }: { plan: Entry; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const sharing = usePlanSharing(plan, onClose);
  return (
    <Sheet title={t('planning.share.title')} subtitle={plan.title} onClose={onClose}>
      {sharing.isProtected && <Banner message={t('media.protectedMessage')} />}
      <RowGroup>
        {sharing.isProtected && (
          <SwitchRow
            title={t('media.includeLocation')}
            value={sharing.includesLocation}
            onValueChange={sharing.setIncludesLocation}
          />
        )}
        {PLAN_SHARE_FORMATS.map(format => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`planning.share.${format}.name`)}
            subtitle={t(`planning.share.${format}.purpose`)}
            trailing={<Icon name="chevron-right" color="outline" />}
            isDisabled={sharing.isSharing}
            onPress={() => sharing.startSharing(format)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
