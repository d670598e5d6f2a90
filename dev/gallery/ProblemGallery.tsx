import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getProblem } from '../../src/catalog/problems';
import { Screen } from '../../src/components/common/Screen';
import { ScreenScrollView } from '../../src/components/common/ScreenScrollView';
import { Typography } from '../../src/components/common/Typography';
import { AnswerInput } from '../../src/components/problem/AnswerInput';
import { FeedbackCard } from '../../src/components/problem/FeedbackCard';
import { HintPanel } from '../../src/components/problem/HintPanel';
import { ProblemCard } from '../../src/components/problem/ProblemCard';
import { SolutionCard } from '../../src/components/problem/SolutionCard';
import { useScreenMetrics } from '../../src/hooks/useScreenMetrics';
import type { Problem } from '../../src/types/content';

interface ExplanationsProps {
  problem: Problem;
}

interface ProblemGalleryProps {
  /** `ids` holds comma-separated problem ids. `solutions` adds ids, hints, feedback and solutions. */
  params: URLSearchParams;
}

function Explanations({ problem }: ExplanationsProps): ReactElement {
  return (
    <>
      <Typography variant="overline">{problem.id}</Typography>
      <HintPanel hint={problem.hint} />
      {Object.keys(problem.incorrectAnswerFeedback).map(answer => (
        <FeedbackCard
          key={answer}
          problem={problem}
          answer={answer}
          outcome="incorrect"
          isKeyVisible
        />
      ))}
      <SolutionCard
        problem={problem}
        visibleStepCount={problem.solutionSteps.length}
      />
    </>
  );
}

export function ProblemGallery({ params }: ProblemGalleryProps): ReactElement {
  const { gap } = useScreenMetrics();
  const problems = (params.get('ids')?.split(',') ?? []).map(getProblem);
  return (
    <Screen isNarrow>
      <ScreenScrollView>
        {problems.map(problem => (
          <View
            key={problem.id}
            testID={problem.id}
            style={{ gap, paddingVertical: gap }}
          >
            <ProblemCard problem={problem} />
            <AnswerInput problem={problem} answer="" />
            {params.has('solutions') && <Explanations problem={problem} />}
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
