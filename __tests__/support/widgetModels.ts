import i18next from 'i18next';
import {
  getSpokenEquation,
  PHRASE_NAMESPACES,
} from '../../src/components/lessons/widgets/spokenEquation';
import { WIDGET_MODELS } from '../../src/domain/widgets/validation';
import { widgetConfigSchema } from '../../src/domain/widgets/widgetConfig';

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

export function describeEquation(equation) {
  return getSpokenEquation(
    equation,
    i18next.getFixedT(null, PHRASE_NAMESPACES),
  );
}

/** Returns the state, the spoken equation and the challenge status after `moves`. */
export function applyMoves(config, moves = []) {
  const model = WIDGET_MODELS[config.type];
  const state = moves.reduce(
    (previousState, move) => model.applyMove(config, previousState, move),
    model.createInitialState(config),
  );
  return {
    state,
    equation: describeEquation(model.getEquation(config, state)),
    isChallengeMet: model.isChallengeMet(config, state),
  };
}

/** Returns the spoken equation of a widget with `parameters` after its controls are set to `values`. */
export function getEquationText(parameters, values = {}) {
  return applyMoves(buildWidgetConfig(parameters), createControlMoves(values))
    .equation;
}
