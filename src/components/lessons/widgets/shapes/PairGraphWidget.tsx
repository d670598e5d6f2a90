import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type PairGraphConfig,
  pairGraphModel,
} from '../../../../domain/widgets/shapes/pairGraph';
import { Stepper } from '../Stepper';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import {
  CutsDrawing,
  INTERVAL_ROW_HEIGHT,
  RingDrawing,
  RowDrawing,
} from './IntervalDrawings';
import { PAIR_DRAWING_HEIGHT, PairDrawing } from './PairDrawing';

export function PairGraphWidget({
  config,
}: WidgetProps<PairGraphConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(pairGraphModel, config);
  const { mode } = config;
  const { count } = widget.state;
  return (
    <WidgetCard
      widget={widget}
      instruction={t(`pairGraph.modes.${mode}.instruction`)}
      controls={
        <Stepper
          {...widget.getControl('count')}
          label={t(`pairGraph.modes.${mode}.label`)}
        />
      }
    >
      <WidgetCanvas
        height={
          mode === 'row' || mode === 'cuts'
            ? INTERVAL_ROW_HEIGHT
            : PAIR_DRAWING_HEIGHT
        }
        label={t(`pairGraph.modes.${mode}.drawing`)}
      >
        {(mode === 'handshakes' || mode === 'diagonals') && (
          <PairDrawing count={count} diagonalsOnly={mode === 'diagonals'} />
        )}
        {mode === 'row' && <RowDrawing count={count} />}
        {mode === 'ring' && <RingDrawing count={count} />}
        {mode === 'cuts' && <CutsDrawing count={count} />}
      </WidgetCanvas>
    </WidgetCard>
  );
}
