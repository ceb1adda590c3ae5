import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPref } from '../../hooks/notifications/useNotificationPref';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PermissionBanner } from '../common/PermissionBanner';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

/** The main switch. `hasSpeciesLink` adds the row that opens the choice of species. */
export function NotificationSettings({
  hasSpeciesLink,
}: {
  hasSpeciesLink?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pref, gameSpeciesIds, isPermissionMissing, setEnabled } = useNotificationPref();
  return (
    <Section title={t('navigation.Seasons')}>
      <RowGroup>
        <SwitchRow
          title={t('notifications.toggle')}
          subtitle={t('notifications.toggleHint')}
          value={pref.enabled}
          onValueChange={setEnabled}
        />
        {hasSpeciesLink && pref.enabled && (
          <ListRow
            title={t('notifications.followedSpecies')}
            subtitle={t('notifications.followedCount', {
              followedCount: pref.speciesIds.length,
              speciesCount: gameSpeciesIds.length,
            })}
            trailing={<Icon name="chevron-right" color="hintText" />}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
      </RowGroup>
      {isPermissionMissing && <PermissionBanner message={t('notifications.permissionHint')} />}
    </Section>
  );
}
