import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MissSummary } from '../../domain/mockTestReview/misses';
import type { MockTestReview } from '../../domain/mockTestReview/review';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../common/Button';
import { ScreenFooter } from '../common/ScreenFooter';

interface ResultFooterProps {
  review: MockTestReview;
}

function getRetryStage({
  untriedCount,
  openCount,
  fixedCount,
}: MissSummary): 'start' | 'continue' | 'repeat' {
  if (untriedCount === 0) {
    return 'repeat';
  }
  return untriedCount === openCount + fixedCount ? 'start' : 'continue';
}

export function ResultFooter({
  review: { mockAttempt, misses },
}: ResultFooterProps): ReactElement {
  const { t } = useTranslation(['mockTestResult', 'common']);
  const navigation = useRootNavigation();
  // At the timeout, this button replaces the runner's Next button.
  const guardPress = useDoubleTapGuard();
  const count = misses.retryIndexes.length;
  return (
    <ScreenFooter>
      {count === 0 ? (
        <Button
          label={t('common:done')}
          onPress={guardPress(navigation.goBack)}
        />
      ) : (
        <Button
          label={t(`actions.${getRetryStage(misses)}`, { count })}
          onPress={guardPress(() =>
            navigation.navigate('MockTestRetry', {
              mockAttemptId: mockAttempt.id,
            }),
          )}
        />
      )}
    </ScreenFooter>
  );
}
