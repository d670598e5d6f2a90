import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  MockTestSession,
  MockTestSnapshot,
} from '../../store/MockTestSession';
import { Screen } from '../common/Screen';
import { QuestionPanes } from './QuestionPanes';
import { QuestionSheet } from './QuestionSheet';
import { RunnerFooter } from './RunnerFooter';
import { RunnerHeader } from './RunnerHeader';
import { SubmitDialog } from './SubmitDialog';

export type RunnerOverlay = 'none' | 'questionSheet' | 'submitDialog';

interface RunningTestViewProps {
  session: MockTestSession;
  snapshot: MockTestSnapshot;
  overlay: RunnerOverlay;
  /** The countdown, whose visibility outlasts a pause. */
  countdown: ReactElement;
  onChangeOverlay(overlay: RunnerOverlay): void;
}

export function RunningTestView({
  session,
  snapshot,
  overlay,
  countdown,
  onChangeOverlay,
}: RunningTestViewProps): ReactElement {
  const { answerSheet, hasSaveFailed, submitStatus } = snapshot;
  const isSheetOpen = overlay === 'questionSheet';
  const closeOverlay = (): void => onChangeOverlay('none');

  return (
    <View style={styles.fill}>
      <View aria-hidden={isSheetOpen} style={styles.fill}>
        <Screen
          header={
            <RunnerHeader
              session={session}
              answerSheet={answerSheet}
              countdown={countdown}
            />
          }
          footer={
            <RunnerFooter
              session={session}
              answerSheet={answerSheet}
              hasSaveFailed={hasSaveFailed}
              onOpenSheet={() => onChangeOverlay('questionSheet')}
            />
          }
        >
          {/* The key resets the scroll position and the cross-out mode. */}
          <QuestionPanes
            key={answerSheet.currentQuestionIndex}
            session={session}
            answerSheet={answerSheet}
          />
        </Screen>
      </View>
      {isSheetOpen && (
        <QuestionSheet
          answerSheet={answerSheet}
          onOpenQuestion={questionIndex => {
            session.openQuestion(questionIndex);
            closeOverlay();
          }}
          onSubmit={() => onChangeOverlay('submitDialog')}
          onClose={closeOverlay}
        />
      )}
      <SubmitDialog
        visible={overlay === 'submitDialog'}
        answerSheet={answerSheet}
        hasSubmitFailed={submitStatus === 'failed'}
        onConfirm={session.submitTest}
        onCancel={closeOverlay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
