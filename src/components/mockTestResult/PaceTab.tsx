import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, tones, type ColorPair } from '../../config/theme';
import {
  findQuestionNote,
  type QuestionNote,
} from '../../domain/mockTestReview/observations';
import type { ReviewQuestion } from '../../domain/mockTestReview/questions';
import type { MockTestResult } from '../../hooks/useMockTestResult';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { formatDuration } from '../../i18n/formatters';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { ListRow } from '../common/ListRow';
import { OutcomeIcon } from '../common/OutcomeIcon';
import { Pill } from '../common/Pill';
import { QuinCallout } from '../common/QuinCallout';
import { RowList } from '../common/RowList';
import { Typography } from '../common/Typography';
import { ObservationCard } from './ObservationCard';
import { PaceChartCard } from './PaceChartCard';
import { formatQuestionTitle } from './questionText';

/** The pane width, in units of unscaled text, that a note needs beside the title. */
const MIN_INLINE_PANE_WIDTH = 340;

const NOTE_TONES: Record<QuestionNote, ColorPair> = {
  slow: tones.warning,
  rushed: tones.destructive,
  changed: tones.primary,
  flagged: tones.neutral,
};

interface NotedQuestionRowProps {
  question: ReviewQuestion;
  note: QuestionNote;
  onPress(): void;
}

interface PaceTabProps {
  result: MockTestResult;
}

function NotedQuestionRow({
  question,
  note,
  onPress,
}: NotedQuestionRowProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { paneWidth, textScale } = useScreenMetrics();
  const { answer, outcome } = question;
  const time = formatDuration(question.elapsedSeconds);
  const noteLabel = t(`pace.notes.${note}`);
  const notePill = <Pill tone={NOTE_TONES[note]} label={noteLabel} />;
  const isInline = paneWidth / textScale >= MIN_INLINE_PANE_WIDTH;
  return (
    <ListRow
      title={formatQuestionTitle(question)}
      subtitle={
        answer === null
          ? t('pace.blank', { time })
          : t('pace.answered', { answer, time })
      }
      leading={<OutcomeIcon outcome={outcome} />}
      trailing={isInline && notePill}
      detail={!isInline && <View style={styles.stackedNote}>{notePill}</View>}
      statusLabel={[t(`outcomes.${outcome}`), noteLabel].join(', ')}
      onPress={onPress}
    />
  );
}

export function PaceTab({
  result: { review, openQuestion },
}: PaceTabProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { questions, observations } = review;
  const rows = questions.flatMap(question => {
    const note = findQuestionNote(question);
    return note === null ? [] : { question, note };
  });
  const notedQuestions = rows.map(row => row.question);
  return (
    <>
      <PaceChartCard questions={questions} />
      {observations.map((observation, index) => (
        <ObservationCard
          key={observation.kind}
          observation={observation}
          isPrimary={index === 0}
        />
      ))}
      {observations.length === 0 && (
        <QuinCallout tone="surface">
          <Typography>{t('observations.none')}</Typography>
        </QuinCallout>
      )}
      {rows.length > 0 && (
        <Card>
          <CardHeading>{t('pace.notableTitle')}</CardHeading>
          <RowList>
            {rows.map(({ question, note }) => (
              <NotedQuestionRow
                key={question.questionIndex}
                question={question}
                note={note}
                onPress={() => openQuestion(question, notedQuestions)}
              />
            ))}
          </RowList>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stackedNote: { alignItems: 'flex-start', paddingTop: spacing.xs },
});
