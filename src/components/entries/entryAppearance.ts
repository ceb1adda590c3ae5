import type { ColorName } from '../../theme';
import type { EntryType, FacilityKind } from '../../types/entry';
import type { IconName } from '../common/Icon';

export const ENTRY_TYPE_APPEARANCE: Record<EntryType, { icon: IconName; color: ColorName }> = {
  harvest: { icon: 'target', color: 'statusError' },
  damage: { icon: 'alert-outline', color: 'statusWarning' },
  facility: { icon: 'tower-fire', color: 'accent' },
  event: { icon: 'flag-outline', color: 'secondaryText' },
  observation: { icon: 'binoculars', color: 'statusInfo' },
  plannedActivity: { icon: 'calendar-clock', color: 'statusOpen' },
};

export const FACILITY_KIND_ICONS: Record<FacilityKind, IconName> = {
  hide: 'tower-fire',
  feeder: 'corn',
  saltLick: 'cube-outline',
  baitSite: 'bone',
  wallow: 'waves',
  cabin: 'home-variant',
  stand: 'human-male',
};
