import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { getRelation } from '../../../../domain/widgets/arithmetic';
import type { Pan } from '../../../../domain/widgets/numbers/balance';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import type { CanvasPoint } from '../WidgetCanvas';

const CENTER_X = 150;
const ARM_LENGTH = 84;
const PAN_HALF_WIDTH = 62;
const POST_HEIGHT = 26;
const STAND_HEIGHT = 34;
const MAX_TILT_OFFSET = 16;
const ITEM_SIZE = 28;
const ITEM_PITCH = 30;
const ITEMS_PER_ROW = 4;

type ItemKind = 'box' | 'ball' | 'weight';

interface ItemLabels {
  box: string | number;
  ball: string | number;
}

function listItems({ boxes, balls, weight }: Pan): ItemKind[] {
  return [
    ...Array<ItemKind>(boxes).fill('box'),
    ...Array<ItemKind>(balls).fill('ball'),
    ...Array<ItemKind>(Math.sign(weight)).fill('weight'),
  ];
}

/** Returns the height that a scale needs to hold any of `pans` at full tilt. */
export function measureScaleHeight(pans: Pan[]): number {
  const rowCount = Math.ceil(
    Math.max(...pans.map(pan => listItems(pan).length)) / ITEMS_PER_ROW,
  );
  return (
    rowCount * ITEM_PITCH + MAX_TILT_OFFSET + POST_HEIGHT + STAND_HEIGHT + 8
  );
}

/** Names the tilt for screen readers. */
export function getTiltName(
  difference: number,
): 'level' | 'leftHeavier' | 'rightHeavier' {
  if (difference === 0) {
    return 'level';
  }
  return difference > 0 ? 'leftHeavier' : 'rightHeavier';
}

interface PanItemProps extends CanvasPoint {
  kind: ItemKind;
  label: string | number;
}

function PanItem({ x, y, kind, label }: PanItemProps): ReactNode {
  if (kind !== 'weight') {
    return (
      <Block
        x={x}
        y={y}
        width={ITEM_SIZE}
        height={ITEM_SIZE}
        tone={kind === 'box' ? 'purple' : 'blue'}
        radius={kind === 'box' ? 4 : ITEM_SIZE / 2}
        label={label}
      />
    );
  }
  return (
    <>
      <Path
        d={`M${x + 9} ${y + 6}a5 5 0 0 1 10 0`}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
      />
      <Path
        d={`M${x + 3} ${y + 6}h22l3 22h-28Z`}
        fill={colors.accent}
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <CanvasText x={x + ITEM_SIZE / 2} y={y + 17}>
        {label}
      </CanvasText>
    </>
  );
}

interface ScalePanProps extends CanvasPoint {
  pan: Pan;
  labels: ItemLabels;
}

/** A pan on a post that stands on the beam at `x`, `y`. */
function ScalePan({ x, y, pan, labels }: ScalePanProps): ReactNode {
  const items = listItems(pan);
  const surfaceY = y - POST_HEIGHT;
  return (
    <>
      <Line
        x1={x}
        y1={y}
        x2={x}
        y2={surfaceY + 2}
        stroke={colors.text}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d={`M${x - PAN_HALF_WIDTH} ${surfaceY}h${2 * PAN_HALF_WIDTH}q-3 7 -14 7H${x - PAN_HALF_WIDTH + 14}q-11 0 -14 -7Z`}
        fill={colors.text}
      />
      {items.map((kind, index) => {
        const row = Math.floor(index / ITEMS_PER_ROW);
        const rowLength = Math.min(
          ITEMS_PER_ROW,
          items.length - row * ITEMS_PER_ROW,
        );
        return (
          <PanItem
            key={index}
            kind={kind}
            x={x + ((index % ITEMS_PER_ROW) - rowLength / 2) * ITEM_PITCH + 1}
            y={surfaceY - (row + 1) * ITEM_PITCH + 1}
            label={kind === 'weight' ? pan.weight : labels[kind]}
          />
        );
      })}
    </>
  );
}

interface BalanceScaleProps {
  left: Pan;
  right: Pan;
  /** The left pan's weight minus the right pan's. */
  difference: number;
  labels: ItemLabels;
  bottom: number;
}

export function BalanceScale({
  left,
  right,
  difference,
  labels,
  bottom,
}: BalanceScaleProps): ReactNode {
  // A difference of 1 already tilts visibly.
  const tiltOffset =
    Math.sign(difference) * Math.min(MAX_TILT_OFFSET, 6 + Math.abs(difference));
  const pivotY = bottom - STAND_HEIGHT - 2;
  const leftEnd = { x: CENTER_X - ARM_LENGTH, y: pivotY + tiltOffset };
  const rightEnd = { x: CENTER_X + ARM_LENGTH, y: pivotY - tiltOffset };
  const beamColor = difference === 0 ? colors.correctIcon : colors.iconMuted;
  return (
    <>
      <Path
        d={`M${CENTER_X} ${pivotY}l24 ${STAND_HEIGHT}h-48Z`}
        fill={colors.borderStrong}
        stroke={colors.borderStrong}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <ScalePan {...leftEnd} pan={left} labels={labels} />
      <ScalePan {...rightEnd} pan={right} labels={labels} />
      <Line
        x1={leftEnd.x}
        y1={leftEnd.y}
        x2={rightEnd.x}
        y2={rightEnd.y}
        stroke={beamColor}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle
        cx={CENTER_X}
        cy={pivotY}
        r={12}
        fill={colors.surface}
        stroke={beamColor}
        strokeWidth={3}
      />
      <CanvasText x={CENTER_X} y={pivotY - 1} size={18}>
        {getRelation(difference, 0)}
      </CanvasText>
    </>
  );
}
