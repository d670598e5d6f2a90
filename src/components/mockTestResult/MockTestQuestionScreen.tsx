import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isKeyVisible } from '../../domain/mockTestReview/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMockTestReview } from '../../hooks/useMockTestResult';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenHeader } from '../common/ScreenHeader';
import { QuestionReviewPanes } from './QuestionReviewPanes';

export function MockTestQuestionScreen({
  route,
  navigation,
}: ScreenProps<'MockTestQuestion'>): ReactElement {
  const { mockAttemptId, questionIndex, showsAllKeys = false } = route.params;
  const { t } = useTranslation(['mockTestResult', 'common']);
  const { questions } = useMockTestReview(mockAttemptId);
  const question = questions[questionIndex];
  const sequence =
    route.params.questionIndexes ?? questions.map((_, index) => index);
  const sequenceIndex = sequence.indexOf(questionIndex);
  const isLast = sequenceIndex === sequence.length - 1;
  const moveQuestion = (offset: number): void =>
    navigation.setParams({ questionIndex: sequence[sequenceIndex + offset] });
  const title = t('question.title', {
    position: question.position,
    total: questions.length,
  });
  useAnnouncement(title);

  const footer = (
    <ScreenFooter>
      <ButtonRow endsWithPrimary>
        <Button
          variant="secondary"
          label={t('question.previous')}
          disabled={sequenceIndex === 0}
          onPress={() => moveQuestion(-1)}
        />
        <Button
          label={isLast ? t('common:done') : t('question.next')}
          onPress={isLast ? navigation.goBack : () => moveQuestion(1)}
        />
      </ButtonRow>
    </ScreenFooter>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <QuestionReviewPanes
        key={questionIndex}
        mockAttemptId={mockAttemptId}
        question={question}
        isKeyVisible={isKeyVisible(question, showsAllKeys)}
      />
    </Screen>
  );
}
