import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPoint } from '../../../../../domain/widgets/shapes/geoboard/coordinateModes';
import {
  findStepMove,
  geoboardModel,
  listAdjustableIndexes,
} from '../../../../../domain/widgets/shapes/geoboard/geoboardModel';
import {
  type GeoboardConfig,
  POINT_NAMES,
} from '../../../../../domain/widgets/shapes/geoboard/geoboardSchema';
import type { Point } from '../../../../../domain/widgets/shapes/plane';
import { DragHandle } from '../../DragHandle';
import { useWidget, type WidgetProps } from '../../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../../WidgetCanvas';
import { WidgetCard } from '../../WidgetCard';
import { BaseHeightDrawing } from './BaseHeightDrawing';
import { BoxDrawing } from './BoxDrawing';
import { CoordinatesDrawing } from './CoordinatesDrawing';
import { createGeoboardLayout } from './geoboardLayout';
import { PythagoreanDrawing } from './PythagoreanDrawing';
import { ScaleDrawing } from './ScaleDrawing';
import { ShapeDrawing } from './ShapeDrawing';
import { SlopeDrawing } from './SlopeDrawing';

const DRAWINGS = {
  shape: ShapeDrawing,
  triangle: BaseHeightDrawing,
  parallelogram: BaseHeightDrawing,
  trapezoid: BaseHeightDrawing,
  box: BoxDrawing,
  pythagorean: PythagoreanDrawing,
  coordinates: CoordinatesDrawing,
  slope: SlopeDrawing,
  scale: ScaleDrawing,
};

export function GeoboardWidget({
  config,
}: WidgetProps<GeoboardConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useWidget(geoboardModel, config);
  const adjustableIndexes = listAdjustableIndexes(config);
  const [selectedIndex, setSelectedIndex] = useState(adjustableIndexes[0]);
  const points = widget.state;
  const layout = createGeoboardLayout(config);
  const Drawing = DRAWINGS[config.mode];

  function movePoint(index: number, position: CanvasPoint): void {
    widget.applyMove({ index, target: layout.getGridPoint(position) });
  }

  function stepPoint(index: number, direction: Point): void {
    widget.applyMove(findStepMove(config, points, index, direction));
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t('shared.dragDots', { count: adjustableIndexes.length })}
    >
      <WidgetCanvas
        height={layout.canvasHeight}
        label={t('geoboard.drawing', {
          points: points.map(formatPoint).join(', '),
        })}
        onTap={position => movePoint(selectedIndex, position)}
        overlay={adjustableIndexes.map(index => (
          <DragHandle
            key={index}
            {...layout.getCanvasPoint(points[index])}
            label={t('shared.point', { name: POINT_NAMES[index] })}
            valueText={formatPoint(points[index])}
            selected={adjustableIndexes.length > 1 && index === selectedIndex}
            onSelect={() => setSelectedIndex(index)}
            onDrag={position => movePoint(index, position)}
            onStep={direction => stepPoint(index, [direction, 0])}
            customActions={[
              {
                label: t('geoboard.moveUp'),
                onAction: () => stepPoint(index, [0, 1]),
              },
              {
                label: t('geoboard.moveDown'),
                onAction: () => stepPoint(index, [0, -1]),
              },
            ]}
          />
        ))}
      >
        <Drawing config={config} points={points} layout={layout} />
      </WidgetCanvas>
    </WidgetCard>
  );
}
