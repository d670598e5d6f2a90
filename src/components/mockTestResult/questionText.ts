import i18next from 'i18next';
import { getConceptSummary } from '../../catalog/concepts';
import type { ReviewQuestion } from '../../domain/mockTestReview/questions';

/** Returns "4", "4 and 9" or "4, 9 and 12". Hermes has no `Intl.ListFormat`. */
export function formatPositions(questions: readonly ReviewQuestion[]): string {
  const positions = questions.map(({ position }) => position);
  if (positions.length === 1) {
    return String(positions[0]);
  }
  return i18next.t('mockTestResult:list', {
    leadingItems: positions.slice(0, -1).join(', '),
    lastItem: positions[positions.length - 1],
  });
}

export function formatQuestionTitle({
  position,
  conceptId,
}: ReviewQuestion): string {
  return i18next.t('mockTestResult:questionTitle', {
    position,
    concept: getConceptSummary(conceptId).title,
  });
}
