import { useRef, useState } from 'react';
import type { Equation } from '../../../domain/widgets/equation';
import type {
  ChallengeText,
  WidgetModel,
} from '../../../domain/widgets/widgetModel';
import { useHaptics } from '../../../hooks/useHaptics';

export interface WidgetProps<Config> {
  config: Config;
}

/** What `WidgetCard` shows around a widget's drawing. */
export interface WidgetStatus {
  challenge: ChallengeText;
  equation: Equation;
  isChallengeMet: boolean;
  isInitial: boolean;
  resetState(): void;
}

export interface Widget<State, Move> extends WidgetStatus {
  state: State;
  applyMove(move: Move): void;
}

function isSameState<State>(left: State, right: State): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Holds the state of `model`, and plays a haptic for each move that changes it. */
export function useWidget<
  Config extends { challenge: ChallengeText },
  State,
  Move,
>(
  model: WidgetModel<Config, State, Move>,
  config: Config,
): Widget<State, Move> {
  const haptics = useHaptics();
  const [initialState] = useState(() => model.createInitialState(config));
  const [state, setState] = useState(initialState);
  // A drag can deliver several moves between two renders.
  const latestState = useRef(initialState);

  function updateState(nextState: State): void {
    const previousState = latestState.current;
    if (isSameState(previousState, nextState)) {
      return;
    }
    latestState.current = nextState;
    setState(nextState);
    if (
      model.isChallengeMet(config, nextState) &&
      !model.isChallengeMet(config, previousState)
    ) {
      haptics.playSuccess();
    } else {
      haptics.playSelection();
    }
  }

  return {
    state,
    challenge: config.challenge,
    equation: model.getEquation(config, state),
    isChallengeMet: model.isChallengeMet(config, state),
    isInitial: isSameState(state, initialState),
    applyMove: move =>
      updateState(model.applyMove(config, latestState.current, move)),
    resetState: () => updateState(initialState),
  };
}
