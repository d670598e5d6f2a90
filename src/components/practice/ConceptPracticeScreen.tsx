import { useState, type ReactElement } from 'react';
import { useStore } from 'react-redux';
import type { ScreenProps } from '../../navigation/routes';
import { selectConceptPracticeProblemIds } from '../../store/lessonSelectors';
import type { RootState } from '../../store/types';
import { ProblemSet } from './ProblemSet';

export function ConceptPracticeScreen({
  route,
}: ScreenProps<'ConceptPractice'>): ReactElement {
  const { conceptId } = route.params;
  const store = useStore<RootState>();
  // Each answer changes the selection, so it is read once.
  const [problemIds] = useState(() =>
    selectConceptPracticeProblemIds(store.getState(), conceptId),
  );
  return (
    <ProblemSet problemIds={problemIds} mode="practice" conceptId={conceptId} />
  );
}
