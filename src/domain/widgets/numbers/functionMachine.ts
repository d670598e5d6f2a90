import Fraction from 'fraction.js';
import { z } from 'zod';
import { createRationalAtom } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import { createChip, formatNumber } from '../equation';
import { createRange } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

const MAX_OPERAND = 50;

const stepSchema = z.strictObject({
  operation: z.enum(['add', 'subtract', 'multiply', 'divide']),
  by: z.int().min(1).max(MAX_OPERAND),
});
type MachineStep = z.output<typeof stepSchema>;

const controlNameSchema = z.enum(['input', 'firstStep', 'secondStep']);
type ControlName = z.output<typeof controlNameSchema>;

export const functionMachineSchema = z.strictObject({
  type: z.literal('functionMachine'),
  steps: z.array(stepSchema).min(1).max(3),
  input: z.int().default(1),
  min: z.int().min(-50).default(0),
  max: z.int().max(100).default(20),
  examples: z
    .array(z.tuple([z.int(), z.int()]))
    .max(4)
    .default([]),
  showInverse: z.boolean().default(false),
  letter: z
    .string()
    .regex(/^[a-z]$/)
    .optional(),
  adjustable: z.array(controlNameSchema).default(['input']),
  challenge: z.strictObject({
    ...challengeTextShape,
    output: z.number().optional(),
    input: z.int().optional(),
    matchesExamples: z.literal(true).optional(),
  }),
});
export type FunctionMachineConfig = z.output<typeof functionMachineSchema>;

const OPERATIONS = {
  add: { symbol: '+', inverseSymbol: '−', method: 'add' },
  subtract: { symbol: '−', inverseSymbol: '+', method: 'sub' },
  multiply: { symbol: '×', inverseSymbol: '÷', method: 'mul' },
  divide: { symbol: '÷', inverseSymbol: '×', method: 'div' },
} as const;

export function formatStep({ operation, by }: MachineStep): string {
  return `${OPERATIONS[operation].symbol} ${by}`;
}

export function formatInverseStep({ operation, by }: MachineStep): string {
  return `${OPERATIONS[operation].inverseSymbol} ${by}`;
}

/** Returns the configured steps with the operands that the child has set. */
export function listSteps(
  { steps }: FunctionMachineConfig,
  { firstStep, secondStep }: ControlValues<ControlName>,
): MachineStep[] {
  return steps.map(({ operation, by }, index) => ({
    operation,
    by: [firstStep, secondStep, by][index],
  }));
}

export function calculateOutput(steps: MachineStep[], input: number): Fraction {
  return steps.reduce(
    (value, { operation, by }) => value[OPERATIONS[operation].method](by),
    new Fraction(input),
  );
}

/** Writes `steps` applied to `operand`, with the parentheses that operator precedence requires. */
function formatExpression(steps: MachineStep[], operand: string): string {
  let expression = operand;
  let isSum = false;
  for (const step of steps) {
    const isAdditive =
      step.operation === 'add' || step.operation === 'subtract';
    const left = isSum && !isAdditive ? `(${expression})` : expression;
    expression = `${left} ${formatStep(step)}`;
    isSum = isAdditive;
  }
  return expression;
}

export const functionMachineModel = createControlModel<
  FunctionMachineConfig,
  ControlName
>({
  createInitialState({ input, steps }) {
    const [firstStep, secondStep = 1] = steps.map(({ by }) => by);
    return { input, firstStep, secondStep };
  },
  listAdjustable: config => config.adjustable,
  getRanges: ({ min, max }) => ({
    input: createRange(min, max),
    firstStep: createRange(1, MAX_OPERAND),
    secondStep: createRange(1, MAX_OPERAND),
  }),
  getMeasures(config, state) {
    const steps = listSteps(config, state);
    return {
      input: state.input,
      output: calculateOutput(steps, state.input).valueOf(),
      matchesExamples: config.examples.every(([input, output]) =>
        calculateOutput(steps, input).equals(output),
      ),
    };
  },
  getEquation(config, state) {
    const steps = listSteps(config, state);
    const evaluation = [
      formatExpression(steps, formatNumber(state.input)),
      '=',
      createChip(
        'green',
        createRationalAtom(calculateOutput(steps, state.input)),
      ),
    ];
    if (config.letter === undefined) {
      return [evaluation];
    }
    return [
      [createChip('purple', formatExpression(steps, config.letter))],
      evaluation,
    ];
  },
  findConfigErrors: ({ steps, adjustable }) =>
    listFailures([
      [
        steps.length === 1 && adjustable.includes('secondStep'),
        'adjustable secondStep requires two steps',
      ],
    ]),
});
