import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '../../hooks/useSave';
import { continueWithReadableRecords } from '../../store/loadThunks';
import type { LoadState } from '../../store/sessionSlice';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MessageScreen } from '../common/MessageScreen';
import { SaveErrorNotice } from '../common/Notice';

interface RecoveryScreenProps {
  loadState: Exclude<LoadState, { status: 'loading' | 'ready' }>;
  onRetry(): void;
}

export function RecoveryScreen({
  loadState,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const { save, hasSaveFailed } = useSave();
  const [isDialogVisible, setDialogVisible] = useState(false);
  const recordTypes =
    loadState.status === 'damaged' ? loadState.recordTypes : [];
  const affectedData = recordTypes
    .map(recordType => t(`recordTypes.${recordType}`))
    .join(', ');

  return (
    <MessageScreen
      title={t(`${loadState.status}.title`)}
      message={t(`${loadState.status}.message`, { affectedData })}
    >
      {hasSaveFailed && <SaveErrorNotice />}
      <Button label={t('common:retry')} onPress={onRetry} />
      {loadState.status === 'damaged' && (
        <Button
          variant="plain"
          size="small"
          label={t('damaged.continue')}
          onPress={() => setDialogVisible(true)}
        />
      )}
      <ConfirmDialog
        visible={isDialogVisible}
        isDestructive
        title={t('damaged.dialogTitle')}
        message={t('damaged.dialogMessage', { affectedData })}
        confirmLabel={t('damaged.confirm')}
        onConfirm={() => {
          setDialogVisible(false);
          save(continueWithReadableRecords());
        }}
        onCancel={() => setDialogVisible(false)}
      />
    </MessageScreen>
  );
}
