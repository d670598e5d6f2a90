import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import EraserIcon from 'lucide-react-native/icons/eraser';
import FlagIcon from 'lucide-react-native/icons/flag';
import { getProblem } from '../../catalog/problems';
import { spacing, tones } from '../../config/theme';
import {
  findProblemChange,
  type ReviewQuestion,
} from '../../domain/mockTestReview/questions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSave } from '../../hooks/useSave';
import { formatDuration } from '../../i18n/formatters';
import { revealMockQuestion } from '../../store/mockTestThunks';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Notice, SaveErrorNotice } from '../common/Notice';
import { OutcomeIcon } from '../common/OutcomeIcon';
import { Pill } from '../common/Pill';
import { SummaryRow } from '../common/SummaryRow';
import { Typography } from '../common/Typography';

interface RetryOfferProps {
  mockAttemptId: string;
  questionIndex: number;
}

interface QuestionSummaryCardProps {
  mockAttemptId: string;
  question: ReviewQuestion;
  isKeyVisible: boolean;
}

function RetryOffer({
  mockAttemptId,
  questionIndex,
}: RetryOfferProps): ReactElement {
  const { t } = useTranslation(['mockTestResult', 'practice']);
  const navigation = useRootNavigation();
  const { save, hasSaveFailed } = useSave();
  const questionKey = { mockAttemptId, questionIndex };
  return (
    <View style={styles.offer}>
      <Typography variant="caption">{t('question.offer')}</Typography>
      {hasSaveFailed && <SaveErrorNotice />}
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label={t('practice:showSolution')}
          onPress={() => save(revealMockQuestion(questionKey))}
        />
        <Button
          variant="accent"
          size="small"
          label={t('question.retry')}
          onPress={() => navigation.navigate('MockTestRetry', questionKey)}
        />
      </ButtonRow>
    </View>
  );
}

/** What happened in the test. While the key is hidden, it offers a retry or the solution. */
export function QuestionSummaryCard({
  mockAttemptId,
  question,
  isKeyVisible,
}: QuestionSummaryCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { answer, outcome, questionIndex, isFlagged, replacedAnswers } =
    question;
  const isFixed = question.missStatus === 'fixed';
  // Pace names a correct answer that was changed, so a replaced answer can reveal the key.
  const showsReplacedAnswers = isKeyVisible && replacedAnswers.length > 0;
  const change = findProblemChange(question, getProblem(question.problemId));
  return (
    <Card style={styles.card}>
      <SummaryRow
        title={t(`question.outcomes.${outcome}`, { answer })}
        subtitle={t('question.facts', {
          points: question.points,
          count: question.maxPoints,
          time: formatDuration(question.elapsedSeconds),
          target: formatDuration(question.targetSeconds),
        })}
        leading={<OutcomeIcon outcome={outcome} />}
      />
      {(isFixed || isFlagged || showsReplacedAnswers) && (
        <View style={styles.pills}>
          {isFixed && (
            <Pill
              icon={CheckIcon}
              tone={tones.correct}
              label={t('table.fixed')}
            />
          )}
          {isFlagged && (
            <Pill
              icon={FlagIcon}
              tone={tones.warning}
              label={t('pace.notes.flagged')}
            />
          )}
          {showsReplacedAnswers && (
            <Pill
              icon={EraserIcon}
              label={t('question.replacedAnswers', {
                answers: replacedAnswers.join(', '),
              })}
            />
          )}
        </View>
      )}
      {change && <Notice message={t(`question.changes.${change}`)} />}
      {!isKeyVisible && (
        <RetryOffer
          mockAttemptId={mockAttemptId}
          questionIndex={questionIndex}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  offer: { gap: spacing.sm, paddingBottom: spacing.xs },
});
