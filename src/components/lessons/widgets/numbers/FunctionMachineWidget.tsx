import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { formatNumber } from '../../../../domain/widgets/equation';
import {
  calculateOutput,
  formatInverseStep,
  formatStep,
  type FunctionMachineConfig,
  functionMachineModel,
  listSteps,
} from '../../../../domain/widgets/numbers/functionMachine';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { createLinearScale } from './linearScale';

const VALUE_WIDTH = 46;
const VALUE_HEIGHT = 38;
const VALUE_TOP = 52;
const VALUE_BOTTOM = VALUE_TOP + VALUE_HEIGHT;
const STEP_WIDTH = 48;
const STEP_HEIGHT = 32;
const CELL_WIDTH = 50;
const CELL_HEIGHT = 28;
const TABLE_LABEL_WIDTH = 84;

interface StepArrowProps {
  fromX: number;
  toX: number;
  label: string;
}

/** An arrow through a step's box: above the values from left to right, below them from right to left. */
function StepArrow({ fromX, toX, label }: StepArrowProps): ReactNode {
  const direction = Math.sign(toX - fromX);
  const isForward = direction > 0;
  const baseY = isForward ? VALUE_TOP - 3 : VALUE_BOTTOM + 3;
  const boxY = baseY - 30 * direction;
  const startX = fromX + 8 * direction;
  const endX = toX - 8 * direction;
  const middleX = (fromX + toX) / 2;
  const halfBox = (direction * STEP_WIDTH) / 2;
  const inlet = `M${startX} ${baseY}Q${startX} ${boxY} ${middleX - halfBox} ${boxY}`;
  const outlet = `M${middleX + halfBox} ${boxY}Q${endX} ${boxY} ${endX} ${baseY}`;
  const arrowhead = `m-5 ${-6 * direction}l5 ${6 * direction}l5 ${-6 * direction}`;
  return (
    <>
      <Path
        d={inlet + outlet + arrowhead}
        fill="none"
        stroke={colors.iconMuted}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Block
        x={middleX - STEP_WIDTH / 2}
        y={boxY - STEP_HEIGHT / 2}
        width={STEP_WIDTH}
        height={STEP_HEIGHT}
        radius={7}
        tone={isForward ? 'amber' : 'blue'}
        label={label}
        labelSize={18}
      />
    </>
  );
}

interface ExampleTableProps {
  y: number;
  examples: { input: number; expectedOutput: number; output: string }[];
}

function ExampleTable({ y, examples }: ExampleTableProps): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const left =
    (CANVAS_WIDTH + TABLE_LABEL_WIDTH - examples.length * CELL_WIDTH) / 2;
  return (
    <>
      {(['input', 'output', 'yourRule'] as const).map((name, row) => (
        <CanvasText
          key={name}
          x={left - 8}
          y={y + (row + 0.5) * CELL_HEIGHT}
          anchor="end"
          color={colors.textSecondary}
        >
          {t(`functionMachine.${name}`)}
        </CanvasText>
      ))}
      {examples.map(({ input, expectedOutput, output }, index) => {
        const cell = {
          x: left + index * CELL_WIDTH,
          width: CELL_WIDTH,
          height: CELL_HEIGHT,
        };
        return (
          <G key={index}>
            <Block {...cell} y={y} tone="gray" label={input} />
            <Block {...cell} y={y + CELL_HEIGHT} label={expectedOutput} />
            <Block
              {...cell}
              y={y + 2 * CELL_HEIGHT}
              tone={output === formatNumber(expectedOutput) ? 'green' : 'amber'}
              label={output}
            />
          </G>
        );
      })}
    </>
  );
}

export function FunctionMachineWidget({
  config,
}: WidgetProps<FunctionMachineConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(functionMachineModel, config);
  const steps = listSteps(config, widget.state);
  const margin = steps.length === 1 ? 80 : 26;
  const getX = createLinearScale(
    0,
    steps.length,
    margin,
    CANVAS_WIDTH - margin,
  ).getCoordinate;
  const machineHeight = VALUE_BOTTOM + (config.showInverse ? 54 : 4);
  const tableY = machineHeight + 14;
  const hasExamples = config.examples.length > 0;

  function formatOutput(input: number, stepCount: number): string {
    return calculateOutput(steps.slice(0, stepCount), input)
      .toFraction()
      .replace('-', '−');
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t(
        widget.isAdjustable('input')
          ? 'functionMachine.inputInstruction'
          : 'functionMachine.ruleInstruction',
      )}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            {
              name: 'input',
              label: config.letter
                ? t('shared.letterValue', { letter: config.letter })
                : t('functionMachine.numberIn'),
              tone: 'purple',
            },
            {
              name: 'firstStep',
              label: t(
                steps.length === 1
                  ? 'functionMachine.rule'
                  : 'functionMachine.firstStep',
              ),
              tone: 'amber',
              valueText: formatStep(steps[0]),
            },
            {
              name: 'secondStep',
              label: t('functionMachine.secondStep'),
              tone: 'amber',
              valueText: steps.map(formatStep)[1],
            },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={hasExamples ? tableY + 3 * CELL_HEIGHT + 2 : machineHeight}
        label={[
          t('functionMachine.drawing', {
            steps: steps.map(formatStep).join(', '),
          }),
          ...config.examples.map(([input, output]) =>
            t('functionMachine.example', { input, output }),
          ),
        ].join(' ')}
      >
        <Block
          x={getX(0) - VALUE_WIDTH / 2}
          y={VALUE_TOP}
          width={VALUE_WIDTH}
          height={VALUE_HEIGHT}
          radius={VALUE_HEIGHT / 2}
          tone="purple"
          label={widget.state.input}
          labelSize={19}
        />
        {steps.map((step, index) => (
          <G key={index}>
            <StepArrow
              fromX={getX(index)}
              toX={getX(index + 1)}
              label={formatStep(step)}
            />
            {config.showInverse && (
              <StepArrow
                fromX={getX(index + 1)}
                toX={getX(index)}
                label={formatInverseStep(step)}
              />
            )}
            <Block
              x={getX(index + 1) - VALUE_WIDTH / 2}
              y={VALUE_TOP}
              width={VALUE_WIDTH}
              height={VALUE_HEIGHT}
              radius={VALUE_HEIGHT / 2}
              tone={index === steps.length - 1 ? 'green' : 'gray'}
              label={formatOutput(widget.state.input, index + 1)}
              labelSize={19}
            />
          </G>
        ))}
        {hasExamples && (
          <ExampleTable
            y={tableY}
            examples={config.examples.map(([input, expectedOutput]) => ({
              input,
              expectedOutput,
              output: formatOutput(input, steps.length),
            }))}
          />
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
