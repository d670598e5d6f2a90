import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useMockTestSession } from '../../hooks/useMockTestSession';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSavedValue } from '../../hooks/useSavedValue';
import type { ScreenProps } from '../../navigation/routes';
import { openMockTest } from '../../store/mockTestThunks';
import type { UnfinishedMockAttempt } from '../../types/records';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Screen } from '../common/Screen';
import { Countdown } from './Countdown';
import { RunningTestView, type RunnerOverlay } from './RunningTestView';
import { StoppedTestView } from './StoppedTestView';

interface RunnerProps {
  mockAttempt: UnfinishedMockAttempt;
}

function Runner({ mockAttempt }: RunnerProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const navigation = useRootNavigation();
  const { session, snapshot } = useMockTestSession(mockAttempt);
  const [overlay, setOverlay] = useState<RunnerOverlay>('none');
  const [isCountdownHidden, setCountdownHidden] = useState(false);
  const [isDiscarded, setDiscarded] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const { timerStatus, submitStatus, hasSaveFailed, answerSheet } = snapshot;
  const isSubmitted = submitStatus === 'succeeded';
  const isInProgress = !isSubmitted && !isDiscarded;
  const isSheetOpen = timerStatus === 'running' && overlay === 'questionSheet';

  // Back closes the sheet first, and asks before it drops unsaved answers.
  usePreventRemove(isInProgress && (isSheetOpen || hasSaveFailed), event => {
    if (isSheetOpen) {
      setOverlay('none');
    } else {
      setBlockedAction(event.data.action);
    }
  });

  useEffect(() => {
    if (isSubmitted) {
      navigation.replace('MockTestResult', { mockAttemptId: mockAttempt.id });
    } else if (isDiscarded) {
      navigation.goBack();
    }
  }, [isDiscarded, isSubmitted, mockAttempt.id, navigation]);

  return (
    <>
      {timerStatus === 'running' ? (
        <RunningTestView
          session={session}
          snapshot={snapshot}
          overlay={isSubmitted ? 'none' : overlay}
          countdown={
            <Countdown
              session={session}
              durationSeconds={mockAttempt.durationSeconds}
              isHidden={isCountdownHidden}
              onToggle={() => setCountdownHidden(!isCountdownHidden)}
            />
          }
          onChangeOverlay={setOverlay}
        />
      ) : (
        <StoppedTestView
          session={session}
          answerSheet={answerSheet}
          reason={timerStatus}
          onDiscarded={() => setDiscarded(true)}
          hasSaveFailed={
            timerStatus === 'expired'
              ? submitStatus === 'failed'
              : hasSaveFailed
          }
        />
      )}
      <ConfirmDialog
        visible={blockedAction !== null}
        isDestructive
        title={t('leaveDialog.title')}
        message={t('leaveDialog.message')}
        confirmLabel={t('leaveDialog.confirm')}
        cancelLabel={t('leaveDialog.cancel')}
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction !== null) {
            navigation.dispatch(blockedAction);
          }
        }}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}

export function MockTestRunnerScreen({
  route,
  navigation,
}: ScreenProps<'MockTestRunner'>): ReactElement {
  const { mockAttemptId } = route.params;
  const { value: mockAttempt } = useSavedValue(
    useCallback(() => openMockTest(mockAttemptId), [mockAttemptId]),
  );
  const isMissing = mockAttempt === undefined;

  useEffect(() => {
    if (isMissing) {
      navigation.goBack();
    }
  }, [isMissing, navigation]);

  if (mockAttempt === null || isMissing) {
    return <Screen />;
  }
  return <Runner key={mockAttempt.id} mockAttempt={mockAttempt} />;
}
