import type { ComponentProps, ReactNode } from 'react';
import { CanvasButton } from '../CanvasButton';

/** At least 44 points on the smallest phone. */
const TARGET_SIZE = 54;

type PointButtonProps = Omit<
  ComponentProps<typeof CanvasButton>,
  'width' | 'height'
>;

/** A `CanvasButton` that is centered on `x` and `y`. */
export function PointButton({
  x,
  y,
  ...buttonProps
}: PointButtonProps): ReactNode {
  return (
    <CanvasButton
      {...buttonProps}
      x={x - TARGET_SIZE / 2}
      y={y - TARGET_SIZE / 2}
      width={TARGET_SIZE}
      height={TARGET_SIZE}
    />
  );
}
