import i18next from 'i18next';
import {
  getSpokenEquation,
  PHRASE_NAMESPACES,
} from '../../src/components/lessons/widgets/spokenEquation';
import { NUMBER_WIDGET_MODELS } from '../../src/domain/widgets/numbers/registry';
import { SHAPE_WIDGET_MODELS } from '../../src/domain/widgets/shapes/registry';
import { widgetConfigSchema } from '../../src/domain/widgets/widgetConfig';

const MODELS = { ...NUMBER_WIDGET_MODELS, ...SHAPE_WIDGET_MODELS };

export function buildWidgetConfig(parameters, goals = {}) {
  return widgetConfigSchema.parse({
    ...parameters,
    challenge: { prompt: 'Prompt', success: 'Success', ...goals },
  });
}

/** Converts `{ name: value }` to the moves of a control model. */
export function createControlMoves(values) {
  return Object.entries(values).map(([name, value]) => ({ name, value }));
}

/** Returns the state, the spoken equation and the challenge status after `moves`. */
export function applyMoves(config, moves = []) {
  const model = MODELS[config.type];
  const state = moves.reduce(
    (previousState, move) => model.applyMove(config, previousState, move),
    model.createInitialState(config),
  );
  return {
    state,
    equation: getSpokenEquation(
      model.getEquation(config, state),
      i18next.getFixedT(null, PHRASE_NAMESPACES),
    ),
    isChallengeMet: model.isChallengeMet(config, state),
  };
}

/** Returns the spoken equation of a widget with `parameters` after its controls are set to `values`. */
export function getEquationText(parameters, values = {}) {
  return applyMoves(buildWidgetConfig(parameters), createControlMoves(values))
    .equation;
}
