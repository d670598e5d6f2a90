import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countAnswered } from '../../domain/mockTest/answers';
import { formatDuration } from '../../i18n/formatters';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  answers: readonly (string | null)[];
  remainingSeconds: number;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

export function DiscardDialog({
  answers,
  remainingSeconds,
  ...dialogProps
}: DiscardDialogProps): ReactElement {
  const { t } = useTranslation('mockTest');
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('discardDialog.title')}
      message={t('discardDialog.message', {
        answeredCount: countAnswered(answers),
        total: answers.length,
        time: formatDuration(remainingSeconds),
      })}
      cancelLabel={t('discardDialog.cancel')}
    />
  );
}
