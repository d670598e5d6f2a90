import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface FeedbackActionsProps {
  nextLabel: string;
  onNext(): void;
  /** "Try again" is hidden without it. */
  onRetry?(): void;
}

/** The buttons that replace Check. */
export function FeedbackActions({
  nextLabel,
  onNext,
  onRetry,
}: FeedbackActionsProps): ReactElement {
  const { t } = useTranslation('practice');
  const guardPress = useDoubleTapGuard();
  return (
    <ButtonRow endsWithPrimary>
      {onRetry && (
        <Button
          variant="secondary"
          label={t('tryAgain')}
          onPress={guardPress(onRetry)}
        />
      )}
      <Button label={nextLabel} onPress={guardPress(onNext)} />
    </ButtonRow>
  );
}
