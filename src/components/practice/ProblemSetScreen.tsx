import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ProblemSet } from './ProblemSet';

export function ProblemSetScreen({
  route,
}: ScreenProps<'ProblemSet'>): ReactElement {
  return (
    <ProblemSet problemIds={route.params.problemIds} mode={route.params.mode} />
  );
}
