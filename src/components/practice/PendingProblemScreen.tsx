import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { MessageScreen } from '../common/MessageScreen';
import { Screen } from '../common/Screen';
import { PracticeHeader } from './PracticeHeader';

interface PendingProblemScreenProps {
  hasSaveFailed: boolean;
  onRetry(): void;
}

/** Shown while a draw from the deck is being saved, and if that save fails. */
export function PendingProblemScreen({
  hasSaveFailed,
  onRetry,
}: PendingProblemScreenProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  if (!hasSaveFailed) {
    return <Screen header={<PracticeHeader />} />;
  }
  return (
    <MessageScreen
      header={<PracticeHeader />}
      title={t('common:saveError')}
      message={t('startError')}
    >
      <Button label={t('common:retry')} onPress={onRetry} />
    </MessageScreen>
  );
}
