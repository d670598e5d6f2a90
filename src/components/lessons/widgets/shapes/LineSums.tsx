import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { sumValues } from '../../../../domain/widgets/arithmetic';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import {
  LINE_INDEXES,
  type LineLayout,
  listLines,
} from '../../../../domain/widgets/shapes/numberGrid';
import { Segment } from '../Segment';
import { CanvasChip } from './CanvasChip';
import { Disc } from './Disc';
import { NUMBER_GRID_LAYOUTS } from './numberGridLayouts';

const NUMBER_RADIUS = 25;

interface LineSumsProps {
  layout: LineLayout;
  numbers: number[];
  goalSum: number;
  tones: WidgetTone[];
}

/** Numbers on the lines of a magic figure, with the sum of each line. */
export function LineSums({
  layout,
  numbers,
  goalSum,
  tones,
}: LineSumsProps): ReactNode {
  const { numberPoints, sumPoints } = NUMBER_GRID_LAYOUTS[layout];
  const sums = listLines(layout, numbers).map(sumValues);
  return (
    <>
      {LINE_INDEXES[layout].map(([first, , last], index) => {
        const isMatch = sums[index] === goalSum;
        return (
          <G key={index}>
            <Segment
              start={numberPoints[first]}
              end={numberPoints[last]}
              color={isMatch ? colors.correctIcon : colors.borderStrong}
              width={isMatch ? 7 : 3}
            />
            <CanvasChip
              {...sumPoints[index]}
              tone={isMatch ? 'green' : 'amber'}
              size={18}
            >
              {sums[index]}
            </CanvasChip>
          </G>
        );
      })}
      {numberPoints.map((point, index) => (
        <Disc
          key={index}
          {...point}
          radius={NUMBER_RADIUS}
          tone={tones[index]}
          label={numbers[index]}
        />
      ))}
    </>
  );
}
