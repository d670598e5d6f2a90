import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { MarbleColor } from '../../../../domain/widgets/shapes/marbles';
import { Block } from '../Block';
import { CANVAS_WIDTH } from '../WidgetCanvas';
import { listWrappedPoints } from './canvasGeometry';
import { Marble } from './Marble';

export const BAG_HEIGHT = 166;

const BODY_PATH =
  'M116 26C60 36 30 72 30 116Q30 164 84 164H216Q270 164 270 116C270 72 240 36 184 26Z';
const OPENING_PATH = 'M120 24L106 4Q128 10 150 3Q172 10 194 4L180 24Z';
const CONTENTS_CENTER_Y = 104;

/** Marbles are drawn large until there are more than this many. */
const MAX_LARGE_COUNT = 15;

interface MarbleBagProps {
  marbles: MarbleColor[];
}

/** Draws a bag of at most 32 marbles at the top of the canvas. */
export function MarbleBag({ marbles }: MarbleBagProps): ReactNode {
  const [columnCount, pitch] =
    marbles.length > MAX_LARGE_COUNT ? [8, 24] : [5, 34];
  const rowCount = Math.ceil(marbles.length / columnCount);
  const origin = {
    x: CANVAS_WIDTH / 2,
    y: CONTENTS_CENTER_Y - ((rowCount - 1) * pitch) / 2,
  };
  return (
    <>
      <Path
        d={BODY_PATH + OPENING_PATH}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Block x={110} y={20} width={80} height={10} radius={5} tone="gray" />
      {listWrappedPoints(origin, marbles.length, columnCount, pitch).map(
        (point, index) => (
          <Marble
            key={index}
            {...point}
            color={marbles[index]}
            radius={pitch / 2 - 1.5}
          />
        ),
      )}
    </>
  );
}
