import { z } from 'zod';
import { createControlModel } from '../controls';
import { createChip, createPhrase } from '../equation';
import { createRange, listIntegers } from '../range';
import { listFailures } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';
import { listMarbles, MARBLE_COLORS, type MarbleColor } from './marbles';

const MAX_COLOR_COUNT = 6;

const colorCountSchema = z.int().min(0).max(MAX_COLOR_COUNT);

export const worstCaseDrawSchema = z.strictObject({
  type: z.literal('worstCaseDraw'),
  purple: colorCountSchema,
  yellow: colorCountSchema,
  green: colorCountSchema.default(0),
  event: z.enum(['sameColor', 'purple', 'everyColor']).default('sameColor'),
  eventCount: z.int().min(1).max(MAX_COLOR_COUNT).default(2),
  challenge: z.strictObject({ ...challengeTextShape, fewestDraws: z.int() }),
});
export type WorstCaseDrawConfig = z.output<typeof worstCaseDrawSchema>;

/** Lists all the marbles in the order that delays the event longest. */
export function listWorstCaseOrder(config: WorstCaseDrawConfig): MarbleColor[] {
  switch (config.event) {
    case 'sameColor':
      return listIntegers(1, MAX_COLOR_COUNT).flatMap(round =>
        MARBLE_COLORS.filter(color => config[color] >= round),
      );
    case 'purple':
      return listMarbles(config, ['yellow', 'green', 'purple']);
    case 'everyColor':
      return listMarbles(
        config,
        [...MARBLE_COLORS].sort((left, right) => config[right] - config[left]),
      );
  }
}

function hasEventOccurred(
  config: WorstCaseDrawConfig,
  marbles: MarbleColor[],
): boolean {
  const hasEnough = (color: MarbleColor): boolean =>
    marbles.filter(marble => marble === color).length >= config.eventCount;
  switch (config.event) {
    case 'sameColor':
      return MARBLE_COLORS.some(hasEnough);
    case 'purple':
      return hasEnough('purple');
    case 'everyColor':
      return MARBLE_COLORS.filter(color => config[color] > 0).every(hasEnough);
  }
}

/** Returns the fewest draws that guarantee the event, or 0 if it is impossible. */
export function countRequiredDraws(config: WorstCaseDrawConfig): number {
  const order = listWorstCaseOrder(config);
  return (
    listIntegers(1, order.length).find(count =>
      hasEventOccurred(config, order.slice(0, count)),
    ) ?? 0
  );
}

export const worstCaseDrawModel = createControlModel<
  WorstCaseDrawConfig,
  'draws'
>({
  createInitialState: () => ({ draws: 0 }),
  getRanges: config => ({ draws: createRange(0, listMarbles(config).length) }),
  getMeasures: (_config, { draws }) => ({ fewestDraws: draws }),
  getEquation(config, { draws }) {
    const failedDraws = countRequiredDraws(config) - 1;
    return [
      [
        createPhrase(`shapeWidgets:worstCaseDraw.events.${config.event}`, {
          count: config.eventCount,
        }),
      ],
      draws <= failedDraws
        ? [
            createChip(
              'gray',
              createPhrase('shapeWidgets:worstCaseDraw.uncertain'),
            ),
          ]
        : [
            createChip(
              'gray',
              createPhrase('shapeWidgets:worstCaseDraw.failedDraws', {
                count: failedDraws,
              }),
            ),
            '+',
            draws - failedDraws,
            '=',
            createChip('green', draws),
          ],
    ];
  },
  findConfigErrors(config) {
    const requiredDraws = countRequiredDraws(config);
    const { fewestDraws } = config.challenge;
    if (requiredDraws === 0) {
      return [`event ${config.event} is impossible with these marbles`];
    }
    return listFailures([
      [
        fewestDraws !== requiredDraws,
        `fewestDraws is ${requiredDraws}, not ${fewestDraws}`,
      ],
    ]);
  },
});
