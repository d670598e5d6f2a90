import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { getConceptSummary } from '../../catalog/concepts';
import { getProblem } from '../../catalog/problems';
import {
  findProblemChange,
  type ReviewQuestion,
} from '../../domain/mockTestReview/questions';
import type { AttemptOutcome } from '../../hooks/useProblemAttempt';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { Problem } from '../../types/content';
import { Card } from '../common/Card';
import { ScrollIntoView } from '../common/ScrollIntoView';
import { ScrollPanes } from '../common/ScrollPanes';
import { SkillTile } from '../common/SkillTile';
import { SummaryRow } from '../common/SummaryRow';
import { AnswerInput } from '../problem/AnswerInput';
import type { ChoiceMarks } from '../problem/ChoiceList';
import { FeedbackCard } from '../problem/FeedbackCard';
import { ProblemCard } from '../problem/ProblemCard';
import { SolutionCard } from '../problem/SolutionCard';
import { ConceptLinks } from './ConceptLinks';
import { QuestionSummaryCard } from './QuestionSummaryCard';

interface ExplainedAnswer {
  answer: string;
  outcome: AttemptOutcome;
}

interface QuestionReviewPanesProps {
  mockAttemptId: string;
  question: ReviewQuestion;
  isKeyVisible: boolean;
}

/** The choices and feedback of a corrected problem do not apply to the answer given in the test. */
function getExplainedAnswer(
  question: ReviewQuestion,
  problem: Problem,
): ExplainedAnswer {
  const { answer, outcome } = question;
  if (
    answer === null ||
    outcome === 'blank' ||
    findProblemChange(question, problem) === 'corrected'
  ) {
    return { answer: '', outcome: 'skipped' };
  }
  return { answer, outcome };
}

/** Give each question its own `key`. */
export function QuestionReviewPanes(
  props: QuestionReviewPanesProps,
): ReactElement {
  const { question, isKeyVisible } = props;
  const { t } = useTranslation('mockTestResult');
  const { isTwoPane } = useScreenMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const [wasKeyHidden] = useState(!isKeyVisible);
  const problem = getProblem(question.problemId);
  const concept = getConceptSummary(question.conceptId);
  const { answer, outcome } = getExplainedAnswer(question, problem);
  const marks: ChoiceMarks = {};
  if (outcome !== 'skipped') {
    marks[answer] = outcome;
  }
  if (isKeyVisible) {
    marks[problem.answer] = 'correct';
  }

  const explanation = (
    <>
      <FeedbackCard
        problem={problem}
        answer={answer}
        outcome={outcome}
        isKeyVisible
      />
      <SolutionCard
        problem={problem}
        visibleStepCount={problem.solutionSteps.length}
      />
    </>
  );
  // The solution fills the second pane.
  const isConceptUnderProblem = isTwoPane && isKeyVisible;
  const conceptCard = (
    <Card>
      <SummaryRow
        title={concept.title}
        subtitle={t('question.concept')}
        leading={<SkillTile skill={concept.skill} />}
      />
      <ConceptLinks questions={[question]} />
    </Card>
  );

  return (
    <ScrollPanes
      secondaryScrollRef={scrollRef}
      primary={
        <>
          {!isTwoPane && <QuestionSummaryCard {...props} />}
          <ProblemCard problem={problem} />
          <AnswerInput problem={problem} answer={answer} marks={marks} />
          {isConceptUnderProblem && conceptCard}
        </>
      }
      secondary={
        <>
          {isTwoPane && <QuestionSummaryCard {...props} />}
          {isKeyVisible &&
            (wasKeyHidden && !isTwoPane ? (
              <ScrollIntoView scrollRef={scrollRef}>
                {explanation}
              </ScrollIntoView>
            ) : (
              explanation
            ))}
          {!isConceptUnderProblem && conceptCard}
        </>
      }
    />
  );
}
