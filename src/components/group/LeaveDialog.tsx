import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupClient } from '../../context/GroupSessionContext';
import { Dialog } from '../common/Dialog';

interface LeaveDialogProps {
  code: string;
  /** The code of another group, when its invite link is the reason to leave. */
  invitedCode?: string;
  onClose(): void;
}

export function LeaveDialog({ code, invitedCode, onClose }: LeaveDialogProps): ReactElement {
  const { t } = useTranslation();
  const { leaveGroup } = useGroupClient();
  return (
    <Dialog
      title={t('group.leave.title')}
      message={
        invitedCode
          ? t('group.leave.inviteMessage', { code, invitedCode })
          : t('group.leave.message', { code })
      }
      actions={[{ label: t('group.leave.confirm'), variant: 'destructive', onPress: leaveGroup }]}
      onClose={onClose}
    />
  );
}
