import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getProblem } from '../../catalog/problems';
import { colors, spacing } from '../../config/theme';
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
import { Typography } from '../common/Typography';
import { SummaryRow } from '../common/SummaryRow';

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
  const { answer, outcome, questionIndex } = question;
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
      {question.missStatus === 'fixed' && (
        <Typography variant="captionBold" color={colors.correctText}>
          {t('table.fixed')}
        </Typography>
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
  offer: { gap: spacing.sm, paddingBottom: spacing.xs },
});
