import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import {
  filterQuestions,
  isKeyVisible,
} from '../../domain/mockTestReview/questions';
import type { MockTestResult } from '../../hooks/useMockTestResult';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { RowList } from '../common/RowList';
import { SwitchRow } from '../common/SwitchRow';
import { QuestionFilterTiles } from './QuestionFilterTiles';
import { QuestionRow } from './QuestionRow';

interface QuestionsTabProps {
  result: MockTestResult;
}

export function QuestionsTab({ result }: QuestionsTabProps): ReactElement {
  const {
    review,
    filter,
    setFilter,
    showsAllKeys,
    setShowsAllKeys,
    openQuestion,
  } = result;
  const { t } = useTranslation('mockTestResult');
  const questions = filterQuestions(review.questions, filter);
  return (
    <>
      <QuestionFilterTiles
        questions={review.questions}
        selectedFilter={filter}
        onSelect={setFilter}
      />
      {review.misses.untriedCount > 0 && questions.length > 0 && (
        <Card style={styles.card}>
          <SwitchRow
            title={t('table.showAnswers')}
            subtitle={t('table.showAnswersNote')}
            isOn={showsAllKeys}
            onChange={setShowsAllKeys}
          />
        </Card>
      )}
      {filter !== 'all' && questions.length === 0 ? (
        <EmptyState
          pose="resting"
          title={t(`table.empty.${filter}`)}
          message={t('table.empty.message')}
          action={{
            label: t('table.empty.action'),
            onPress: () => setFilter('all'),
          }}
        />
      ) : (
        <Card style={styles.card}>
          <RowList>
            {questions.map(question => (
              <QuestionRow
                key={question.questionIndex}
                question={question}
                isKeyVisible={isKeyVisible(question, showsAllKeys)}
                onPress={() => openQuestion(question, questions)}
              />
            ))}
          </RowList>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
