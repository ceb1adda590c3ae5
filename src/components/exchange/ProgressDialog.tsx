import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskProgress } from '../../hooks/exchange/useProgressTask';
import { Dialog } from '../common/Dialog';
import { ProgressBar } from '../common/ProgressBar';

interface ProgressDialogProps {
  title: string;
  message?: string;
  progress: TaskProgress | null;
}

/** Renders nothing while `progress` is null. */
export function ProgressDialog({
  title,
  message,
  progress,
}: ProgressDialogProps): ReactElement | null {
  const { t } = useTranslation();
  return (
    progress && (
      <Dialog
        isScrimInert
        title={title}
        message={message}
        closeLabel={progress.fraction < 1 ? t('common.cancel') : t('exchange.finishing')}
        onClose={progress.cancelTask}
      >
        <ProgressBar label={title} fraction={progress.fraction} />
      </Dialog>
    )
  );
}
