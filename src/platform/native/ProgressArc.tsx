import type { ReactElement } from 'react';
import { Circle } from 'react-native-progress';
import type { ProgressArcProps } from '../adapters';

export function ProgressArc(props: ProgressArcProps): ReactElement {
  return <Circle {...props} borderWidth={0} strokeCap="round" />;
}
