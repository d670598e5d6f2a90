import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlagIcon from 'lucide-react-native/icons/flag';
import { spacing, tones } from '../../config/theme';
import {
  countAnswered,
  countFlagged,
  getAnswerStatus,
} from '../../domain/mockTest/answers';
import type { AnswerSheet } from '../../store/MockTestSession';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice, SaveErrorNotice } from '../common/Notice';
import { Pill } from '../common/Pill';

interface SubmitDialogProps {
  visible: boolean;
  answerSheet: AnswerSheet;
  hasSubmitFailed: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function SubmitDialog({
  answerSheet,
  hasSubmitFailed,
  ...dialogProps
}: SubmitDialogProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const { answers, flags } = answerSheet;
  const answeredCount = countAnswered(answers);
  const unansweredCount = answers.length - answeredCount;
  const flaggedCount = countFlagged(flags);
  const invalidPositions = answers.flatMap((answer, questionIndex) =>
    getAnswerStatus(answer) === 'invalid' ? [questionIndex + 1] : [],
  );

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('submitDialog.title')}
      message={
        unansweredCount === 0
          ? t('submitDialog.allAnswered')
          : t('submitDialog.unanswered', { count: unansweredCount })
      }
      confirmLabel={t('submitDialog.confirm')}
      cancelLabel={t('submitDialog.cancel')}
    >
      <View style={styles.counts}>
        <Pill label={t('grid.answeredCount', { count: answeredCount })} />
        {flaggedCount > 0 && (
          <Pill
            icon={FlagIcon}
            tone={tones.warning}
            label={t('grid.flaggedCount', { count: flaggedCount })}
          />
        )}
      </View>
      {invalidPositions.length > 0 && (
        <Notice
          message={t('submitDialog.invalid', {
            count: invalidPositions.length,
            positions: invalidPositions.join(', '),
          })}
        />
      )}
      {hasSubmitFailed && <SaveErrorNotice />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
