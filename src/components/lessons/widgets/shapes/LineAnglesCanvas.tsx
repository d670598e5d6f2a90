import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { STRAIGHT_ANGLE } from '../../../../domain/widgets/shapes/angles';
import { ControlHandle } from '../ControlHandle';
import { Segment } from '../Segment';
import type { Control } from '../useControlWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { AdjacentAngles } from './AdjacentAngles';
import {
  calculateSine,
  getPolarDegrees,
  getPolarPoint,
} from './canvasGeometry';

const CENTER_X = CANVAS_WIDTH / 2;
const LINE_MARGIN = 4;
const ARM_LENGTH = 138;
const PIVOT = { x: CENTER_X, y: ARM_LENGTH + 18 };

/** The distance of each parallel line from the pivot. */
const PARALLEL_OFFSET = 50;

interface LineAnglesCanvasProps {
  /** The angle of the arm. */
  control: Control;
  angles: number[];
  isParallel: boolean;
}

/** An arm on a straight line, or a transversal across two parallel lines. */
export function LineAnglesCanvas({
  control,
  angles,
  isParallel,
}: LineAnglesCanvasProps): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const degrees = control.value;
  const armEnd = getPolarPoint(PIVOT, ARM_LENGTH, degrees);
  const vertexDistance = PARALLEL_OFFSET / calculateSine(degrees);
  const vertices = isParallel
    ? [vertexDistance, -vertexDistance].map(distance =>
        getPolarPoint(PIVOT, distance, degrees),
      )
    : [PIVOT];
  return (
    <WidgetCanvas
      height={PIVOT.y + (isParallel ? 104 : 6)}
      label={t(isParallel ? 'angles.parallelDrawing' : 'angles.lineDrawing')}
      overlay={
        <ControlHandle
          {...armEnd}
          control={control}
          valueText={`${control.value}°`}
          label={t('angles.arm')}
          getValue={point => getPolarDegrees(PIVOT, point)}
        />
      }
    >
      {vertices.map((center, index) => (
        <G key={index}>
          {isParallel ? (
            [0, STRAIGHT_ANGLE].map(startDegrees => (
              <AdjacentAngles
                key={startDegrees}
                center={center}
                radius={21}
                labelRadius={40}
                startDegrees={startDegrees}
                angles={angles}
              />
            ))
          ) : (
            <AdjacentAngles
              center={center}
              radius={62}
              labelRadius={86}
              angles={angles}
            />
          )}
          <Segment
            start={{ x: LINE_MARGIN, y: center.y }}
            end={{ x: CANVAS_WIDTH - LINE_MARGIN, y: center.y }}
            width={2.5}
          />
        </G>
      ))}
      <Segment
        start={
          isParallel
            ? getPolarPoint(PIVOT, -2 * vertexDistance, degrees)
            : PIVOT
        }
        end={armEnd}
        width={2.5}
      />
    </WidgetCanvas>
  );
}
