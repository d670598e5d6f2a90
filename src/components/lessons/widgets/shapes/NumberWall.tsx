import type { ReactNode } from 'react';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { listWallRows } from '../../../../domain/widgets/shapes/numberGrid';
import { Block } from '../Block';
import { CANVAS_WIDTH, type CanvasPoint } from '../WidgetCanvas';
import { listWrappedPoints } from './canvasGeometry';

const BRICK_WIDTH = 72;
const BRICK_GAP = 4;

export const WALL_ROW_HEIGHT = 54;

/** Lists the brick centers of the row that has `brickCount` bricks. */
export function listBrickPoints(brickCount: number): CanvasPoint[] {
  return listWrappedPoints(
    { x: CANVAS_WIDTH / 2, y: (brickCount - 0.5) * WALL_ROW_HEIGHT },
    brickCount,
    brickCount,
    BRICK_WIDTH,
  );
}

interface NumberWallProps {
  /** The bottom row. */
  numbers: number[];
  tones: WidgetTone[];
}

export function NumberWall({ numbers, tones }: NumberWallProps): ReactNode {
  const width = BRICK_WIDTH - BRICK_GAP;
  const height = WALL_ROW_HEIGHT - BRICK_GAP;
  return listWallRows(numbers).flatMap((row, level) => {
    const sumTone = row.length === 1 ? 'green' : undefined;
    return listBrickPoints(row.length).map(({ x, y }, index) => (
      <Block
        key={`${level}:${index}`}
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        radius={8}
        tone={level === 0 ? tones[index] : sumTone}
        label={row[index]}
        labelSize={24}
      />
    ));
  });
}
