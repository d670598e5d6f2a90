import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { getEqualitySign } from '../../../../domain/widgets/arithmetic';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import {
  type BarPieces,
  combineBars,
  type FractionBarsConfig,
  fractionBarsModel,
  getBarPieces,
} from '../../../../domain/widgets/numbers/fractionBars';
import { listIntegers } from '../../../../domain/widgets/range';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlHandle } from '../ControlHandle';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { createLinearScale, type LinearScale } from './linearScale';

const BAR_LEFT = 18;
const BAR_WIDTH = 264;
const BAR_HEIGHT = 44;
const BAR_PITCH = 66;
const BAR_TONES = { first: 'purple', second: 'amber' } as const;

type BarName = keyof typeof BAR_TONES;

interface FractionBarProps extends BarPieces {
  y: number;
  height: number;
  tone: WidgetTone;
  pieceLabel?: number;
}

function FractionBar({
  y,
  height,
  tone,
  shadedCount,
  pieceCount,
  pieceLabel,
}: FractionBarProps): ReactNode {
  const width = BAR_WIDTH / pieceCount;
  return listIntegers(0, pieceCount - 1).map(index => (
    <Block
      key={index}
      x={BAR_LEFT + index * width}
      y={y}
      width={width}
      height={height}
      tone={index < shadedCount ? tone : undefined}
      label={pieceLabel}
    />
  ));
}

interface ResultBarProps {
  y: number;
  result: BarPieces | null;
}

function ResultBar({ y, result }: ResultBarProps): ReactNode {
  const { t } = useTranslation('numberWidgets');
  if (result === null) {
    return (
      <>
        <Rect
          x={BAR_LEFT}
          y={y}
          width={BAR_WIDTH}
          height={BAR_HEIGHT}
          rx={6}
          fill="none"
          stroke={colors.iconMuted}
          strokeWidth={1.5}
          strokeDasharray="5 5"
        />
        <CanvasText
          x={CANVAS_WIDTH / 2}
          y={y + BAR_HEIGHT / 2}
          color={colors.textSecondary}
        >
          {t('fractionBars.mismatch')}
        </CanvasText>
      </>
    );
  }
  const wholeCount = result.shadedCount > result.pieceCount ? 2 : 1;
  const height = wholeCount === 1 ? BAR_HEIGHT : BAR_HEIGHT / 2 - 3;
  return listIntegers(0, wholeCount - 1).map(index => (
    <FractionBar
      key={index}
      y={y + index * (BAR_HEIGHT - height)}
      height={height}
      tone="green"
      pieceCount={result.pieceCount}
      shadedCount={result.shadedCount - index * result.pieceCount}
    />
  ));
}

export function FractionBarsWidget({
  config,
}: WidgetProps<FractionBarsConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(fractionBarsModel, config);
  const { state } = widget;
  const { amount } = config;
  const bars: BarName[] = config.second ? ['first', 'second'] : ['first'];
  const shadeableBars = bars.filter(bar =>
    widget.isAdjustable(`${bar}Numerator`),
  );
  const hasResult = config.operation !== 'compare';
  const top = amount === undefined ? 4 : 34;
  const resultY = top + bars.length * BAR_PITCH;
  const pieceAmount = (amount ?? 0) / getBarPieces(state, 'first').pieceCount;
  const pieceLabel =
    pieceAmount > 0 && getEqualitySign(pieceAmount) === '='
      ? pieceAmount
      : undefined;
  const getBarY = (bar: BarName): number => top + bars.indexOf(bar) * BAR_PITCH;
  const getScale = (bar: BarName): LinearScale =>
    createLinearScale(
      0,
      state[`${bar}Denominator`],
      BAR_LEFT,
      BAR_LEFT + BAR_WIDTH,
    );

  function shadeTappedPart({ x, y }: CanvasPoint): void {
    const bar = shadeableBars.find(
      name => y >= getBarY(name) && y < getBarY(name) + BAR_PITCH,
    );
    if (bar) {
      const partNumber = Math.ceil(getScale(bar).getValue(x));
      const name = `${bar}Numerator` as const;
      widget.applyMove({
        name,
        value: partNumber === state[name] ? partNumber - 1 : partNumber,
      });
    }
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t(
        shadeableBars.length > 0
          ? 'fractionBars.shadeInstruction'
          : 'fractionBars.cutInstruction',
      )}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={bars.flatMap(bar =>
            (['Numerator', 'Denominator', 'Split'] as const).map(part => ({
              name: `${bar}${part}` as const,
              label: t(`fractionBars.${config.second ? bar : 'single'}${part}`),
              tone: BAR_TONES[bar],
            })),
          )}
        />
      }
    >
      <WidgetCanvas
        height={hasResult ? resultY + BAR_HEIGHT + 2 : resultY}
        label={t('fractionBars.drawing')}
        onTap={shadeTappedPart}
        overlay={shadeableBars.map(bar => (
          <ControlHandle
            key={bar}
            x={getScale(bar).getCoordinate(state[`${bar}Numerator`])}
            y={getBarY(bar) + BAR_HEIGHT}
            control={widget.getControl(`${bar}Numerator`)}
            label={t(`fractionBars.${bar}Numerator`)}
            tone={BAR_TONES[bar]}
            getValue={({ x }) => getScale(bar).getValue(x)}
          />
        ))}
      >
        {amount !== undefined && (
          <>
            <CanvasText x={CANVAS_WIDTH / 2} y={9}>
              {t('fractionBars.whole', { amount })}
            </CanvasText>
            <Path
              d={`M${BAR_LEFT} 28v-6h${BAR_WIDTH}v6`}
              fill="none"
              stroke={colors.iconMuted}
              strokeWidth={1.5}
            />
          </>
        )}
        {bars.map(bar => (
          <G key={bar}>
            <FractionBar
              {...getBarPieces(state, bar)}
              y={getBarY(bar)}
              height={BAR_HEIGHT}
              tone={BAR_TONES[bar]}
              pieceLabel={pieceLabel}
            />
            {state[`${bar}Split`] > 1 &&
              listIntegers(0, state[`${bar}Denominator`]).map(index => (
                <Path
                  key={index}
                  d={`M${getScale(bar).getCoordinate(index)} ${getBarY(bar) - 2}v${BAR_HEIGHT + 4}`}
                  stroke={colors.text}
                  strokeWidth={3.5}
                  strokeLinecap="round"
                />
              ))}
          </G>
        ))}
        {hasResult && (
          <ResultBar y={resultY} result={combineBars(config, state)} />
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
