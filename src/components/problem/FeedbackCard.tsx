import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../config/theme';
import { formatAnswer } from '../../domain/answerText';
import { findMistakeFeedback } from '../../domain/grading';
import { getSpokenText } from '../../domain/richText/spokenText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AttemptOutcome } from '../../hooks/useProblemAttempt';
import type { Problem } from '../../types/content';
import { QuinCallout } from '../common/QuinCallout';
import { Typography } from '../common/Typography';
import { RichText } from '../richText/RichText';

const APPEARANCES = {
  correct: { pose: 'celebrating', tone: 'correct', color: colors.correctText },
  incorrect: {
    pose: 'thinking',
    tone: 'incorrect',
    color: colors.incorrectText,
  },
  skipped: { pose: 'teaching', tone: 'notice', color: colors.incorrectText },
} as const;

interface FeedbackCardProps {
  problem: Problem;
  answer: string;
  outcome: AttemptOutcome;
  isKeyVisible: boolean;
  isRetry?: boolean;
}

export function FeedbackCard({
  problem,
  answer,
  outcome,
  isKeyVisible,
  isRetry = false,
}: FeedbackCardProps): ReactElement {
  const { t } = useTranslation('practice');
  const { pose, tone, color } = APPEARANCES[outcome];

  const buildMessage = (): string => {
    if (outcome === 'correct') {
      return t(
        isRetry ? 'feedback.correctRetryMessage' : 'feedback.correctMessage',
      );
    }
    const mistakeFeedback = findMistakeFeedback(problem, answer);
    if (!isKeyVisible) {
      return mistakeFeedback ?? t(`feedback.${outcome}Message`);
    }
    const keySentence = t('feedback.answer', {
      answer: formatAnswer(problem, problem.answer),
    });
    return mistakeFeedback === undefined
      ? keySentence
      : `${mistakeFeedback} ${keySentence}`;
  };

  const title = t(`feedback.${outcome}`);
  const message = buildMessage();
  useAnnouncement(`${title} ${getSpokenText(message)}`);

  return (
    <QuinCallout pose={pose} tone={tone}>
      <Typography variant="heading" role="heading" color={color}>
        {title}
      </Typography>
      <RichText source={message} />
    </QuinCallout>
  );
}
