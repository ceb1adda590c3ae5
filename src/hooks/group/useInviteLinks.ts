import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { parseInviteLink } from '../../services/group/inviteLink';

/** Opens the join form with the code of an invite link. It never joins. */
export function useInviteLinks(): void {
  const { t } = useTranslation();
  const { incomingLinks } = usePlatform();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  const openLink = useEffectEvent((url: string) => {
    const code = parseInviteLink(url);
    if (code) {
      navigation.navigate('Group', { code });
    } else {
      showSnackbar({ message: t('group.invite.invalidLink'), isError: true });
    }
  });

  useEffect(() => {
    void incomingLinks.getInitialUrl().then(url => url && openLink(url));
    return incomingLinks.subscribe(url => openLink(url));
  }, [incomingLinks]);
}
