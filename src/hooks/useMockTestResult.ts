import { useState } from 'react';
import type {
  QuestionFilter,
  ReviewQuestion,
} from '../domain/mockTestReview/questions';
import type { MockTestReview } from '../domain/mockTestReview/review';
import { selectMockTestReview } from '../store/mockTestHistorySelectors';
import { useRootNavigation } from './useRootNavigation';
import { useFocusedSelector } from './useStore';

/** Opens `question`. Previous and Next move through `siblings`, or through the whole test. */
export type QuestionOpener = (
  question: ReviewQuestion,
  siblings?: readonly ReviewQuestion[],
) => void;

export interface MockTestResult {
  review: MockTestReview;
  filter: QuestionFilter;
  setFilter(filter: QuestionFilter): void;
  /** The "Show answers" switch. It is not stored, so a parent's look does not use up the student's retries. */
  showsAllKeys: boolean;
  setShowsAllKeys(showsAllKeys: boolean): void;
  openQuestion: QuestionOpener;
}

export function useMockTestReview(mockAttemptId: string): MockTestReview {
  return useFocusedSelector(state =>
    selectMockTestReview(state, mockAttemptId),
  );
}

export function useMockTestResult(mockAttemptId: string): MockTestResult {
  const navigation = useRootNavigation();
  const [filter, setFilter] = useState<QuestionFilter>('all');
  const [showsAllKeys, setShowsAllKeys] = useState(false);
  return {
    review: useMockTestReview(mockAttemptId),
    filter,
    setFilter,
    showsAllKeys,
    setShowsAllKeys,
    openQuestion: ({ questionIndex }, siblings) =>
      navigation.navigate('MockTestQuestion', {
        mockAttemptId,
        questionIndex,
        questionIndexes: siblings?.map(sibling => sibling.questionIndex),
        showsAllKeys,
      }),
  };
}
