import { useState, type ReactElement } from 'react';
import { getProblem } from '../../catalog/problems';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { AnswerSheet, MockTestSession } from '../../store/MockTestSession';
import { Card } from '../common/Card';
import { ScrollPanes } from '../common/ScrollPanes';
import { AnswerInput } from '../problem/AnswerInput';
import type { ChoiceMarks } from '../problem/ChoiceList';
import { ProblemCard } from '../problem/ProblemCard';
import { QuestionGrid, QuestionGridHeading } from './QuestionGrid';
import { CrossOutPrompt, QuestionTools } from './QuestionTools';

interface QuestionPanesProps {
  session: MockTestSession;
  answerSheet: AnswerSheet;
}

export function QuestionPanes({
  session,
  answerSheet,
}: QuestionPanesProps): ReactElement {
  const { isTwoPane, paneWidth, cardPadding } = useScreenMetrics();
  const [isCrossingOut, setCrossingOut] = useState(false);
  const questionIndex = answerSheet.currentQuestionIndex;
  const problem = getProblem(answerSheet.problemIds[questionIndex]);
  const answer = answerSheet.answers[questionIndex];
  const hasChoices = problem.choices !== undefined;
  const marks: ChoiceMarks = Object.fromEntries(
    answerSheet.crossedOutChoices[questionIndex].map(letter => [
      letter,
      'crossedOut',
    ]),
  );
  const handleChoice = isCrossingOut
    ? session.toggleCrossedOutChoice
    : session.selectChoice;

  return (
    <ScrollPanes
      primary={
        <>
          <ProblemCard problem={problem} />
          {isCrossingOut ? (
            <CrossOutPrompt onDone={() => setCrossingOut(false)} />
          ) : (
            <QuestionTools
              answer={answer}
              isFlagged={answerSheet.flags[questionIndex]}
              onToggleFlag={session.toggleFlag}
              onCrossOut={hasChoices ? () => setCrossingOut(true) : undefined}
              onClear={session.clearAnswer}
            />
          )}
        </>
      }
      secondary={
        <>
          <AnswerInput
            problem={problem}
            answer={answer ?? ''}
            marks={marks}
            onChange={hasChoices ? handleChoice : session.typeEntry}
          />
          {isTwoPane && (
            <Card>
              <QuestionGridHeading answerSheet={answerSheet} />
              <QuestionGrid
                answerSheet={answerSheet}
                width={paneWidth - 2 * cardPadding}
                onOpenQuestion={session.openQuestion}
              />
            </Card>
          )}
        </>
      }
    />
  );
}
