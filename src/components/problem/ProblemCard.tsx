import type { ReactElement } from 'react';
import type { Problem } from '../../types/content';
import { Card } from '../common/Card';
import { FigureView } from '../richText/FigureView';
import { RichText } from '../richText/RichText';

interface ProblemCardProps {
  problem: Problem;
}

export function ProblemCard({ problem }: ProblemCardProps): ReactElement {
  return (
    <Card>
      <RichText source={problem.stem} variant="problem" />
      {problem.figure !== undefined && <FigureView figureId={problem.figure} />}
    </Card>
  );
}
