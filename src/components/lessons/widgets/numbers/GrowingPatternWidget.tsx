import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import {
  type GrowingPatternConfig,
  growingPatternModel,
  listAddedPieces,
  listPairedTiles,
  listPieces,
  type PatternPiece,
} from '../../../../domain/widgets/numbers/growingPattern';
import { Block } from '../Block';
import { Stepper } from '../Stepper';
import { ToggleButton } from '../ToggleButton';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';

const TILE_CANVAS_HEIGHT = 180;
const STICK_CANVAS_HEIGHT = 90;
const MARGIN = 8;
const MAX_TILE_SIZE = 38;

/** The share of a matchstick's length left empty at each end. */
const STICK_INSET = 0.12;

interface PieceViewProps {
  /** In canvas units. */
  piece: PatternPiece;
  tone: WidgetTone;
}

function PieceView({
  piece: { kind, x1, y1, x2, y2 },
  tone,
}: PieceViewProps): ReactNode {
  if (kind === 'tile') {
    return (
      <Block
        x={x1}
        y={y2}
        width={x2 - x1}
        height={y1 - y2}
        radius={3}
        tone={tone}
      />
    );
  }
  const insetX = (x2 - x1) * STICK_INSET;
  const insetY = (y2 - y1) * STICK_INSET;
  return (
    <>
      <Line
        x1={x1 + insetX}
        y1={y1 + insetY}
        x2={x2 - insetX}
        y2={y2 - insetY}
        stroke={tone === 'amber' ? colors.accent : colors.primaryShade}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle
        cx={x2 - insetX}
        cy={y2 - insetY}
        r={3.6}
        fill={WIDGET_TONES[tone].text}
      />
    </>
  );
}

/** Returns a function that converts a piece to canvas units, so that `pieces` are centered and fit `height`. */
function createProjection(
  pieces: PatternPiece[],
  height: number,
): (piece: PatternPiece) => PatternPiece {
  const xs = pieces.flatMap(({ x1, x2 }) => [x1, x2]);
  const ys = pieces.flatMap(({ y1, y2 }) => [y1, y2]);
  const [minX, maxX, minY, maxY] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const unitLength = Math.min(
    pieces[0].kind === 'tile' ? MAX_TILE_SIZE : Infinity,
    (CANVAS_WIDTH - 2 * MARGIN) / (maxX - minX),
    (height - 2 * MARGIN) / (maxY - minY),
  );
  const getX = (x: number): number =>
    CANVAS_WIDTH / 2 + (x - (minX + maxX) / 2) * unitLength;
  const getY = (y: number): number =>
    height / 2 - (y - (minY + maxY) / 2) * unitLength;
  return ({ kind, x1, y1, x2, y2 }) => ({
    kind,
    x1: getX(x1),
    y1: getY(y1),
    x2: getX(x2),
    y2: getY(y2),
  });
}

export function GrowingPatternWidget({
  config,
}: WidgetProps<GrowingPatternConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(growingPatternModel, config);
  const { stage, paired } = widget.state;
  const groups: { tone: WidgetTone; pieces: PatternPiece[] }[] = [
    { tone: 'gray', pieces: paired === 1 ? listPairedTiles(stage) : [] },
    { tone: 'purple', pieces: listPieces(config.pattern, stage - 1) },
    {
      tone: stage === 1 ? 'purple' : 'amber',
      pieces: listAddedPieces(config.pattern, stage),
    },
  ];
  const allPieces = groups.flatMap(({ pieces }) => pieces);
  const height =
    allPieces[0].kind === 'tile' ? TILE_CANVAS_HEIGHT : STICK_CANVAS_HEIGHT;
  const projectPiece = createProjection(allPieces, height);
  return (
    <WidgetCard
      widget={widget}
      instruction={t('growingPattern.instruction')}
      controls={
        <>
          <Stepper
            {...widget.getControl('stage')}
            label={t('growingPattern.stage')}
            tone="blue"
          />
          {config.pairing && (
            <ToggleButton
              control={widget.getControl('paired')}
              enableLabel={t('growingPattern.pair')}
              disableLabel={t('growingPattern.unpair')}
            />
          )}
        </>
      }
    >
      <WidgetCanvas
        height={height}
        label={t('growingPattern.drawing', { stage, count: allPieces.length })}
      >
        {groups.map(({ tone, pieces }, groupIndex) => (
          <G key={groupIndex}>
            {pieces.map((piece, index) => (
              <PieceView key={index} piece={projectPiece(piece)} tone={tone} />
            ))}
          </G>
        ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
