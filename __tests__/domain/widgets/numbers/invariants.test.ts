import fc from 'fast-check';
import { NUMBER_WIDGET_SAMPLES } from '../../../../dev/gallery/numberWidgetSamples';
import { NUMBER_WIDGET_MODELS } from '../../../../src/domain/widgets/numbers/registry';
import { widgetConfigSchema } from '../../../../src/domain/widgets/widgetConfig';
import { applyMoves } from '../../../support/widgetModels';

/** Converts each of `choices` to one of the moves that are available at that point. */
function selectMoves(config, choices) {
  const model = NUMBER_WIDGET_MODELS[config.type];
  const moves = [];
  let state = model.createInitialState(config);
  for (const choice of choices) {
    const availableMoves = model.listMoves(config, state);
    if (availableMoves.length > 0) {
      const move = availableMoves[choice % availableMoves.length];
      moves.push(move);
      state = model.applyMove(config, state, move);
    }
  }
  return moves;
}

test.each(NUMBER_WIDGET_SAMPLES)(
  'the equation of $name is well formed after any moves',
  sample => {
    const config = widgetConfigSchema.parse(sample.config);

    fc.assert(
      fc.property(
        fc.array(fc.nat(), { maxLength: 60, size: 'max' }),
        choices => {
          const { equation } = applyMoves(config, selectMoves(config, choices));

          expect(equation).not.toMatch(
            /NaN|Infinity|undefined|\{\{|[a-z]\.[a-z]|\.\d{4}|^$/,
          );
        },
      ),
    );
  },
);
