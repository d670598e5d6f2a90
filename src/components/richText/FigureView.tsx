import { useMemo, type ReactElement } from 'react';
import { getFigure } from '../../catalog/figures';
import type { FigureId } from '../../types/content';
import { FittedFigure, type FittedFigureProps } from './FittedFigure';

interface FigureViewProps extends Omit<FittedFigureProps, 'figure'> {
  figureId: FigureId;
}

/** A catalog figure, centered and scaled to the available width. */
export function FigureView({
  figureId,
  ...fittedFigureProps
}: FigureViewProps): ReactElement {
  const figure = useMemo(() => getFigure(figureId), [figureId]);
  return <FittedFigure {...fittedFigureProps} figure={figure} />;
}
