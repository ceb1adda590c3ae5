import { useTranslation } from 'react-i18next';
import { useGroupClient } from '../../context/GroupSessionContext';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { buildInviteLink } from '../../services/group/inviteLink';
import type { PointContent, ShareResult } from '../../services/group/pointSync';

interface GroupActions {
  sharePoint(point: PointContent): Promise<ShareResult>;
  removePoint(): Promise<void>;
  shareInvite(code: string): Promise<void>;
}

/** Each action reports its outcome in a snackbar. */
export function useGroupActions(): GroupActions {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const client = useGroupClient();
  const showSnackbar = useSnackbar();
  return {
    async sharePoint(point) {
      const result = await client.sharePoint(point);
      showSnackbar({ message: t(`group.share.results.${result}`), isError: result !== 'shared' });
      return result;
    },
    async removePoint() {
      const result = await client.removePoint();
      showSnackbar({ message: t(`group.removal.${result}`) });
    },
    async shareInvite(code) {
      const message = t('group.invite.message', { code, link: buildInviteLink(code) });
      await shareSheet
        .share({ title: t('group.invite.title'), message })
        .catch(() => showSnackbar({ message: t('common.shareFailed'), isError: true }));
    },
  };
}
