import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import type { ProgressArcProps } from '../../src/platform/adapters';

/** Replaces react-native-progress's circle, which passes a native-only prop to the DOM. */
export function SvgProgressArc({
  progress,
  size,
  thickness,
  color,
}: ProgressArcProps): ReactElement {
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <Svg width={size} height={size}>
      <Circle
        cx={center}
        cy={center}
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={thickness}
        strokeLinecap="round"
        strokeDasharray={[progress * circumference, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
