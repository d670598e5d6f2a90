import { z } from 'zod';
import { sumValues } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import { createChip, joinTerms, type WidgetTone } from '../equation';
import { createRange, roundFloat } from '../range';
import { challengeTextShape } from '../widgetModel';

export const placeValueSchema = z.strictObject({
  type: z.literal('placeValue'),
  places: z.enum(['tens', 'hundreds', 'hundredths']).default('tens'),
  start: z.number().min(0).default(0),
  challenge: z.strictObject({
    ...challengeTextShape,
    value: z.number().optional(),
    blockCount: z.int().optional(),
  }),
});
export type PlaceValueConfig = z.output<typeof placeValueSchema>;

export type BlockName = 'flats' | 'rods' | 'cubes';

interface BlockColumn {
  name: BlockName;
  placeName: 'hundreds' | 'tens' | 'ones' | 'tenths' | 'hundredths';
  blockValue: number;
  tone: WidgetTone;
}

const TENS_AND_ONES: BlockColumn[] = [
  { name: 'rods', placeName: 'tens', blockValue: 10, tone: 'blue' },
  { name: 'cubes', placeName: 'ones', blockValue: 1, tone: 'amber' },
];

export const BLOCK_COLUMNS: Record<PlaceValueConfig['places'], BlockColumn[]> =
  {
    tens: TENS_AND_ONES,
    hundreds: [
      { name: 'flats', placeName: 'hundreds', blockValue: 100, tone: 'green' },
      ...TENS_AND_ONES,
    ],
    hundredths: [
      { name: 'flats', placeName: 'ones', blockValue: 1, tone: 'green' },
      { name: 'rods', placeName: 'tenths', blockValue: 0.1, tone: 'blue' },
      {
        name: 'cubes',
        placeName: 'hundredths',
        blockValue: 0.01,
        tone: 'amber',
      },
    ],
  };

const DIGIT_RANGE = createRange(0, 9);

function calculateValue(
  { places }: PlaceValueConfig,
  state: ControlValues<BlockName>,
): number {
  return sumValues(
    BLOCK_COLUMNS[places].map(
      ({ name, blockValue }) => state[name] * blockValue,
    ),
  );
}

export const placeValueModel = createControlModel<PlaceValueConfig, BlockName>({
  createInitialState({ places, start }) {
    const cubeCount = roundFloat(places === 'hundredths' ? start * 100 : start);
    return {
      flats: Math.floor(cubeCount / 100),
      rods: Math.floor(cubeCount / 10) % 10,
      cubes: cubeCount % 10,
    };
  },
  getRanges: ({ places }) => ({
    flats: places === 'tens' ? createRange(0, 0) : DIGIT_RANGE,
    rods: DIGIT_RANGE,
    cubes: DIGIT_RANGE,
  }),
  getMeasures: (config, state) => ({
    value: calculateValue(config, state),
    blockCount: state.flats + state.rods + state.cubes,
  }),
  getEquation(config, state) {
    const chips = BLOCK_COLUMNS[config.places].map(
      ({ name, blockValue, tone }) =>
        createChip(tone, state[name] * blockValue),
    );
    return [
      [
        ...joinTerms(chips, '+'),
        '=',
        createChip('purple', calculateValue(config, state)),
      ],
    ];
  },
});
