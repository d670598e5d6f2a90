import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getProblem } from '../../catalog/problems';
import { borderWidths } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { AnswerSheet, MockTestSession } from '../../store/MockTestSession';
import { Card } from '../common/Card';
import { ScrollPanes } from '../common/ScrollPanes';
import { AnswerInput } from '../problem/AnswerInput';
import type { ChoiceMarks } from '../problem/ChoiceList';
import { ProblemCard } from '../problem/ProblemCard';
import { AnswerTools, CrossOutPrompt } from './AnswerTools';
import { QuestionGrid, QuestionGridHeading } from './QuestionGrid';

interface QuestionPanesProps {
  session: MockTestSession;
  answerSheet: AnswerSheet;
}

export function QuestionPanes({
  session,
  answerSheet,
}: QuestionPanesProps): ReactElement {
  const metrics = useScreenMetrics();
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

  const input = (
    <AnswerInput
      problem={problem}
      answer={answer ?? ''}
      marks={marks}
      hasStackedChoices={metrics.isTwoPane}
      onChange={hasChoices ? handleChoice : session.typeEntry}
    />
  );
  const tools = isCrossingOut ? (
    <CrossOutPrompt onDone={() => setCrossingOut(false)} />
  ) : (
    <AnswerTools
      answer={answer}
      onCrossOut={hasChoices ? () => setCrossingOut(true) : undefined}
      onClear={session.clearAnswer}
    />
  );

  const gridCard = metrics.isTablet && (
    <Card style={styles.gridCard}>
      <QuestionGridHeading answerSheet={answerSheet} />
      <QuestionGrid
        answerSheet={answerSheet}
        width={
          metrics.paneWidth - 2 * (metrics.cardPadding + borderWidths.regular)
        }
        onOpenQuestion={session.openQuestion}
      />
    </Card>
  );

  return (
    <ScrollPanes
      primary={
        <>
          <ProblemCard problem={problem} />
          {metrics.isTwoPane && gridCard}
        </>
      }
      secondary={
        <>
          {input}
          {tools}
          {/* Under a keypad, the grid would look like more digit keys. */}
          {!metrics.isTwoPane && hasChoices && gridCard}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  gridCard: { marginTop: 'auto' },
});
