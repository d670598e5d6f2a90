import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { listIntegers } from '../../../../domain/widgets/range';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { getDialPoint } from '../dial';
import { Segment } from '../Segment';
import { CANVAS_WIDTH } from '../WidgetCanvas';
import { WIDGET_TONES } from '../widgetTones';
import { CanvasChip } from './CanvasChip';
import { getRowItemX } from './canvasGeometry';
import { Disc } from './Disc';
import { PAIR_DRAWING_HEIGHT } from './PairDrawing';

export const INTERVAL_ROW_HEIGHT = 100;

const RING_CENTER = { x: CANVAS_WIDTH / 2, y: PAIR_DRAWING_HEIGHT / 2 };
const RING_RADIUS = 96;
const ROW_WIDTH = 274;
const MAX_POST_PITCH = 64;
const TOP_LABEL_Y = 10;
const BOTTOM_LABEL_Y = 88;

interface IntervalDrawingProps {
  count: number;
}

/** Posts in a closed ring, with each gap numbered. */
export function RingDrawing({ count }: IntervalDrawingProps): ReactNode {
  const stepDegrees = 360 / count;
  return (
    <>
      <Circle
        cx={RING_CENTER.x}
        cy={RING_CENTER.y}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.primaryShade}
        strokeWidth={8}
      />
      {listIntegers(0, count - 1).map(index => (
        <G key={index}>
          <Disc
            {...getDialPoint(RING_CENTER, RING_RADIUS, index * stepDegrees)}
            radius={16}
            tone="amber"
            label={index + 1}
          />
          <CanvasChip
            {...getDialPoint(
              RING_CENTER,
              RING_RADIUS - 22,
              (index + 0.5) * stepDegrees,
            )}
            tone="purple"
          >
            {index + 1}
          </CanvasChip>
        </G>
      ))}
    </>
  );
}

/** A straight fence, with the posts numbered above and the gaps below. */
export function RowDrawing({ count }: IntervalDrawingProps): ReactNode {
  const pitch = Math.min(MAX_POST_PITCH, ROW_WIDTH / (count - 1));
  const postXs = listIntegers(0, count - 1).map(index =>
    getRowItemX(index, count, pitch),
  );
  return (
    <>
      {[42, 60].map(y => (
        <Segment
          key={y}
          start={{ x: postXs[0], y }}
          end={{ x: postXs[count - 1], y }}
          color={colors.primaryShade}
          width={8}
        />
      ))}
      {postXs.map((x, index) => (
        <G key={index}>
          <Block
            x={x - 7}
            y={24}
            width={14}
            height={52}
            radius={5}
            tone="amber"
          />
          <CanvasText x={x} y={TOP_LABEL_Y} color={WIDGET_TONES.amber.text}>
            {index + 1}
          </CanvasText>
          {index > 0 && (
            <CanvasChip x={x - pitch / 2} y={BOTTOM_LABEL_Y} tone="purple">
              {index}
            </CanvasChip>
          )}
        </G>
      ))}
    </>
  );
}

/** A strip with `count` cuts, with the cuts and the pieces numbered. */
export function CutsDrawing({ count }: IntervalDrawingProps): ReactNode {
  const pitch = CANVAS_WIDTH / (count + 1);
  const color = WIDGET_TONES.amber.text;
  return listIntegers(0, count).map(index => {
    const x = index * pitch;
    return (
      <G key={index}>
        <Block
          x={x + 3}
          y={40}
          width={pitch - 6}
          height={38}
          radius={6}
          tone="purple"
          label={index + 1}
        />
        {index > 0 && (
          <>
            <Segment
              start={{ x, y: 24 }}
              end={{ x, y: 94 }}
              color={color}
              dashed
            />
            <CanvasText x={x} y={TOP_LABEL_Y} color={color}>
              {index}
            </CanvasText>
          </>
        )}
      </G>
    );
  });
}
