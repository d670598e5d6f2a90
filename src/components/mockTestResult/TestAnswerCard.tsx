import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getProblem } from '../../catalog/problems';
import { spacing } from '../../config/theme';
import { formatAnswer } from '../../domain/answerText';
import { findMistakeFeedback } from '../../domain/grading';
import {
  findProblemChange,
  type ReviewQuestion,
} from '../../domain/mockTestReview/questions';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { RichText } from '../richText/RichText';

interface TestAnswerCardProps {
  question: ReviewQuestion;
  retryAnswer: string | null;
}

/** Explains the test's mistake after a retry, unless the retry repeated it and so already has that feedback. */
export function TestAnswerCard({
  question,
  retryAnswer,
}: TestAnswerCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { answer, position } = question;
  const problem = getProblem(question.problemId);

  const buildMessage = (): string => {
    if (findProblemChange(question, problem) === 'corrected') {
      return t('question.changes.corrected');
    }
    if (answer === null) {
      return t('retry.testBlank');
    }
    if (answer === retryAnswer) {
      return t('retry.sameAnswer');
    }
    const sentence = t('retry.testAnswer', {
      answer: formatAnswer(problem, answer),
    });
    return [sentence, findMistakeFeedback(problem, answer)]
      .filter(Boolean)
      .join(' ');
  };

  return (
    <Card style={styles.card}>
      <CardHeading>{t('retry.position', { position })}</CardHeading>
      <RichText source={buildMessage()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
